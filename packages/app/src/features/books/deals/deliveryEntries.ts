import type { Entry, EntryFields } from '@tarazu/domain/books';
import type { DealAccount } from '@tarazu/domain/trades';
import type { Words } from '#i18n';

import { derivedId } from '@tarazu/domain/books';
import { differenceOn, valueOfTruck } from '@tarazu/domain/deliveries';
import { absPaise } from '@tarazu/domain/money';
import { isConfirmed } from '@tarazu/domain/trades';
import { joinFacts } from '#i18n';
import { formatPaise } from '../shared/words';

export type GoodsType = 'sale' | 'purchase';

export interface DeliveryEntry {
  /** Follows from the truck's own, so two devices that book it make one entry. */
  id: string;
  fields: Pick<EntryFields, 'type' | 'amount' | 'date' | 'dueDate' | 'quantity' | 'unit'> & { note: string };
}

/**
 * An entry for each confirmed truck and for a settlement's difference, which together come to the deal's payable.
 * What a seller owes on a settlement is booked the other way round, as goods bought back.
 */
export function entriesForDeliveries(
  { t, format }: Words,
  { contract, trucks, settlement }: DealAccount,
  type: GoodsType,
): DeliveryEntry[] {
  const entries = trucks.filter(isConfirmed).map((truck): DeliveryEntry => {
    const { finalQuantity, deductions, payable, dueOn } = valueOfTruck(contract, truck);
    const note = joinFacts(
      truck.vehicle,
      `${format.quantity(finalQuantity, contract.unit)} × ${formatPaise(contract.pricePerUnit)}`,
      deductions > 0 && t('deals.books.less', { amount: formatPaise(deductions) }),
    );
    return {
      id: derivedId(truck.id, type),
      fields: {
        type,
        amount: payable,
        date: truck.date,
        dueDate: dueOn,
        quantity: finalQuantity,
        unit: contract.unit,
        note,
      },
    };
  });

  if (settlement?.pricePerUnit && isConfirmed(settlement)) {
    const difference = differenceOn(contract, settlement);
    const opposite = type === 'sale' ? 'purchase' : 'sale';
    const note = t('deliveries.settlement.settled', {
      quantity: format.quantity(settlement.quantity, contract.unit),
      price: formatPaise(settlement.pricePerUnit),
    });
    const fields = {
      type: difference > 0 ? opposite : type,
      amount: absPaise(difference),
      date: settlement.date,
      note,
    } as const;
    entries.push({ id: derivedId(settlement.id, type), fields });
  }
  return entries.filter(({ fields }) => fields.amount > 0);
}

/** The entry with which the whole deal was booked at the handshake. Left beside the trucks, it would count the goods twice. */
export function wholeDealAmong(booked: Entry[], { contract }: DealAccount, type: GoodsType): Entry | undefined {
  return booked.find(
    (entry) =>
      entry.type === type &&
      (entry.id === derivedId(entry.tradeId ?? '', type) || entry.lot?.quantity === contract.quantity),
  );
}
