import type { FileLabel, ShareOutcome, Sharing } from './types';

import { isHandheld } from '../browser/isHandheld';
import { serverUrl } from '../settings';

const DOWNLOAD_START_MS = 60_000;

/** Null where the browser will not show a sheet for this, or the tap is too long ago for it to allow one. */
async function openSheet(data: ShareData): Promise<ShareOutcome | null> {
  if (!isHandheld() || !navigator.canShare?.(data)) return null;
  return navigator.share(data).then(
    () => 'shared' as const,
    (error: Error) => (error.name === 'AbortError' ? 'cancelled' : null),
  );
}

async function copy(text: string): Promise<ShareOutcome> {
  await navigator.clipboard.writeText(text);
  return 'copied';
}

function download(file: File): ShareOutcome {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return 'downloaded';
}

async function shareContent(content: BlobPart, { name, mimeType, caption }: FileLabel): Promise<ShareOutcome> {
  const file = new File([content], name, { type: mimeType });
  return (await openSheet({ files: [file], text: caption })) ?? download(file);
}

export const sharing: Sharing = {
  shareText: async (text) => (await openSheet({ text })) ?? copy(text),
  shareFile: (file) => shareContent('text' in file ? file.text : file.bytes, file),
  async shareDownload({ path, ...label }, exchange) {
    // The body is read inside the exchange, so that a link which drops half-way is told as one.
    const reply = await exchange(async (headers) => {
      const response = await fetch(serverUrl + path, { headers });
      return new Response(await response.blob(), response);
    });
    return shareContent(await reply.blob(), label);
  },
};
