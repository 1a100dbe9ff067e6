import type { Day } from '@tarazu/domain/days';
import type { SQL } from 'drizzle-orm';

import { eq, gte, sql } from 'drizzle-orm';

import { storedAsLive, trades } from '#schema/trades';

/** As `isLiveOn`. The stored status alone is wrong from midnight until the expiry job has run. */
export function tradeIsLiveOn(today: Day): SQL {
  return sql`(${storedAsLive} and ${gte(trades.validUntil, today)})`;
}

/** A trade in parts that has nothing left. While it is valid, a part that falls through lists it again. */
export const tradeIsFilled = eq(trades.takenQuantity, trades.quantity);

export function tradeHasParty(userId: string): SQL {
  return sql`(${eq(trades.ownerId, userId)} or ${eq(trades.counterpartyId, userId)})`;
}
