import type { PriceSelection, PriceSubject } from '@tarazu/domain/prices';
import type { Database } from '../../../platform/db';
import type { Board } from './board';

import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { orNotFound } from '@tarazu/domain/messages';
import { standardUnit } from '@tarazu/domain/units';
import { commodities, mandis } from '../../../schema/catalogue';

/** The names behind a selection. The board may not know a new commodity or mandi until it has a price. */
export async function subjectOf(db: Database, board: Board, selection: PriceSelection): Promise<PriceSubject> {
  const { commodityId, mandiId } = selection;
  const commodity =
    board.catalogue.commodities.get(commodityId) ??
    orNotFound((await db.select().from(commodities).where(eq(commodities.id, commodityId)))[0]);
  const mandi =
    mandiId &&
    (board.catalogue.mandis.get(mandiId) ??
      orNotFound((await db.select().from(mandis).where(eq(mandis.id, mandiId)))[0]));
  return {
    commodity: pick(commodity, ['id', 'name', 'nameHi']),
    mandi: mandi ? pick(mandi, ['id', 'name', 'nameHi', 'state', 'district']) : null,
    unit: standardUnit(commodity.unit),
  };
}
