'worklet';

import type { DayRange } from '../types';

/** The days in view, in fractions of a day. A point takes up half a day on each side of it. */
export interface Viewport {
  end: number;
  span: number;
}

const HALF_DAY = 0.5;
const MIN_SPAN_DAYS = 5;
/** A long forecast must not squeeze a short range into a corner; the rest of it is a pan away. */
const MAX_SHARE_AHEAD = 0.25;

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(Math.max(value, lowest), highest);
}

export function includes({ from, to }: DayRange, day: number): boolean {
  return from <= day && day <= to;
}

export function overlaps(a: DayRange, b: DayRange): boolean {
  return a.from <= b.to && b.from <= a.to;
}

/** Shows the range, and the start of whatever is drawn ahead of it up to `aheadTo`. */
export function viewportOf(range: DayRange, aheadTo?: number): Viewport {
  const days = range.to - range.from + 1;
  const ahead = clamp((aheadTo ?? range.to) - range.to, 0, days * MAX_SHARE_AHEAD);
  return { end: range.to + HALF_DAY + ahead, span: days + ahead };
}

export function daysInView({ end, span }: Viewport): DayRange {
  return { from: Math.ceil(end - span), to: Math.floor(end) };
}

/** The least and the greatest `end` that keep a viewport of this span inside `bounds`. */
export function endLimits(span: number, bounds: Viewport): [number, number] {
  return [bounds.end - bounds.span + span, bounds.end];
}

/** Moves by a share of the plot's width. A positive share goes back in time, as a drag to the right does. */
export function panViewport({ end, span }: Viewport, share: number, bounds: Viewport): Viewport {
  const [earliest, latest] = endLimits(span, bounds);
  return { end: clamp(end - share * span, earliest, latest), span };
}

/** Magnifies around the day that lies at `anchor`, a share of the plot's width from its left. */
export function zoomViewport(viewport: Viewport, factor: number, anchor: number, bounds: Viewport): Viewport {
  const span = clamp(viewport.span / factor, MIN_SPAN_DAYS, bounds.span);
  const end = viewport.end - (viewport.span - span) * (1 - clamp(anchor, 0, 1));
  return panViewport({ end, span }, 0, bounds);
}
