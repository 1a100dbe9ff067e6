import type { PriceSelection, PriceSubject } from '@tarazu/domain/prices';
import type { Database } from '#platform/db';
import type { Board } from './board';

import { pick } from 'es-toolkit';

import { standardUnit } from '@tarazu/domain/units';
import { getCommodity, getMandi } from '#features/catalogue';

/** The names behind a selection. The board may not know a new commodity or mandi until it has a price. */
export async function subjectOf(db: Database, board: Board, selection: PriceSelection): Promise<PriceSubject> {
  const { commodityId, mandiId } = selection;
  const commodity = board.names.commodities.get(commodityId) ?? (await getCommodity(db, commodityId));
  const mandi = mandiId && (board.names.mandis.get(mandiId) ?? (await getMandi(db, mandiId)));
  return {
    commodity: pick(commodity, ['id', 'name', 'nameHi']),
    mandi: mandi ? pick(mandi, ['id', 'name', 'nameHi', 'state', 'district']) : null,
    unit: standardUnit(commodity.unit),
  };
}
