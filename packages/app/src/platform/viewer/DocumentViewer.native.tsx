import type { ReactNode } from 'react';
import type { ViewerMessage } from './page/webViewEntry';
import type { DocumentViewerProps } from './types';

import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Image } from 'react-native';
import { WebView } from 'react-native-webview';

import viewerScript from '#build/viewer.webscript';
import { isServed, readShippedAsset } from '../readAsset';
import { serverUrl } from '../settings';
import { webViewPage } from './webViewPage';

const LOADED: ViewerMessage = 'loaded';

async function loadScriptUrl(): Promise<string> {
  const { uri } = Image.resolveAssetSource(viewerScript);
  return isServed(uri) ? uri : `data:text/javascript;charset=utf-8;base64,${await readShippedAsset(uri, 'webscript')}`;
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
