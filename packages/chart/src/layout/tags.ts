'worklet';

import type { Projection } from './projection';
import type { Scene } from './scene';

import { at, valueOn } from '../viewport/points';
import { TAG_HEIGHT } from './frame';
import { xOf, yOf } from './projection';
import { formatValue } from './valueTicks';

/** A point of a line, with its value written on the axis. */
export interface ValueTag {
  x: number;
  y: number;
  /** The middle of the tag, which gives way to its neighbours. */
  tagY: number;
  text: string;
  color: string;
}

/** Moves tags apart, keeping their order, until none covers another or leaves the plot. */
function spreadOut(tags: ValueTag[], bottom: number): void {
  const downwards = tags.slice().sort((a, b) => a.y - b.y);
  let limit = TAG_HEIGHT / 2;
  for (const tag of downwards) {
    tag.tagY = Math.max(tag.y, limit);
    limit = tag.tagY + TAG_HEIGHT;
  }
  limit = bottom - TAG_HEIGHT / 2;
  for (const tag of downwards.reverse()) {
    tag.tagY = Math.min(tag.tagY, limit);
    limit = tag.tagY - TAG_HEIGHT;
  }
}

/** Every line's point under the crosshair or, without one, its last point. */
export function valueTags(scene: Scene, projection: Projection, crosshairDay: number | null): ValueTag[] {
  const tags: ValueTag[] = [];
  for (const line of scene.lines) {
    if (line.muted && crosshairDay === null) continue;
    const day = crosshairDay ?? at(line.days, line.days.length - 1);
    const value = valueOn(line, day);
    if (value === null) continue;
    const y = yOf(projection, value);
    if (y < 0 || y > scene.frame.plotBottom) continue;
    tags.push({ x: xOf(projection, day), y, tagY: y, text: formatValue(value, scene.valueAxis), color: line.color });
  }
  spreadOut(tags, scene.frame.plotBottom);
  return tags;
}
