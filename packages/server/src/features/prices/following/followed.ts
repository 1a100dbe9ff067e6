import type { PricePin, PriceSelection } from '@tarazu/domain/prices';
import type { Database } from '#platform/db';
import type { pricePins } from '#schema/prices';
import type { Board } from '../read/board';

import { toRupees } from '@tarazu/domain/money';
import { subjectOf } from '../read/subject';
import { currentPriceOf, latestChangeOf, timelineOf } from '../read/timeline';

/** What a pin and an alert have in common. */
export type FollowedRow = typeof pricePins.$inferSelect;

export function selectionOf({ commodityId, mandiId, variety }: FollowedRow): PriceSelection {
  return { commodityId, mandiId: mandiId ?? undefined, variety: variety ?? undefined };
}

export async function describeFollowed(db: Database, board: Board, row: FollowedRow): Promise<Omit<PricePin, 'trend'>> {
  const selection = selectionOf(row);
  const { series } = timelineOf(db, board, selection);
  const current = currentPriceOf(series);
  const change = row.mandiId ? latestChangeOf(series) : null;
  return {
    id: row.id,
    ...(await subjectOf(db, board, selection)),
    variety: row.variety,
    latest: current && { date: current.date, price: toRupees(current.price), change },
  };
}
