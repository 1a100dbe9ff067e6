import type { ReactNode } from 'react';
import type { ViewerMessage } from './page/webViewEntry';
import type { DocumentViewerProps } from './types';

import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Image } from 'react-native';
import { readFile, readFileRes } from 'react-native-fs';
import { WebView } from 'react-native-webview';

import viewerScript from '#build/viewer.webscript';
import { serverUrl } from '../settings';
import { webViewPage } from './webViewPage';

const LOADED: ViewerMessage = 'loaded';

/** Metro serves an asset while debugging. In a release it is a file on iOS and a raw resource on Android. */
async function loadScriptUrl(): Promise<string> {
  const { uri } = Image.resolveAssetSource(viewerScript);
  if (uri.startsWith('http')) return uri;
  const script = uri.startsWith('file:')
    ? readFile(decodeURIComponent(uri), 'base64')
    : readFileRes(`${uri}.webscript`, 'base64');
  return `data:text/javascript;charset=utf-8;base64,${await script}`;
}

export function DocumentViewer({
  path,
  token,
  mimeType,
  title,
  background,
  onLoad,
  onError,
}: DocumentViewerProps): ReactNode {
  const [scriptUrl, setScriptUrl] = useState<string>();
  const fail = useEffectEvent(() => onError());

  useEffect(() => {
    loadScriptUrl().then(setScriptUrl, () => fail());
  }, []);

  const source = useMemo(() => {
    const request = { url: serverUrl + path, token, mimeType, title };
    return scriptUrl ? { html: webViewPage(request, background, scriptUrl), baseUrl: `${serverUrl}/` } : null;
  }, [path, token, mimeType, title, background, scriptUrl]);

  return (
    source && (
      <WebView
        source={source}
        style={{ backgroundColor: background }}
        accessibilityLabel={title}
        cacheEnabled={false}
        onMessage={({ nativeEvent }) => (nativeEvent.data === LOADED ? onLoad() : onError())}
        onError={() => onError()}
        onRenderProcessGone={() => onError()}
        onContentProcessDidTerminate={() => onError()}
      />
    )
  );
}
