import type { Scene } from '../layout/scene';
import type { ChartProps } from '../props';
import type { DayRange } from '../types';
import type { Viewport } from '../viewport/viewport';
import type { Controls } from './moves';

import { useCallback, useEffect, useMemo, useRef } from 'react';

import { at, valueOn } from '../viewport/points';
import { writeViewport } from '../viewport/sharedView';
import { viewportOf } from '../viewport/viewport';
import { scheduleOnUI, useCell } from './cells';
import { setCrosshair } from './moves';

function widestViewport({ lines, forecast }: Scene, range: DayRange): Viewport {
  return viewportOf({
    from: Math.min(range.from, ...lines.map(({ days }) => at(days, 0))),
    to: Math.max(forecast?.to ?? range.to, range.to, ...lines.map(({ days }) => at(days, days.length - 1))),
  });
}

/** Holds the view. A new range resets it; more data does not, so earlier history can arrive under a panned chart. */
export function useControls(
  scene: Scene,
  { range: { from, to }, onCrosshair, onRest }: ChartProps,
): { controls: Controls; reset: () => void } {
  const aheadTo = scene.forecast?.to;
  const home = useMemo(() => viewportOf({ from, to }, aheadTo), [from, to, aheadTo]);
  const end = useCell(home.end);
  const span = useCell(home.span);
  const crosshair = useCell<number | null>(null);
  const motion = useCell(0);
  const dragsCrosshair = useCell(false);

  const reset = useCallback(() => {
    scheduleOnUI(() => {
      'worklet';
      motion.set(0);
      writeViewport({ end, span }, home);
      setCrosshair({ crosshair, onCrosshair }, null);
    });
  }, [end, span, crosshair, motion, home, onCrosshair]);

  const last = useRef({ from, to, home });
  useEffect(() => {
    const was = last.current;
    last.current = { from, to, home };
    if (was.from !== from || was.to !== to) return reset();
    // A forecast that arrives late is given room only if the view has not been moved.
    scheduleOnUI(() => {
      'worklet';
      if (end.get() === was.home.end && span.get() === was.home.span) writeViewport({ end, span }, home);
    });
  }, [from, to, home, end, span, reset]);

  const { lines } = scene;
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      const day = crosshair.get();
      const hasLostItsPoint = day !== null && lines.every((line) => valueOn(line, day) === null);
      if (hasLostItsPoint) setCrosshair({ crosshair, onCrosshair }, null);
    });
  }, [lines, crosshair, onCrosshair]);

  const controls = useMemo(() => {
    const bounds = widestViewport(scene, { from, to });
    return {
      end,
      span,
      crosshair,
      motion,
      dragsCrosshair,
      lines: scene.lines,
      daysWidth: scene.frame.daysWidth,
      bounds,
      onCrosshair,
      onRest,
    };
  }, [end, span, crosshair, motion, dragsCrosshair, scene, from, to, onCrosshair, onRest]);

  return { controls, reset };
}
