import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { HindiName } from './hindi/writeInHindi';
import type { MandiAddress } from './placeNames';

import { randomUUID } from 'node:crypto';

import { writeInHindi } from './hindi/writeInHindi';
import { knownMandiAt } from './identity/knownMandis';
import { tidyCase, tidyMandiName } from './identity/mandiNames';

export function mandiInHindi(address: MandiAddress): HindiName {
  const known = knownMandiAt(address);
  return known ? { nameHi: known.nameHi, needsHindiName: false } : writeInHindi(tidyMandiName(address.name));
}

export function draftCommodity(written: string): Commodity {
  const name = tidyCase(written);
  return {
    id: randomUUID(),
    name,
    ...writeInHindi(name),
    otherNames: [],
    category: 'other',
    unit: 'quintal',
    active: true,
  };
}

export function draftMandi({ name, state, district }: MandiAddress, id: string = randomUUID()): Mandi {
  return { id, name, ...mandiInHindi({ name, state, district }), otherNames: [], state, district, active: true };
}
