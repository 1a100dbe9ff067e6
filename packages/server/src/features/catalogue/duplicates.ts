import type { Mandi } from '@tarazu/domain/catalogue';

import { groupBy } from 'es-toolkit';

import { soundKey } from '@tarazu/domain/search';
import { mandiKey } from './identity/mandiNames';

function mayBeOne(a: Mandi, b: Mandi): boolean {
  return a.district === b.district || mandiKey(a.name) === mandiKey(b.name);
}

/** Pairs for an admin to look at: two spellings in one district, or one name in two districts of a state. */
export function findLikelyDuplicates(mandis: Mandi[]): { first: Mandi; second: Mandi }[] {
  const alike = groupBy(mandis, ({ state, name }) => `${state}/${soundKey(mandiKey(name))}`);
  return Object.values(alike).flatMap((group) =>
    group.flatMap((first, index) =>
      group.slice(index + 1).flatMap((second) => (mayBeOne(first, second) ? [{ first, second }] : [])),
    ),
  );
}
