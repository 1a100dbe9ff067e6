// The script that a phone's web view runs. metro.config.js bundles it, with pdf.js, into an asset of the app.
import type { DocumentRequest } from './showDocument';

import { showDocument } from './showDocument';

export type ViewerMessage = 'loaded' | 'failed';

declare const ReactNativeWebView: { postMessage(message: ViewerMessage): void };

const container = document.querySelector('main');

if (container?.dataset.request) {
  showDocument(container, JSON.parse(container.dataset.request) as DocumentRequest, new AbortController().signal).then(
    () => ReactNativeWebView.postMessage('loaded'),
    () => ReactNativeWebView.postMessage('failed'),
  );
}
