import type { ShareOptions } from 'react-native-share';
import type { FileLabel, ShareOutcome, Sharing } from './types';

import { toBase64 } from '@exodus/bytes/base64.js';
import { CachesDirectoryPath, downloadFile, exists, mkdir, unlink, writeFile } from 'react-native-fs';
import Share from 'react-native-share';

import { serverUrl } from '../settings';

// Android lets react-native-share hand over only what is in the cache folder.
const SHARED_FOLDER = `${CachesDirectoryPath}/shared`;
const UNFIT_FOR_FILE_NAME = /[/\\:*?"<>|#%\s]+/g;
// A file name holds 255 bytes, and a Devanagari letter takes three.
const MAX_FILE_NAME_LENGTH = 80;

async function openSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

/** The other app reads the file after the sheet has closed, so each file stays until the next is shared. */
async function shareFromCache(
  { name, mimeType, caption }: FileLabel,
  write: (path: string) => Promise<unknown>,
): Promise<ShareOutcome> {
  if (await exists(SHARED_FOLDER)) await unlink(SHARED_FOLDER);
  await mkdir(SHARED_FOLDER);
  const path = `${SHARED_FOLDER}/${name.replace(UNFIT_FOR_FILE_NAME, '-').slice(-MAX_FILE_NAME_LENGTH)}`;
  await write(path);
  return openSheet({ url: `file://${path}`, type: mimeType, ...(caption && { message: caption }) });
}

async function downloadTo(toFile: string, fromUrl: string, headers: Record<string, string>): Promise<Response> {
  const { statusCode } = await downloadFile({ fromUrl, toFile, headers }).promise;
  if (statusCode === 200) return new Response();
  // react-native-fs drops the body of a refusal, so its reason has to be asked for again.
  const refusal = await fetch(fromUrl, { headers });
  return refusal.ok ? new Response(null, { status: statusCode }) : refusal;
}

export const sharing: Sharing = {
  shareText: (message) => openSheet({ message }),
  shareFile: (file) =>
    shareFromCache(file, (path) =>
      'text' in file ? writeFile(path, file.text, 'utf8') : writeFile(path, toBase64(file.bytes), 'base64'),
    ),
  shareDownload: ({ path, ...label }, exchange) =>
    shareFromCache(label, (toFile) => exchange((headers) => downloadTo(toFile, serverUrl + path, headers))),
};
