/** The service worker answers a reload with the old release until its successor has taken over. */
export async function updateApp(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  const successor = registration?.installing ?? registration?.waiting;
  while (successor && successor.state !== 'activated' && successor.state !== 'redundant') {
    await new Promise((resolve) => successor.addEventListener('statechange', resolve, { once: true }));
  }
  window.location.reload();
}
