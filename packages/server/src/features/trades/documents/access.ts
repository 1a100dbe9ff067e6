import type { Day } from '@tarazu/domain/days';
import type { TradeDocumentRow, TradeRow } from '#schema/trades';
import type { Reader } from '../access';

import { isDeal, isLiveOn } from '@tarazu/domain/trades';
import { isOnEitherSide, partyToTrade } from '../access';

export function seesDocuments(reader: Reader, trade: TradeRow, today: Day): boolean {
  return isLiveOn(today, trade) || isOnEitherSide(reader, trade);
}

export function mayAddDocuments(reader: Reader, trade: TradeRow, today: Day): boolean {
  return partyToTrade(trade, reader.id) !== null && (isDeal(trade.status) || isLiveOn(today, trade));
}

/** Each step of a deal freezes the papers that it had then, since the other party relied on them. */
export function mayRemoveDocument(reader: Reader, trade: TradeRow, document: TradeDocumentRow): boolean {
  if (!trade.agreedAt)
    return reader.id === trade.ownerId && (!trade.lastPartAt || document.uploadedAt > trade.lastPartAt);
  return reader.id === document.uploadedBy && document.uploadedAt > (trade.statusChangedAt ?? trade.agreedAt);
}
