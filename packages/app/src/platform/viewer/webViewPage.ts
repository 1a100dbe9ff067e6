import type { DocumentRequest } from './page/showDocument';

import { escape } from 'es-toolkit';

// The page holds the session token, so it may talk to our own server and to nothing else.
const POLICY = [
  "default-src 'none'",
  "connect-src 'self' data:",
  'img-src blob: data:',
  'font-src data:',
  "style-src 'unsafe-inline'",
].join('; ');

/** The page that a phone's web view shows, as if it came from the server's own origin. */
export function webViewPage(request: DocumentRequest, background: string, scriptUrl: string): string {
  const scriptScheme = scriptUrl.slice(0, scriptUrl.indexOf(':') + 1);
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<script>onerror = () => ReactNativeWebView.postMessage('failed')</script>
<meta http-equiv="Content-Security-Policy" content="${POLICY}; script-src ${scriptScheme} 'wasm-unsafe-eval'">
<body style="margin: 0; background: ${background}">
<main style="display: flex; flex-direction: column; height: 100vh; overflow: auto" data-request="${escape(JSON.stringify(request))}"></main>
<script src="${scriptUrl}"></script>`;
}
