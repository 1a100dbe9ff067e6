import type { PriceRow } from '@tarazu/domain/prices';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { SeriesReader } from './seriesMemory';
import type { Batch } from './writePrices';

import { chunk, groupBy, minBy, noop } from 'es-toolkit';

import { inChainedTransactions } from '#platform/db';
import { behindCurtain } from './curtain';
import { asOnlyWriter } from './locks';
import { POINTS_PER_UNDO, undoPoints } from './undo';
import { writePrices } from './writePrices';

/** Few enough that requests waiting for the embedded database's one connection get their turn. */
const ROWS_PER_STEP = 1200;
const ROWS_PER_STATEMENT = 2500;
/** While PostgreSQL stores one lot, this process prepares the next. */
const MAX_LANES = 3;
/** For the import's turn, its progress, and everybody else. */
const SPARE_CONNECTIONS = 3;

export interface Saving {
  batch: Batch;
  rowCount: number;
  slices: Iterable<readonly PriceRow[]> | AsyncIterable<readonly PriceRow[]>;
  readSeries?: SeriesReader;
  /** Whatever else has to happen if and only if the prices are saved. */
  conclude?: (tx: Transaction) => Promise<void>;
}

interface Lane {
  tx: Transaction;
  commodityIds: Set<string>;
  /** Rows queued and not yet written. */
  backlog: number;
  done: Promise<void>;
}

/** A commodity's rows stay together and in order of day, so that its summaries are worked out as few times as can be. */
function byCommodity(rows: readonly PriceRow[]): [string, PriceRow[]][] {
  const groups = Object.entries(groupBy(rows, (row) => row.commodityId));
  for (const [, ofCommodity] of groups) ofCommodity.sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
  return groups;
}

function intoLots(groups: PriceRow[][], size: number): PriceRow[][] {
  const lots: PriceRow[][] = [];
  for (const rows of groups) {
    const last = lots.at(-1);
    if (last && last.length + rows.length <= size) last.push(...rows);
    else lots.push(...chunk(rows, size));
  }
  return lots;
}

async function inOneTransaction(
  platform: Platform,
  { batch, slices, readSeries, conclude }: Omit<Saving, 'rowCount'>,
): Promise<void> {
  const rows: PriceRow[] = [];
  for await (const slice of slices) rows.push(...slice);
  await platform.transaction(async (tx) => {
    await writePrices(tx, batch, rows, { readSeries });
    await conclude?.(tx);
  });
}

/** Each commodity keeps to one of a few transactions, which stay open side by side and commit together at the end. */
function inLanes(platform: Platform, { batch, slices, readSeries, conclude }: Saving): Promise<void> {
  const laneCount = Math.min(MAX_LANES, platform.settings.DATABASE_POOL_SIZE - SPARE_CONNECTIONS);
  const lanes: Lane[] = [];

  /** Queues the rows behind their lanes' earlier ones. */
  function share(rows: readonly PriceRow[]): void {
    const loads = lanes.map((lane) => ({ lane, groups: [] as PriceRow[][] }));
    for (const [id, group] of byCommodity(rows)) {
      const load = loads.find(({ lane }) => lane.commodityIds.has(id)) ?? minBy(loads, ({ lane }) => lane.backlog);
      if (!load) throw new Error('No transaction is open');
      load.lane.commodityIds.add(id);
      load.lane.backlog += group.length;
      load.groups.push(group);
    }
    for (const { lane, groups } of loads) {
      for (const lot of intoLots(groups, ROWS_PER_STATEMENT)) {
        lane.done = lane.done.then(async () => {
          await writePrices(lane.tx, batch, lot, { readSeries });
          lane.backlog -= lot.length;
        });
      }
      lane.done.catch(noop);
    }
  }

  /** Stays one slice ahead of the database. */
  async function writeAll(): Promise<void> {
    const queued = (): Promise<void>[] => lanes.map(({ done }) => done);
    try {
      for await (const slice of slices) {
        const earlier = queued();
        share(slice);
        await Promise.all(earlier);
      }
      await Promise.all(queued());
    } finally {
      // A failure is thrown only when every lane has stopped, so that none writes after its rollback.
      await Promise.allSettled(queued());
    }
  }

  return inChainedTransactions(platform.transaction, laneCount, async (chain) => {
    for (const tx of chain) lanes.push({ tx, commodityIds: new Set(), backlog: 0, done: Promise.resolve() });
    await writeAll();
    await conclude?.(chain[0]);
  });
}

function inShortTransactions(platform: Platform, { batch, slices, readSeries, conclude }: Saving): Promise<void> {
  return behindCurtain(platform, batch.batchId, async ({ transaction, writing, cover, coverPoints }) => {
    try {
      for await (const slice of slices) {
        for (const lot of intoLots(
          byCommodity(slice).map(([, rows]) => rows),
          ROWS_PER_STEP,
        )) {
          const options = { readSeries, beforeChanging: cover, beforeReplacing: coverPoints };
          await platform.engine.giveWay();
          await writing(lot, (tx) => writePrices(tx, batch, lot, options));
        }
      }
      if (conclude) await transaction(conclude);
    } catch (error) {
      while ((await transaction((tx) => undoPoints(tx, batch.batchId, POINTS_PER_UNDO.embedded))).length > 0);
      throw error;
    }
  });
}

/** For a batch that already has prices, which saving in parts would hide and, after a failure, take back. */
export function addToBatch(platform: Platform, saving: Omit<Saving, 'rowCount'>): Promise<void> {
  return asOnlyWriter(platform, () => inOneTransaction(platform, saving));
}

/** Readers go on being answered while a new batch is saved, and see all of it at once or, after a failure, none. */
export function inOneStep(platform: Platform, saving: Saving): Promise<void> {
  const inParts = platform.engine.kind === 'postgres' ? inLanes : inShortTransactions;
  const save = saving.rowCount <= ROWS_PER_STEP ? inOneTransaction : inParts;
  return asOnlyWriter(platform, () => save(platform, saving));
}
