import type { Viewport } from '../viewport/viewport';
import type { Stage } from './pen';

import { panoramaFor, placePanorama } from '../layout/panorama';
import { drawOverlay } from './overlayLayer';
import { drawPanorama } from './panoramaLayer';

/** A chart at rest, as one picture with no background. */
export function drawStill(stage: Stage, viewport: Viewport, crosshair: number | null = null): void {
  const { frame } = stage.scene;
  const panorama = panoramaFor(stage.scene, viewport, 0, null);
  const plot = { x: 0, y: 0, width: frame.plotRight, height: frame.height };
  stage.pen.within(plot, placePanorama(frame, panorama, viewport).left, () => drawPanorama(stage, panorama));
  drawOverlay(stage, panorama, crosshair);
}
