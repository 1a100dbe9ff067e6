import { noop, once } from 'es-toolkit';

import { $mayMakePdfs } from '#platform/pdf';
import { $isLinkInUse, whenLinkIsSpare } from '#platform/traffic';
import { holdLink } from './link';

const register = once(() => navigator.serviceWorker.register(`${import.meta.env.BASE_URL}sw.js`));

async function fetchAhead(): Promise<void> {
  await register();
  const { active } = await navigator.serviceWorker.ready;
  active?.postMessage('fetch-ahead');
  if ($mayMakePdfs.get()) active?.postMessage('keep-papers');
}

/** Keeps the app's files on the device. Over plain HTTP and in some private windows the app works online only. */
export function keepOfflineCopy(): void {
  if (!navigator.serviceWorker) return;
  $isLinkInUse.listen((isInUse) => void (isInUse ? holdLink(whenLinkIsSpare()) : fetchAhead()).catch(noop));
  $mayMakePdfs.listen(() => void whenLinkIsSpare().then(fetchAhead).catch(noop));
}
