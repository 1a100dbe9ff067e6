import type { ReactNode } from 'react';
import type { DocumentViewerProps } from './types';

import { useEffect, useEffectEvent, useRef } from 'react';

import { serverUrl } from '../settings';
import { showDocument } from './page/showDocument';

const COLUMN = { display: 'flex', flexDirection: 'column', flex: '1 1 0', minHeight: 0, overflow: 'auto' } as const;

export function DocumentViewer({
  path,
  token,
  mimeType,
  title,
  background,
  onLoad,
  onError,
}: DocumentViewerProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const settle = useEffectEvent((shown: boolean) => (shown ? onLoad() : onError()));

  useEffect(() => {
    if (!container.current) return;
    const leaving = new AbortController();
    showDocument(container.current, { url: serverUrl + path, token, mimeType, title }, leaving.signal).then(
      () => settle(true),
      () => leaving.signal.aborted || settle(false),
    );
    return () => leaving.abort();
  }, [path, token, mimeType, title]);

  return <div ref={container} role="document" aria-label={title} tabIndex={0} style={{ ...COLUMN, background }} />;
}
