import type { LotFields, LotPart } from '@tarazu/domain/books';
import type { Day } from '@tarazu/domain/days';
import type { DefaultValues } from 'react-hook-form';
import type * as z from 'zod';
import type { FormOf } from '#ui';
import type { Overview } from '../store/pages';

import { lotChargeListField, lotFieldsSchema } from '@tarazu/domain/books';
import { partyIdFor } from '../parties/PartyNameField';
import { partyOf } from '../store/reading';
import { chargesFor } from './reading';
import { buyerNameOf } from './words';

export type LotFormOf = FormOf<typeof lotFieldsSchema>;
export type LotValues = z.input<typeof lotFieldsSchema>;

export function valuesOf(overview: Overview, lot: LotFields): LotValues {
  return lotFieldsSchema.encode({
    ...lot,
    farmerName: partyOf(overview.parties, lot.farmerId)?.name ?? lot.farmerName,
    sales: lot.sales.map((part) => ({ ...part, buyerName: buyerNameOf(overview, part) || null })),
  });
}

/** The next lot keeps the crop, the bag weight and the charges, and nothing that is out of sight. */
export function valuesAfter(overview: Overview, last: Partial<LotFields>, date: Day): DefaultValues<LotValues> {
  const { commodityId, commodity, unit = 'quintal', sales, charges = [] } = last;
  return {
    ...{ date, commodityId, commodity, unit },
    sales: [{ kgPerBag: sales?.at(-1)?.kgPerBag }],
    charges: lotChargeListField.encode(chargesFor(overview, commodityId) ?? charges),
  };
}

/** A lot that was only weighed is sold on the day that it gets its rate. */
export function soldOn(date: Day, lot: LotFields): LotFields {
  if (lot.date >= date || lot.sales.some(({ pricePerUnit }) => pricePerUnit)) return lot;
  return { ...lot, date, weighedOn: lot.weighedOn ?? lot.date, dueDate: null };
}

export function withPartyIds({ parties }: Overview, lot: LotFields): LotFields {
  const withBuyer = ({ buyerId, ...part }: LotPart, index: number): LotPart => ({
    ...part,
    buyerId: part.buyerName ? partyIdFor(parties, `sales.${index}.buyerName`, buyerId, part.buyerName) : null,
  });
  const farmerId = partyIdFor(parties, 'farmerName', lot.farmerId, lot.farmerName ?? '');
  return { ...lot, farmerId, sales: lot.sales.map(withBuyer) };
}
