import type { ReactElement } from 'react';
import type { Axes, Panorama } from '../layout/panorama';
import type { Scene } from '../layout/scene';
import type { SharedView } from '../viewport/sharedView';

import { useLayoutEffect, useRef } from 'react';

import { panoramaFor, placePanorama } from '../layout/panorama';
import { drawOverlay, overlayAxes } from '../render/overlayLayer';
import { drawPanorama } from '../render/panoramaLayer';
import { readViewport } from '../viewport/sharedView';
import { canvasPen } from './canvasPen';

const LISTENER_ID = 1;

/** Gives a function that brings the canvases up to the view. It draws a layer only if what that shows has changed. */
function painter(
  scene: Scene,
  view: SharedView,
  under: CanvasRenderingContext2D,
  over: CanvasRenderingContext2D,
): () => void {
  const { frame } = scene;
  let shown: { panorama: Panorama; axes: Axes; crosshair: number | null } | undefined;

  return () => {
    const viewport = readViewport(view);
    const crosshair = view.crosshair.get();
    const panorama = panoramaFor(scene, viewport, view.motion.get(), shown?.panorama ?? null);
    const axes = overlayAxes(scene, panorama, viewport, crosshair);

    if (panorama !== shown?.panorama) drawPanorama({ scene, pen: canvasPen(under, frame) }, panorama);
    const { left, stretch } = placePanorama(frame, panorama, viewport);
    under.canvas.style.transform = `translateX(${left}px) scaleX(${stretch})`;
    if (axes !== shown?.axes || crosshair !== shown.crosshair) {
      drawOverlay({ scene, pen: canvasPen(over, frame) }, axes, crosshair);
    }
    shown = { panorama, axes, crosshair };
  };
}

/** One move writes several of the view's cells, and is painted once. */
function followView({ end, span, crosshair, motion }: SharedView, paint: () => void): () => void {
  const cells = [end, span, crosshair, motion];
  let isDue = false;
  function paintSoon(): void {
    if (isDue) return;
    isDue = true;
    queueMicrotask(() => {
      if (isDue) paint();
      isDue = false;
    });
  }

  paintSoon();
  for (const cell of cells) cell.addListener(LISTENER_ID, paintSoon);
  return () => {
    isDue = false;
    for (const cell of cells) cell.removeListener(LISTENER_ID);
  };
}

/** The panorama has a canvas of its own, which the browser slides without drawing anything. */
export function CanvasLayers({ scene, view }: { scene: Scene; view: SharedView }): ReactElement {
  const { width, height, pixelRatio, plotRight, panoramaWidth } = scene.frame;
  const panorama = useRef<HTMLCanvasElement>(null);
  const overlay = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    const [under, over] = [panorama.current?.getContext('2d'), overlay.current?.getContext('2d')];
    if (!under || !over) throw new Error('The browser gave no canvas to draw on.');
    return followView(view, painter(scene, view, under, over));
  }, [scene, view]);

  // A canvas that is not a whole number of the screen's pixels would be blurred.
  function sized(points: number, style: object): object {
    const [across, down] = [Math.ceil(points * pixelRatio), Math.ceil(height * pixelRatio)];
    return { width: across, height: down, style: { ...style, width: across / pixelRatio, height: down / pixelRatio } };
  }

  return (
    <div style={{ pointerEvents: 'none' }}>
      <div style={{ position: 'absolute', width: plotRight, height, overflow: 'hidden' }}>
        <canvas ref={panorama} {...sized(panoramaWidth, { transformOrigin: 'left', willChange: 'transform' })} />
      </div>
      <canvas ref={overlay} {...sized(width, { position: 'absolute' })} />
    </div>
  );
}
