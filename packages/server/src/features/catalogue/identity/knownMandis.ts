import type { Position } from '@tarazu/domain/places';
import type { MandiAddress } from '../placeNames';

import { once } from 'es-toolkit';

import { MANDIS } from '../data/mandis';
import { indexByName } from '../nameIndex';
import { mandiKey } from './mandiNames';

/** A mandi that the product ships. It has no row until its first price. */
export interface KnownMandi extends MandiAddress {
  nameHi: string;
  otherNames: string[];
  otherDistricts: string[];
  town: Position | undefined;
}

export const knownMandis = once((): KnownMandi[] =>
  Object.entries(MANDIS).flatMap(([state, districts]) =>
    Object.entries(districts).flatMap(([district, listings]) =>
      listings.map(([name, nameHi, town, also]) => ({
        name,
        nameHi,
        state,
        district,
        otherNames: also?.names ?? [],
        otherDistricts: also?.districts ?? [],
        town: town ? { lat: town[0], lon: town[1] } : undefined,
      })),
    ),
  ),
);

const byName = once(() => indexByName(knownMandis(), mandiKey));

/** All over the country. */
export function knownMandisNamed(name: string): KnownMandi[] {
  return byName().get(mandiKey(name)) ?? [];
}

export function knownMandiAt({ name, state, district }: MandiAddress): KnownMandi | undefined {
  return knownMandisNamed(name).find(
    (known) => known.state === state && (known.district === district || known.otherDistricts.includes(district)),
  );
}

/** By any of its names, since an admin may have renamed it. */
export function knownAs({
  name,
  otherNames,
  state,
  district,
}: MandiAddress & { otherNames: string[] }): KnownMandi | undefined {
  return [name, ...otherNames].map((each) => knownMandiAt({ name: each, state, district })).find(Boolean);
}
