import type { Language } from '@tarazu/domain/format';
import type { Ref } from 'react';
import type { ChartContent, ChartTheme, DayRange } from './types';

export interface ChartHandle {
  /** Goes back to `range`. */
  reset: () => void;
}

/** Memoise the content, the theme and the callbacks: a new one makes the chart start afresh. */
export interface ChartProps {
  content: ChartContent;
  theme: ChartTheme;
  language: Language;
  /** The days in view until the user pans or zooms. */
  range: DayRange;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  /** The crosshair moved to another point, or was put away. */
  onCrosshair?: (day: number | null) => void;
  /** A pan or zoom has come to rest on these days. Never called while it lasts. */
  onRest?: (shown: DayRange) => void;
  ref?: Ref<ChartHandle>;
}
