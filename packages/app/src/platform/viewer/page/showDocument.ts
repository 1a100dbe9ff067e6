import { fetchFile } from '#platform/browser';

export interface DocumentRequest {
  url: string;
  token: string;
  mimeType: string;
  title: string;
}

async function showPicture(container: HTMLElement, picture: Blob, title: string, signal: AbortSignal): Promise<void> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(picture), alt: title });
  signal.addEventListener('abort', () => URL.revokeObjectURL(image.src));
  await image.decode();
  signal.throwIfAborted();
  image.style.cssText = 'flex: none; max-width: 100%; margin: auto';
  container.append(image);
}

/** Draws a document into a scrolling column. It runs in the browser app and in a phone's web view alike. */
export async function showDocument(
  container: HTMLElement,
  request: DocumentRequest,
  signal: AbortSignal,
): Promise<void> {
  signal.addEventListener('abort', () => container.replaceChildren());
  const fetching = fetchFile(request.url, request.token, signal);
  if (request.mimeType !== 'application/pdf') return showPicture(container, await fetching, request.title, signal);

  const [file, { showPdf }] = await Promise.all([fetching, import('./showPdf')]);
  return showPdf(container, file, request.title, signal);
}
