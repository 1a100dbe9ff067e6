'worklet';

import type { Panorama } from '../layout/panorama';
import type { Stage } from './pen';

import { dayTicks } from '../layout/dayTicks';
import { snap, xOf, yOf } from '../layout/projection';
import { valueTags } from '../layout/tags';
import { valueTicks } from '../layout/valueTicks';
import { drawLabel } from './labels';
import { drawForecast } from './levels';
import { drawMarks, drawSeries } from './series';

function drawGrid(stage: Stage, { projection, days, motion }: Panorama): void {
  const { frame, theme } = stage.scene;
  const { plotBottom, overscan, panoramaWidth } = frame;
  const ink = { color: theme.grid };

  const rows = valueTicks(stage.scene, projection).map((value) => snap(frame, yOf(projection, value)));
  for (const y of [...rows, plotBottom]) stage.pen.box({ x: 0, y, width: panoramaWidth, height: 1 }, ink);

  for (const tick of dayTicks(days, projection.dayWidth, stage.scene)) {
    const x = xOf(projection, tick.day);
    stage.pen.box({ x: snap(frame, x - 0.5), y: 0, width: 1, height: plotBottom }, ink);

    // Cut by the edge of the view, "29 Jun" would read as "9 Jun".
    const width = stage.pen.widthOf(tick.label);
    const left = x - width / 2;
    const isWhole = left >= overscan && left + width <= panoramaWidth - overscan;
    if (isWhole || motion === 1) drawLabel(stage, tick.label, theme.text, left, (plotBottom + frame.height) / 2);
  }
}

/** All that moves with the days. */
export function drawPanorama(stage: Stage, panorama: Panorama): void {
  const { panoramaWidth, plotBottom } = stage.scene.frame;
  drawGrid(stage, panorama);
  stage.pen.within({ x: 0, y: 0, width: panoramaWidth, height: plotBottom }, 0, () => {
    drawSeries(stage, panorama);
    drawForecast(stage, panorama.projection);
    drawMarks(stage, valueTags(stage.scene, panorama.projection, null));
  });
}
