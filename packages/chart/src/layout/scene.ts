import type { Language } from '@tarazu/domain/format';
import type { ChartBand, ChartContent, ChartForecast, ChartReference, ChartSeries, ChartTheme } from '../types';
import type { Points } from '../viewport/points';
import type { Frame } from './frame';

import { layOutFrame } from './frame';
import { formatValue } from './valueTicks';

export interface SceneLine extends Points {
  color: string;
  muted: boolean;
}

export interface SceneBand {
  days: Float64Array;
  lows: Float64Array;
  highs: Float64Array;
  color: string;
}

/** All that a drawing depends on but the viewport and the crosshair, as plain data that can cross threads. */
export interface Scene extends Required<Pick<ChartContent, 'valueAxis' | 'dayAxis'>> {
  lines: SceneLine[];
  band: SceneBand | undefined;
  bars: Points;
  references: readonly ChartReference[];
  forecast: ChartForecast | undefined;
  frame: Frame;
  theme: ChartTheme;
  language: Language;
}

type Setting = Pick<Frame, 'width' | 'height' | 'pixelRatio'> & Pick<Scene, 'theme' | 'language'>;

function pack(numbers: readonly (number | null)[], isKept: (index: number) => boolean): Float64Array {
  return new Float64Array(numbers.filter((number, index): number is number => number !== null && isKept(index)));
}

function packSeries({ days, values }: ChartSeries): Points {
  const hasValue = (index: number): boolean => values[index] != null;
  return { days: pack(days, hasValue), values: pack(values, hasValue) };
}

function packBand({ days, lows, highs, color }: ChartBand): SceneBand {
  const hasBoth = (index: number): boolean => lows[index] != null && highs[index] != null;
  return { days: pack(days, hasBoth), lows: pack(lows, hasBoth), highs: pack(highs, hasBoth), color };
}

/** A value that is as long in writing as any on the axis, so that the axis keeps its width through a pan. */
function longestValue(lines: Points[]): number {
  const highest = Math.max(0, ...lines.map(({ values }) => values.reduce((a, b) => Math.max(a, b), 0)));
  const hasFractions = lines.some(({ values }) => !values.every(Number.isInteger));
  return Math.ceil(highest) + (hasFractions ? 0.25 : 0);
}

export function composeScene(content: ChartContent, { theme, language, ...size }: Setting): Scene {
  const { valueAxis = 'rupees', dayAxis = 'calendar', references = [], forecast } = content;
  const lines = content.lines
    .map((line) => ({ ...packSeries(line), color: line.color, muted: line.muted ?? false }))
    .filter((line) => line.days.length > 0);
  const band = content.band && packBand(content.band);
  const bars = packSeries(content.bars ?? { days: [], values: [] });
  const frame = layOutFrame(size, formatValue(longestValue(lines), valueAxis), bars.days.length > 0);
  return { lines, band, bars, references, forecast, valueAxis, dayAxis, frame, theme, language };
}
