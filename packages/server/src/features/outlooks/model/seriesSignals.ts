import type { History } from './history';
import type { MarketIndex } from './marketIndex';

import { clamp } from 'es-toolkit';

import { at, medianOf, upTo } from './history';

const RECENT_STEPS = 20;
const HABIT_STEPS = 60;
const ORDINARY_GAP = 0.1;
/** A min or max further off than this is more likely a typing slip than news. */
const MAX_BAND_SHIFT = 0.5;

export interface SeriesReading {
  /** Log price moves that the series' own past suggests. The regression learns how far to believe each. */
  signals: number[];
  /** The average size of its recent moves. */
  restlessness: number;
}

/** How much of a jump this series usually takes back at its next report, from 0 to 1. */
function snapBack(prices: number[]): number {
  let jumped = 0;
  let returned = 0;
  let usual = at(prices, 0);
  for (let report = 1; report < prices.length - 1; report++) {
    const gap = usual - at(prices, report);
    jumped += Math.abs(gap);
    returned += clamp(Math.sign(gap) * (at(prices, report + 1) - at(prices, report)), 0, Math.abs(gap));
    usual -= gap / 3;
  }
  return jumped === 0 ? 0 : returned / jumped;
}

/** Returns a function that reads the series as it stood at one report, from that report and earlier ones only. */
export function seriesReader(
  { days, min, modal, max }: History,
  market: MarketIndex,
): (report: number) => SeriesReading {
  const prices = modal.map((price) => Math.log(price));
  const premiums = prices.map((price, report) => price - market.on(at(days, report)));

  return (report) => {
    const gapTo = (values: number[], count: number): number =>
      medianOf(upTo(values, report, count)) - at(values, report);
    const own = (count: number): number => gapTo(prices, count);
    const againstMarket = (count: number): number => gapTo(premiums, count);
    const bandShift = (edge: number[]): number => {
      const reach = upTo(prices, report, 10).map((_, back) => at(edge, report - back) / at(modal, report - back));
      return clamp(Math.log(at(reach, 0) / medianOf(reach)), -MAX_BAND_SHIFT, MAX_BAND_SHIFT);
    };

    const steps = upTo(prices, report, RECENT_STEPS).map((_, back) =>
      Math.abs(at(prices, report - back) - at(prices, report - back - 1)),
    );
    // Some mandis repeat one figure for weeks, and others scatter around a steady price.
    const stickiness = steps.filter((step) => step === 0).length / RECENT_STEPS;
    const snap = snapBack(upTo(prices, report, HABIT_STEPS));
    const [own5, market5, market20, market60] = [own(5), againstMarket(5), againstMarket(20), againstMarket(60)];

    return {
      restlessness: steps.reduce((total, step) => total + step) / RECENT_STEPS,
      signals: [
        own(2),
        own5,
        market5,
        market20,
        market60,
        againstMarket(250),
        snap * own5,
        snap * market20,
        stickiness * own5,
        stickiness * market20,
        at(steps, 0) === 0 ? market20 : 0,
        // Where several of the gaps agree.
        medianOf([0, own5, market20]),
        medianOf([own(3), own(10), market5, market20, market60]),
        // A large gap closes faster than in proportion.
        ...[market20, market60].map((gap) => gap - clamp(gap, -ORDINARY_GAP, ORDINARY_GAP)),
        bandShift(min),
        bandShift(max),
      ],
    };
  };
}

/** The first report that has enough before it to be read. */
export const FIRST_READABLE_REPORT = RECENT_STEPS;
