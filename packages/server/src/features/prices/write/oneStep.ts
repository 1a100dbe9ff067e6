import type { PriceRow } from '@tarazu/domain/prices';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { Batch } from './writePrices';

import { chunk, groupBy, minBy, once } from 'es-toolkit';

import { behindCurtain } from './curtain';
import { asOnlyWriter } from './locks';
import { undoPoints } from './undo';
import { writePrices } from './writePrices';

/** Few enough that requests waiting for the embedded database's one connection get their turn. */
export const ROWS_PER_STATEMENT = 2500;
/** While PostgreSQL stores one lot, this process prepares the next. */
const MAX_LANES = 3;
/** For the import's turn, its progress, and everybody else. */
const SPARE_CONNECTIONS = 3;

export interface Saving {
  batch: Batch;
  rowCount: number;
  slices: Iterable<readonly PriceRow[]> | AsyncIterable<readonly PriceRow[]>;
  /** Whatever else has to happen if and only if the prices are saved. */
  conclude?: (tx: Transaction) => Promise<void>;
}

/** A commodity's rows stay together and in order of day, so that its summaries are worked out as few times as can be. */
function byCommodity(rows: readonly PriceRow[]): [string, PriceRow[]][] {
  const groups = Object.entries(groupBy(rows, (row) => row.commodityId));
  for (const [, ofCommodity] of groups) ofCommodity.sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
  return groups;
}

function intoLots(groups: PriceRow[][]): PriceRow[][] {
  const lots: PriceRow[][] = [];
  for (const rows of groups) {
    const last = lots.at(-1);
    if (last && last.length + rows.length <= ROWS_PER_STATEMENT) last.push(...rows);
    else lots.push(...chunk(rows, ROWS_PER_STATEMENT));
  }
  return lots;
}

async function inOneTransaction(platform: Platform, { batch, slices, conclude }: Saving): Promise<void> {
  const rows: PriceRow[] = [];
  for await (const slice of slices) rows.push(...slice);
  await platform.transaction(async (tx) => {
    await writePrices(tx, batch, rows);
    await conclude?.(tx);
  });
}

/** Each commodity keeps to one of a few transactions, which stay open side by side and commit together at the end. */
function inLanes(platform: Platform, { batch, slices, conclude }: Saving): Promise<void> {
  const laneCount = Math.min(MAX_LANES, platform.settings.DATABASE_POOL_SIZE - SPARE_CONNECTIONS);
  const lanes: { tx: Transaction; commodityIds: Set<string> }[] = [];

  async function write(rows: readonly PriceRow[]): Promise<void> {
    const loads = lanes.map((lane) => ({ ...lane, groups: [] as PriceRow[][], size: 0 }));
    for (const [id, group] of byCommodity(rows)) {
      const load = loads.find(({ commodityIds }) => commodityIds.has(id)) ?? minBy(loads, ({ size }) => size);
      if (!load) throw new Error('No transaction is open');
      load.commodityIds.add(id);
      load.groups.push(group);
      load.size += group.length;
    }
    const writing = loads.map(async ({ tx, groups }) => {
      for (const lot of intoLots(groups)) await writePrices(tx, batch, lot);
    });
    // A failure is thrown only when every lane has stopped, so that none writes after its rollback.
    await Promise.allSettled(writing);
    await Promise.all(writing);
  }

  // `once`, since the slices cannot be read a second time for a transaction that is tried again.
  const openLane = (): Promise<void> =>
    platform.transaction(
      once(async (tx: Transaction) => {
        const isLast = lanes.push({ tx, commodityIds: new Set() }) >= laneCount;
        if (!isLast) return openLane();
        for await (const slice of slices) await write(slice);
        // The first lane commits last, so a batch that is concluded is whole.
        await conclude?.(lanes[0]?.tx ?? tx);
      }),
    );
  return openLane();
}

function inShortTransactions(platform: Platform, { batch, slices, conclude }: Saving): Promise<void> {
  return behindCurtain(platform, batch.batchId, async ({ transaction, cover, coverPoints }) => {
    try {
      for await (const slice of slices) {
        for (const lot of intoLots(byCommodity(slice).map(([, rows]) => rows))) {
          await transaction(async (tx) => {
            await cover(tx, lot);
            await writePrices(tx, batch, lot, coverPoints);
          });
        }
      }
      if (conclude) await transaction(conclude);
    } catch (error) {
      while ((await transaction((tx) => undoPoints(tx, batch.batchId, ROWS_PER_STATEMENT))).length > 0);
      throw error;
    }
  });
}

/** Readers go on being answered while the rows are saved, and see all of them at once or, after a failure, none. */
export function inOneStep(platform: Platform, saving: Saving): Promise<void> {
  const inParts = platform.engine.kind === 'postgres' ? inLanes : inShortTransactions;
  const save = saving.rowCount <= ROWS_PER_STATEMENT ? inOneTransaction : inParts;
  return asOnlyWriter(platform, () => save(platform, saving));
}
