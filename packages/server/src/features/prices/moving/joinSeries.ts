import type { Day } from '@tarazu/domain/days';
import type { RunTransaction, Transaction } from '#platform/db';

import { sql } from 'drizzle-orm';
import { chunk, partition, uniq } from 'es-toolkit';

import { mergeRevisions } from '@tarazu/domain/desk';
import { pricePoints, priceRevisions } from '#schema/prices';
import { lockCommodities } from '../write/locks';
import { pointId, readStoredPoints, rewritePoints } from '../write/points';
import { recopyLatest } from '../write/series';

export const POINTS_PER_STEP = 1000;
export const SERIES_PER_STEP = 200;

export type SeriesPair = { goneId: number; keptId: number };
type Move = SeriesPair & { date: Day; clashes: boolean };

function columnsOf<Row>(rows: Row[], ...fields: (keyof Row)[]): ReturnType<typeof sql.param>[] {
  return fields.map((field) => sql.param(rows.map((row) => row[field])));
}

async function nextMoves(tx: Transaction, pairs: SeriesPair[]): Promise<Move[]> {
  const [goneIds, keptIds] = columnsOf(pairs, 'goneId', 'keptId');
  const { seriesId, date } = pricePoints;
  const { rows } = await tx.execute<Move>(sql`
    select *, exists (select from ${pricePoints} where ${seriesId} = "keptId" and ${date} = gone.date) as clashes
    from unnest(${goneIds}::int[], ${keptIds}::int[]) as pairs("goneId", "keptId"),
      lateral (select ${date} from ${pricePoints} where ${seriesId} = "goneId" offset 0) as gone
    limit ${POINTS_PER_STEP}`);
  return rows;
}

async function moveFreePoints(tx: Transaction, moves: Move[]): Promise<void> {
  if (moves.length === 0) return;
  const [goneIds, keptIds, dates] = columnsOf(moves, 'goneId', 'keptId', 'date');
  for (const table of [priceRevisions, pricePoints]) {
    await tx
      .update(table)
      .set({ seriesId: sql`kept_id` })
      .from(sql`unnest(${goneIds}::int[], ${keptIds}::int[], ${dates}::date[]) as moves(gone_id, kept_id, day)`)
      .where(sql`(${table.seriesId}, ${table.date}) = (gone_id, day)`);
  }
}

async function settleClashes(tx: Transaction, moves: Move[]): Promise<void> {
  const sides = moves.map(({ goneId, keptId, date }) => ({
    gone: { seriesId: goneId, date },
    kept: { seriesId: keptId, date },
  }));
  const stored = await readStoredPoints(
    tx,
    sides.flatMap(({ gone, kept }) => [gone, kept]),
  );
  await rewritePoints(
    tx,
    sides.flatMap(({ gone, kept }) => {
      const [losing = [], winning = []] = [gone, kept].map((key) => stored.get(pointId(key))?.revisions);
      return [
        { ...gone, revisions: [] },
        { ...kept, revisions: mergeRevisions(losing, winning) },
      ];
    }),
  );
}

/** Moves each gone series' points to its kept one, in short steps. Where both price a day, the kept price stands. */
export async function joinSeries(step: RunTransaction, commodityIds: string[], all: SeriesPair[]): Promise<void> {
  async function moveSome(tx: Transaction, pairs: SeriesPair[]): Promise<boolean> {
    await lockCommodities(tx, commodityIds);
    const moves = await nextMoves(tx, pairs);
    const [clashing, free] = partition(moves, ({ clashes }) => clashes);
    await moveFreePoints(tx, free);
    await settleClashes(tx, clashing);
    await recopyLatest(tx, uniq(moves.flatMap(({ goneId, keptId }) => [goneId, keptId])));
    return moves.length === POINTS_PER_STEP;
  }
  for (const pairs of chunk(all, SERIES_PER_STEP)) while (await step((tx) => moveSome(tx, pairs)));
}
