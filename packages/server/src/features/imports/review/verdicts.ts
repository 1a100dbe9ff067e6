import type { QuoteEffect } from '@tarazu/domain/desk';
import type { Paise } from '@tarazu/domain/money';
import type { PriceRow } from '@tarazu/domain/prices';
import type { Assessment } from '#features/prices';
import type { Database } from '#platform/db';
import type { HeldRow } from '../held/waiting';
import type { FileRow } from './fileRows';

import { and, getTableColumns, inArray, sql } from 'drizzle-orm';
import { groupBy, memoize, uniq } from 'es-toolkit';

import { speakOfOneGrade } from '@tarazu/domain/desk';
import { combineFigures, haveSameFigures, isSameQuote, labelKey } from '@tarazu/domain/prices';
import { assessRows, rememberSeries } from '#features/prices';
import { heldPrices } from '#schema/imports';
import { isWaiting } from '../held/waiting';

/** Far more than any mandi has grades, and few enough to keep in one point. */
const MAX_QUOTES_IN_POINT = 100;

export type Verdict =
  | { outcome: 'rejected'; row: FileRow }
  | { outcome: 'repeated'; row: FileRow; winner: FileRow }
  | {
      outcome: 'saved' | 'held';
      row: FileRow;
      effect: QuoteEffect;
      storedPrice: Paise | null;
      /** Set if it is implausible, and so held unless released. */
      usualPrice: Paise | null;
      /** The held rows of earlier imports on which it has a newer word. */
      answers: HeldRow[];
    };

interface Winner {
  row: FileRow;
  isHeld: boolean;
}

type Held = HeldRow & { isWaiting: boolean };

/** Those already answered are answered again, in case the first answer is undone. */
async function heldByMandi(db: Database, rows: FileRow[]): Promise<Map<string, Held[]>> {
  const ofDays = inArray(heldPrices.date, uniq(rows.map((row) => row.date)));
  const ofCommodities = inArray(heldPrices.commodityId, uniq(rows.map((row) => row.commodityId)));
  const held = await db
    .select({ ...getTableColumns(heldPrices), isWaiting: sql<boolean>`${isWaiting}` })
    .from(heldPrices)
    .where(and(ofDays, ofCommodities));
  return new Map(Object.entries(groupBy(held, ({ mandiId }) => mandiId)));
}

/**
 * Takes a file's slices in turn. The last row for a quote wins, unless it is held. A price that is already stored, or
 * already waiting, stays so, whatever it would be judged now: importing a file twice changes nothing.
 */
export class RowJudge {
  readonly readSeries = rememberSeries();
  private readonly keyOf = memoize(labelKey);
  /** Of the point at which the last slice ended, since the next may go on with it. */
  private carried: Winner[] = [];

  constructor(
    private readonly db: Database,
    private readonly hasGrades: boolean,
    private readonly isReleased: (line: number) => boolean,
  ) {}

  async judge(rows: FileRow[]): Promise<Verdict[]> {
    const earlier = await heldByMandi(this.db, rows);
    const { carried } = this;
    const last = rows.at(-1);
    let winners: Winner[] = [];
    return (await assessRows(this.db, rows, this.readSeries)).map((assessment) => {
      const { row } = assessment;
      if (!this.isSamePoint(row, winners[0]?.row)) winners = this.isSamePoint(row, carried[0]?.row) ? carried : [];
      if (row === last) this.carried = winners;
      return this.judgeRow(
        assessment,
        winners,
        earlier.get(row.mandiId)?.filter((held) => this.isSamePoint(row, held)),
      );
    });
  }

  private judgeRow(
    { row, effect, standing, ...judged }: Assessment<FileRow>,
    winners: Winner[],
    earlier: Held[] = [],
  ): Verdict {
    const twin = effect === 'same' ? undefined : earlier.find((held) => held.isWaiting && isSameQuote(held, row));
    const usualPrice = twin?.usualPrice ?? judged.usualPrice;
    const isHeld = usualPrice !== null && !this.isReleased(row.line);

    const winner = winners.find((later) => (isHeld || !later.isHeld) && this.givesWay(row, later.row));
    if (winner) return { outcome: 'repeated', row, winner: winner.row };
    if (winners.length >= MAX_QUOTES_IN_POINT) return { outcome: 'rejected', row };
    winners.push({ row, isHeld });
    return {
      outcome: isHeld ? 'held' : 'saved',
      row,
      effect,
      usualPrice,
      storedPrice: standing && combineFigures(standing.quotes).modalPrice,
      answers: earlier.filter((held) => speakOfOneGrade(held, row) && !(isHeld && isSameQuote(held, row))),
    };
  }

  private isSamePoint(row: PriceRow, other: PriceRow | undefined): boolean {
    return (
      row.mandiId === other?.mandiId &&
      row.date === other.date &&
      row.commodityId === other.commodityId &&
      this.keyOf(row.variety) === this.keyOf(other.variety)
    );
  }

  /** With no grade column, different figures are different grades. */
  private givesWay(row: FileRow, later: FileRow): boolean {
    return this.hasGrades ? this.keyOf(row.grade) === this.keyOf(later.grade) : haveSameFigures(row, later);
  }
}
