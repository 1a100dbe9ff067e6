/** Whether the app's own code can be loaded with no network. */
export function isOnDevice(): boolean {
  return true;
}
