export function isOnDevice(): boolean {
  return !!navigator.serviceWorker?.controller;
}
