import type { Paise } from '@tarazu/domain/money';
import type { PriceRow, QuoteEffect } from '@tarazu/domain/prices';
import type { Database } from '#platform/db';
import type { FileRow } from './fileRows';

import { and, inArray } from 'drizzle-orm';
import { groupBy, partition, uniq } from 'es-toolkit';

import { medianPaise } from '@tarazu/domain/money';
import { haveSameFigures, isImplausible, labelKey, MIN_ROWS_FOR_OWN_MEDIAN } from '@tarazu/domain/prices';
import { compareWithStored, levelsOn } from '#features/prices';
import { heldPrices } from '#schema/imports';

type HeldRow = typeof heldPrices.$inferSelect;

export type Verdict =
  | { outcome: 'repeated'; row: FileRow; winner: FileRow }
  | {
      outcome: 'saved' | 'held';
      row: FileRow;
      effect: QuoteEffect;
      usualPrice: Paise;
      /** Implausible, and so held unless released. */
      isDoubted: boolean;
      /** An earlier import's held row for the same quote, and whether it has these very figures. */
      waiting: HeldRow | undefined;
      isWaiting: boolean;
    };

const commodityDay = (row: PriceRow): string => row.commodityId + row.date;

function quoteKey(row: PriceRow): string {
  return `${row.commodityId}${row.mandiId}${row.date}${labelKey(row.variety)}\n${labelKey(row.grade)}`;
}

/** What each commodity's rows for a day are judged against: their own median, or if they are few the stored level. */
async function usualPrices(db: Database, rows: FileRow[]): Promise<Map<string, Paise | null>> {
  const [many, few] = partition(
    Object.entries(groupBy(rows, commodityDay)),
    ([, day]) => day.length >= MIN_ROWS_FOR_OWN_MEDIAN,
  );
  const levels = await levelsOn(
    db,
    few.flatMap(([, day]) => day.slice(0, 1)),
  );
  return new Map([
    ...many.map(([key, day]) => [key, medianPaise(day.map((row) => row.modalPrice))] as const),
    ...few.map(([key], position) => [key, levels[position] ?? null] as const),
  ]);
}

async function waitingRows(db: Database, rows: FileRow[]): Promise<Map<string, HeldRow>> {
  const ofDays = inArray(heldPrices.date, uniq(rows.map((row) => row.date)));
  const ofCommodities = inArray(heldPrices.commodityId, uniq(rows.map((row) => row.commodityId)));
  return new Map(
    (await db.select().from(heldPrices).where(and(ofDays, ofCommodities))).map((held) => [quoteKey(held), held]),
  );
}

/**
 * Takes whole commodity-days in the file's order. The last row for a quote wins, unless it is held. A price that is
 * already stored, or already waiting, stays so, whatever it would be judged now: importing a file twice changes nothing.
 */
export async function judgeRows(
  db: Database,
  rows: FileRow[],
  isReleased: (line: number) => boolean,
): Promise<Verdict[]> {
  const usual = await usualPrices(db, rows);
  const waitingByKey = await waitingRows(db, rows);
  const effects = await compareWithStored(db, rows);
  const saved = new Map<string, FileRow>();
  const held = new Map<string, FileRow>();

  function judge(row: FileRow, effect: QuoteEffect = 'new'): Verdict {
    const key = quoteKey(row);
    const waiting = waitingByKey.get(key);
    const isWaiting = waiting !== undefined && haveSameFigures(waiting, row);
    const usualPrice = isWaiting ? waiting.usualPrice : (usual.get(commodityDay(row)) ?? row.modalPrice);
    const isDoubted = effect !== 'same' && isImplausible(row.modalPrice, usualPrice);
    const isHeld = isDoubted && !isReleased(row.line);

    const winner = saved.get(key) ?? (isHeld ? held.get(key) : undefined);
    if (winner) return { row, outcome: 'repeated', winner };
    (isHeld ? held : saved).set(key, row);
    return { outcome: isHeld ? 'held' : 'saved', row, effect, usualPrice, isDoubted, waiting, isWaiting };
  }

  return [...rows.entries()]
    .reverse()
    .map(([position, row]) => judge(row, effects[position]))
    .reverse();
}
