import type { MandiAddress } from '../placeNames';

import { distanceKm, isState } from '@tarazu/domain/places';
import { recogniseDistrict } from '../placeNames';
import { districtCentre } from '../positions';
import { foldSpelling, mandiKey } from './mandiNames';

/** A new district is cut from a neighbour. The nearest true namesakes in the national files lie 150 km apart. */
const NEIGHBOURS_KM = 125;
/** Two things have then changed at once, so the districts must be closer. */
const RESPELLED_KM = 60;

/** Portals add and drop the district after a name: "Sujangarh (Churu)". */
export function withoutOwnDistrict({ name, state, district }: MandiAddress): MandiAddress {
  const isOwn = (inside: string): boolean => isState(state) && recogniseDistrict(state, inside) === district;
  return {
    name: name.replace(/(?<=\S) *\(([^()]*)\)/g, (bracket, inside) => (isOwn(inside) ? '' : bracket)),
    state,
    district,
  };
}

export function likenessKey(name: string): string {
  return foldSpelling(mandiKey(name));
}

/** For two addresses with one `likenessKey`. A district that we cannot place may be anywhere in its state. */
export function mayBeOne(a: MandiAddress, b: MandiAddress): boolean {
  if (a.state !== b.state) return false;
  const [from, to] = [districtCentre(a.state, a.district), districtCentre(b.state, b.district)];
  return !from || !to || distanceKm(from, to) <= (mandiKey(a.name) === mandiKey(b.name) ? NEIGHBOURS_KM : RESPELLED_KM);
}
