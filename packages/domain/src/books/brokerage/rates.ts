import type { ChargeRate } from '../charges';
import type { Kind } from '../engine/kind';
import type { Stored } from '../engine/records';
import type { StepOf } from '../engine/steps';

import { maxBy, pick } from 'es-toolkit';
import * as z from 'zod';

import { idField } from '#input';
import { Refusal } from '#messages';
import { chargeRateSchema } from '../charges';
import { commodityNamesSchema } from '../commodities';
import { derivedId } from '../engine/records';
import { adding, editing } from '../engine/steps';
import { SAUDA_SIDES } from '../saudas';

/** What it leaves blank, it holds for all. */
export const usualRateSchema = z.object({
  partyId: idField.nullish(),
  commodityId: idField.nullish(),
  commodity: commodityNamesSchema.nullish(),
  side: z.enum(SAUDA_SIDES).nullish(),
  brokerage: chargeRateSchema,
});
export type UsualRateFields = z.infer<typeof usualRateSchema>;
export type UsualRate = Stored<UsualRateFields>;

/** Each counts for more than all those before it. */
const SCOPE = ['side', 'commodityId', 'partyId'] as const;
type Scope = Pick<UsualRateFields, (typeof SCOPE)[number]>;

export const usualRateKind: Kind<UsualRateFields> = {
  name: 'usualRate',
  fields: usualRateSchema,
  content: usualRateSchema,
  resident: true,
  together: [['commodityId', 'commodity']],

  parties: ({ partyId }) => [partyId],

  async write({ outside }, fields) {
    if (!fields.commodityId) return { ...fields, commodity: null };
    const listed = outside ? await outside.commodity(fields.commodityId) : fields.commodity;
    if (!listed) throw new Refusal('invalid', 'sauda_commodity_unknown', { field: 'commodityId' });
    return { ...fields, commodity: pick(listed, ['name', 'nameHi']) };
  },
};

/** The narrowest rate that holds for one side of a sauda. */
export function usualBrokerage(rates: readonly UsualRate[], wanted: Scope): ChargeRate | undefined {
  const holding = rates.filter((rate) => !rate.voided && SCOPE.every((key) => !rate[key] || rate[key] === wanted[key]));
  const narrowness = (rate: Scope): number => SCOPE.reduce((sum, key, place) => sum + (rate[key] ? 2 ** place : 0), 0);
  return maxBy(holding, narrowness)?.brokerage;
}

/** A party, commodity and side have one rate, whichever device sets it. */
export function settingUsualRate(rates: readonly UsualRate[], fields: UsualRateFields): StepOf<'add' | 'edit'> {
  const idOf = (scope: Scope): string => SCOPE.map((key) => scope[key] ?? '').join('/');
  const held = rates.find((rate) => !rate.voided && idOf(rate) === idOf(fields));
  return held
    ? editing(usualRateKind, held, fields)
    : adding(usualRateKind, derivedId(usualRateKind.name, idOf(fields)), fields);
}
