import type { ChargeRate, saudaFieldsSchema, SaudaSide } from '@tarazu/domain/books';
import type { FormOf } from '#ui';

import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { chargeRateSchema, saysTheSame, usualBrokerage, usualRateKind } from '@tarazu/domain/books';
import { useField } from '#ui';
import { useBooks } from '../hooks';
import { residentsOf, typedParty } from '../store/reading';

export const BLANK_RATE = { basis: 'per_quintal', rate: undefined } as const;

/**
 * Keeps one side's brokerage at the usual rate for its party and the commodity, until the user types another.
 * Returns that rate while the field holds it.
 */
export function useUsualRate(
  form: FormOf<typeof saudaFieldsSchema>,
  side: SaudaSide,
  fills: boolean,
): ChargeRate | undefined {
  const { overview } = useBooks();
  const [pickedId, name, commodityId, held] = useWatch({
    control: form.control,
    name: [`${side}Id`, `${side}Name`, 'commodityId', `${side}Brokerage`],
  });
  const partyId = typedParty(overview.parties, pickedId, name)?.id;
  const usual = usualBrokerage(residentsOf(overview, usualRateKind), { partyId, commodityId, side });
  const wanted = usual ? chargeRateSchema.encode(usual) : BLANK_RATE;

  const [basis, rate] = [useField(form, `${side}Brokerage.basis`), useField(form, `${side}Brokerage.rate`)];
  const lastFilled = useRef<object>(BLANK_RATE);
  useEffect(() => {
    if (!fills || saysTheSame(held, wanted) || !saysTheSame(held, lastFilled.current)) return;
    lastFilled.current = wanted;
    basis.onChange(wanted.basis);
    rate.onChange(wanted.rate);
  });
  return saysTheSame(held, wanted) ? usual : undefined;
}
