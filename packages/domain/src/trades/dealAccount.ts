import type { Contract, Fulfilment } from '../deliveries';
import type { DealSettlement, DealTruck } from './dealRecords';
import type { TradeDetail } from './records';

import { fulfilmentSchema, fulfilmentTermsSchema } from '../deliveries';
import { toPaise } from '../money';
import { dealSettlementSchema, dealTruckSchema } from './dealRecords';

/** A deal in the terms of the delivery rules, with its money in paise. */
export interface DealAccount {
  contract: Contract;
  trucks: DealTruck[];
  settlement: DealSettlement | null;
  fulfilment: Fulfilment;
}

/** Null for a trade that is no deal, and for a reader who has no side in it. */
export function dealAccountOf(trade: TradeDetail): DealAccount | null {
  const { deal, fulfilment, agreedPrice, agreedQuantity, unit } = trade;
  if (!deal || !fulfilment || !agreedPrice || !agreedQuantity) return null;
  return {
    contract: {
      ...fulfilmentTermsSchema.parse(trade),
      quantity: agreedQuantity,
      unit,
      pricePerUnit: toPaise(agreedPrice),
    },
    trucks: deal.trucks.map((truck) => dealTruckSchema.parse(truck)),
    settlement: deal.settlement && dealSettlementSchema.parse(deal.settlement),
    fulfilment: fulfilmentSchema.parse(fulfilment),
  };
}

/** The client for whom the reader, a broker, is party to this deal. */
export function ownClientIn({ myParty, onBehalfOf, negotiations, deal }: TradeDetail): string | null {
  if (myParty !== 'counterparty') return myParty && onBehalfOf;
  return negotiations.find(({ id }) => id === deal?.negotiationId)?.onBehalfOf ?? null;
}
