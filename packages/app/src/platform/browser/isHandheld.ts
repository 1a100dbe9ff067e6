/** Whether this browser is a phone's or a tablet's. */
export function isHandheld(): boolean {
  return /Mobi|Android/.test(navigator.userAgent);
}
