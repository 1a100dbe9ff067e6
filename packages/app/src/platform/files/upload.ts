import type { PickedFile } from './types';

import { serverUrl } from '../settings';

export interface Upload {
  path: string;
  file: PickedFile;
  fields?: Record<string, string>;
  headers?: Record<string, string>;
  /** Hears the share sent so far, from 0 to 1. */
  onProgress?(share: number): void;
  signal?: AbortSignal;
}

/** Posts a file as the multipart field `file`. It answers and fails as `fetch` does, which cannot report progress. */
export function uploadFile({ path, file, fields, headers = {}, onProgress, signal }: Upload): Promise<Response> {
  const form = new FormData();
  // React Native percent-encodes the part's own file name, so the true one travels in a field.
  for (const [name, value] of Object.entries({ ...fields, fileName: file.name })) form.append(name, value);
  file.appendTo(form, 'file');

  return new Promise((resolve, reject) => {
    const cancelled = (): void => reject(Object.assign(new Error('The upload was cancelled'), { name: 'AbortError' }));
    if (signal?.aborted) return cancelled();

    const request = new XMLHttpRequest();
    request.open('POST', serverUrl + path);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => total > 0 && onProgress?.(loaded / total);
    request.onload = () => resolve(new Response(request.responseText || null, { status: request.status }));
    request.onerror = request.ontimeout = () => reject(new TypeError('Network request failed'));
    request.onabort = cancelled;
    signal?.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
