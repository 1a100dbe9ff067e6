import type { Unit } from '../units';
import type { Book } from './engine/kind';

import * as z from 'zod';

import { MAX_NAME_LENGTH, textField } from '../input';
import { Refusal } from '../messages';
import { unitsConvert } from '../units';

/** Kept beside a record's `commodityId`, under `commodity`, so that it reads offline. */
export const commodityNamesSchema = z.object({ name: textField(MAX_NAME_LENGTH), nameHi: textField(MAX_NAME_LENGTH) });
export type CommodityNames = z.infer<typeof commodityNamesSchema>;

/** The names to store. A device gives those on its list, and the server those of the catalogue. */
export async function placeCommodity(
  { outside }: Book,
  { commodityId, unit, commodity }: { commodityId: string; unit: Unit; commodity?: CommodityNames | null },
): Promise<CommodityNames> {
  if (!outside && commodity) return commodity;
  const listed = await outside?.commodity(commodityId);
  if (!listed) throw new Refusal('invalid', 'sauda_commodity_unknown', { field: 'commodityId' });
  if (!unitsConvert(listed.unit, unit)) throw new Refusal('invalid', 'unit_mismatch', { field: 'unit' });
  return { name: listed.name, nameHi: listed.nameHi };
}
