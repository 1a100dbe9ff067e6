import type { CSSProperties, ReactElement } from 'react';
import type { Controls } from './moves';

import { useEffect, useLayoutEffect, useRef } from 'react';

import { followMouse } from './mouse.web';
import { recogniseGestures } from './pointers.web';

const AREA: CSSProperties = {
  display: 'flex',
  flex: 1,
  touchAction: 'pan-y',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};

export function GestureArea({ controls, children }: { controls: Controls; children: ReactElement }): ReactElement {
  const area = useRef<HTMLDivElement>(null);
  // Earlier history can arrive in the middle of a pan, which must go on with the wider bounds.
  const latest = useRef(controls);
  useLayoutEffect(() => void (latest.current = controls), [controls]);

  useEffect(() => {
    if (!area.current) return;
    const listening = new AbortController();
    recogniseGestures(area.current, latest, listening.signal);
    followMouse(area.current, latest, listening.signal);
    return () => listening.abort();
  }, []);

  return (
    <div ref={area} style={AREA}>
      {children}
    </div>
  );
}
