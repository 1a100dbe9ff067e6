/** Keeps the app's files on the device. A new release downloads meanwhile and takes over at the next start. */
export async function keepOfflineCopy(): Promise<void> {
  const { serviceWorker } = navigator;
  const newRelease = (await serviceWorker.getRegistration())?.waiting;
  if (newRelease) {
    serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    newRelease.postMessage({ type: 'SKIP_WAITING' });
  }
  await serviceWorker.register(`${import.meta.env.BASE_URL}sw.js`);
}
