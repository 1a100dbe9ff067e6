import type { Paise } from '@tarazu/domain/money';
import type { History } from './history';
import type { MarketIndex } from './marketIndex';
import type { SeriesReading } from './seriesSignals';

import { groupBy, memoize } from 'es-toolkit';

import { at, OUTCOME_GRACE_DAYS } from './history';
import { buildMarketIndex } from './marketIndex';
import { marketSignals } from './marketSignals';
import { FIRST_READABLE_REPORT, seriesReader } from './seriesSignals';

export interface Series extends History {
  read(report: number): SeriesReading;
}

export interface Commodity {
  market: MarketIndex;
  series: Series[];
}

/** One series on one reported day, with only what was known then. */
export interface Situation {
  day: number;
  price: Paise;
  signals: number[];
  restlessness: number;
}

/** A situation and how it turned out. */
export interface Case extends Situation {
  /** The report after this one. */
  nextPrice: Paise;
  outcomeDay: number;
  outcome: Paise;
  move: number;
}

/** Reading a case is the costly part, and a large commodity needs only a sample of them. */
export interface CaseEntry {
  series: Series;
  report: number;
  outcomeReport: number;
  outcomeDay: number;
  opened?: Case;
}

export interface Casebook {
  horizon: number;
  /** In the order in which their outcomes became known. */
  entries: CaseEntry[];
  open(entry: CaseEntry): Case;
  situation(series: Series, report: number): Situation;
}

export function prepareCommodity(histories: History[]): Commodity {
  const market = buildMarketIndex(histories);
  return { market, series: histories.map((history) => ({ ...history, read: seriesReader(history, market) })) };
}

function listEntries({ market, series: allSeries }: Commodity, horizon: number, stride: number): CaseEntry[] {
  const byOutcomeDay: CaseEntry[][] = [];
  for (const [position, series] of allSeries.entries()) {
    const { days } = series;
    let outcomeReport = 0;
    for (let report = FIRST_READABLE_REPORT + (position % stride); report < days.length; report += stride) {
      const due = at(days, report) + horizon;
      while (outcomeReport < days.length && at(days, outcomeReport) < due) outcomeReport++;
      const outcomeDay = days[outcomeReport];
      if (outcomeDay === undefined) break;
      if (outcomeDay > due + OUTCOME_GRACE_DAYS) continue;
      (byOutcomeDay[outcomeDay - market.firstDay] ??= []).push({ series, report, outcomeReport, outcomeDay });
    }
  }
  return byOutcomeDay.flat();
}

/** With a `stride`, it holds only one in that many of each series' cases. */
export function openCasebook(commodity: Commodity, horizon: number, stride = 1): Casebook {
  const marketOn = memoize((day: number) => marketSignals(commodity.market, day, horizon));

  function situation(series: Series, report: number): Situation {
    const day = at(series.days, report);
    const { signals, restlessness } = series.read(report);
    return {
      day,
      price: at(series.modal, report),
      restlessness,
      signals: marketOn(day).concat(signals),
    };
  }

  function readCase({ series, report, outcomeReport, outcomeDay }: CaseEntry): Case {
    const { day, price, signals, restlessness } = situation(series, report);
    const outcome = at(series.modal, outcomeReport);
    const nextPrice = at(series.modal, report + 1);
    return { day, price, signals, restlessness, nextPrice, outcomeDay, outcome, move: Math.log(outcome / price) };
  }

  return {
    horizon,
    entries: listEntries(commodity, horizon, stride),
    situation,
    open: (entry) => (entry.opened ??= readCase(entry)),
  };
}

/** Cases of one period overlap in time and move together, so it is periods that count as evidence. */
export function periodsOf(cases: Case[], horizon: number): Case[][] {
  return Object.values(groupBy(cases, ({ day }) => Math.floor(day / horizon)));
}
