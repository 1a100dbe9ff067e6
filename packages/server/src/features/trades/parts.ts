import type { Part, TradeDetail } from '@tarazu/domain/trades';
import type { Database } from '#platform/db';
import type { NegotiationRow, TradeRow } from '#schema/trades';
import type { Reader } from './access';
import type { TradeChange } from './change';

import { and, eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { toRupees } from '@tarazu/domain/money';
import {
  averagePriceOf,
  remainingQuantity,
  takenAfterPart,
  TRADE_FIELDS,
  untakenQuantity,
} from '@tarazu/domain/trades';
import { onlyRow } from '#platform/db';
import { users } from '#schema/accounts';
import { negotiations, trades } from '#schema/trades';
import { readerHasSide } from './access';
import { announceRemainder } from './alerts/announce';
import { updateTrade } from './change';
import { contractOf } from './fulfilment/reading';
import { moveTrades } from './status';
import { toTrader, traderColumns } from './traders';

/**
 * Moves a thread to a new trade for this quantity, on the same terms, which the caller goes on to agree. The rest stays
 * listed. The listing's lock keeps two acceptances from taking the same remainder.
 */
export async function splitOffPart(
  change: TradeChange,
  listing: TradeRow,
  thread: NegotiationRow,
  quantity: number,
): Promise<TradeRow> {
  const { platform, tx } = change;
  const takenQuantity = takenAfterPart(listing, quantity);
  const now = platform.now();
  const part = await tx
    .insert(trades)
    .values({
      ...pick(listing, [...TRADE_FIELDS, 'ownerId', 'formerOwnerIds', 'orgId', 'status', 'termsVersion']),
      quantity,
      inParts: false,
      minQuantity: null,
      partOfId: listing.id,
      createdAt: now,
      updatedAt: now,
    })
    .returning()
    .then(onlyRow);
  await tx.update(negotiations).set({ tradeId: part.id }).where(eq(negotiations.id, thread.id));

  const rest = await updateTrade(tx, listing.id, { takenQuantity, lastPartAt: now, updatedAt: now });
  if (untakenQuantity(rest) === 0) await moveTrades(change, [rest], { status: 'closed' });
  else await announceRemainder(change, rest, untakenQuantity(listing));
  return part;
}

/** The parts of a trade in which the reader has a side, oldest first. */
export async function readParts(
  db: Database,
  reader: Reader,
  listing: TradeRow,
): Promise<Pick<TradeDetail, 'parts' | 'averagePrice'>> {
  if (!listing.lastPartAt) return { parts: [], averagePrice: null };
  const rows = await db
    .select({ part: trades, counterparty: traderColumns })
    .from(trades)
    .innerJoin(users, eq(users.id, trades.counterpartyId))
    .where(and(eq(trades.partOfId, listing.id), readerHasSide(reader)))
    .orderBy(trades.createdAt, trades.id);

  const standing = rows.map(({ part }) => ({
    quantity: remainingQuantity(part.quantity, part.settledQuantity),
    price: contractOf(part).pricePerUnit,
  }));
  const parts = rows.map(({ part, counterparty }): Part => ({
    ...pick(part, ['id', 'status', 'failedParty', 'quantity']),
    cancelledAt: part.cancelledAt?.toISOString() ?? null,
    agreedPrice: toRupees(contractOf(part).pricePerUnit),
    counterparty: toTrader(counterparty, reader.language, true),
  }));
  return { parts, averagePrice: toRupees(averagePriceOf(standing)) };
}
