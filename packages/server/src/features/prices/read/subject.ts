import type { NamedMandi, PriceSelection, PriceSubject } from '@tarazu/domain/prices';
import type { Board } from './board';

import { pick } from 'es-toolkit';

import { orNotFound } from '@tarazu/domain/messages';
import { standardUnit } from '@tarazu/domain/units';

export function nameMandi(mandi: NamedMandi): NamedMandi {
  return pick(mandi, ['id', 'name', 'nameHi', 'state', 'district']);
}

/** The names behind a selection. */
export function subjectOf({ catalogue }: Board, { commodityId, mandiId }: PriceSelection): PriceSubject {
  const commodity = orNotFound(catalogue.commoditiesById.get(commodityId));
  const mandi = mandiId && orNotFound(catalogue.mandisById.get(mandiId));
  return {
    commodity: pick(commodity, ['id', 'name', 'nameHi']),
    mandi: mandi ? nameMandi(mandi) : null,
    unit: standardUnit(commodity.unit),
  };
}
