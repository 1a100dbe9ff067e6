import type { Goods } from '@tarazu/domain/books';
import type { TradeDetail } from '@tarazu/domain/trades';
import type { EntryStart } from '../entries/EntryForm';
import type { Overview } from '../store/pages';

import { chargesKind, goodsValue, lotTotal } from '@tarazu/domain/books';
import { addDays, dayInIndia } from '@tarazu/domain/days';
import { toPaise } from '@tarazu/domain/money';
import { isDeal, ownClientIn, sideOf } from '@tarazu/domain/trades';
import { lotFor } from '../entries/retyping';
import { listParties, settingOf } from '../store/reading';

/** The entry that a deal suggests to one of its parties. Anyone else gets none. */
export function entryForDeal(trade: TradeDetail, overview: Overview): (EntryStart & { goods: Goods }) | undefined {
  const { myParty, deal, agreedPrice, agreedQuantity, agreedAt } = trade;
  if (!myParty || !deal || !agreedPrice || !agreedQuantity || !agreedAt || !isDeal(trade.status)) return undefined;

  const goods = { quantity: agreedQuantity, unit: trade.unit, pricePerUnit: toPaise(agreedPrice) };
  const linked = { tradeId: trade.id, date: dayInIndia(new Date(agreedAt)) };
  const client = ownClientIn(trade);
  // The goods and their price are the client's business. A broker's books take only the brokerage.
  if (client) return { goods, fields: { ...linked, type: 'brokerage', partyName: client } };

  const type = sideOf(myParty, trade.side) === 'sell' ? 'sale' : 'purchase';
  const other = myParty === 'owner' ? deal.counterparty : trade.owner;
  const party = listParties(overview.parties).find(({ accountId }) => accountId === other.id);
  const lot = lotFor(type, goods, settingOf(overview, chargesKind));
  const amount = lot ? lotTotal(lot) : goodsValue(goods);
  const dueDate = trade.creditDays == null ? undefined : addDays(linked.date, trade.creditDays);
  return {
    goods,
    fields: {
      ...linked,
      type,
      partyId: party?.id,
      partyName: party?.name ?? other.name,
      partyAccountId: other.id,
      amount,
      lot,
      dueDate,
    },
  };
}
