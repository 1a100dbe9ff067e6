import type { Rupees } from '@tarazu/domain/format';

// Every day in this package is a day number: days since 1 January 1970. Lists of days ascend.

/** Both ends are included. */
export interface DayRange {
  from: number;
  to: number;
}

export interface ChartSeries<Value = number> {
  days: readonly number[];
  /** One for each day. A null is left out, never drawn as zero. */
  values: readonly (Value | null)[];
}

export interface ChartLine<Value = number> extends ChartSeries<Value> {
  color: string;
  /** Drawn thinner and without a last-value tag, as context for the other lines. */
  muted?: boolean;
}

export interface ChartBand<Value = number> {
  days: readonly number[];
  lows: readonly (Value | null)[];
  highs: readonly (Value | null)[];
  color: string;
}

/** A level that holds over some days, such as a support price. Either end may be infinite. */
export interface ChartReference<Value = number> extends DayRange {
  value: Value;
  color: string;
  label?: string;
}

/** Where values are expected to lie over days that are still to come. */
export interface ChartForecast<Value = number> extends DayRange {
  low: Value;
  high: Value;
  color: string;
  label: string;
}

interface Drawing<Value> {
  /** The first is drawn on top. */
  lines: readonly ChartLine<Value>[];
  band?: ChartBand<Value>;
  /** Drawn in the bottom fifth, on a scale of their own. */
  bars?: ChartSeries;
  references?: readonly ChartReference<Value>[];
  forecast?: ChartForecast<Value>;
  /** A seasonal axis names no years, so that several can be laid over one. */
  dayAxis?: 'calendar' | 'seasonal';
}

export type ChartContent = (Drawing<Rupees> & { valueAxis?: 'rupees' }) | (Drawing<number> & { valueAxis: 'index' });

export interface ChartTheme {
  background: string;
  grid: string;
  text: string;
  strongText: string;
}
