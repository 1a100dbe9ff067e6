import type { PricePin, PriceSelection } from '@tarazu/domain/prices';
import type { pricePins } from '#schema/prices';
import type { Board } from '../read/board';

import { toRupees } from '@tarazu/domain/money';
import { subjectOf } from '../read/subject';
import { currentPriceOf, latestChangeOf, seriesOf } from '../read/timeline';

/** What a pin and an alert have in common. */
export type FollowedRow = typeof pricePins.$inferSelect;

export function selectionOf({ commodityId, mandiId, variety }: FollowedRow): PriceSelection {
  return { commodityId, mandiId: mandiId ?? undefined, variety: variety ?? undefined };
}

export function describeFollowed(board: Board, row: FollowedRow): Omit<PricePin, 'trend'> {
  const selection = selectionOf(row);
  const series = seriesOf(board, selection);
  const current = currentPriceOf(series);
  const change = row.mandiId ? latestChangeOf(series) : null;
  return {
    id: row.id,
    ...subjectOf(board, selection),
    variety: row.variety,
    varietyHi: board.catalogue.varietyHi(row.variety),
    latest: current && { date: current.date, price: toRupees(current.price), change },
  };
}
