import type { MandiAddress } from '../placeNames';

import { distanceKm } from '@tarazu/domain/places';
import { districtCentre } from '../positions';
import { foldSpelling, mandiKey } from './mandiNames';

/** A new district is cut from a neighbour. The nearest true namesakes in the national files lie 150 km apart. */
const NEIGHBOURS_KM = 125;
/** Two things have then changed at once, so the districts must be closer. */
const RESPELLED_KM = 60;

export function likenessKey(name: string): string {
  return foldSpelling(mandiKey(name));
}

/** For two addresses with one `likenessKey`. A district that we cannot place may be anywhere in its state. */
export function mayBeOne(a: MandiAddress, b: MandiAddress): boolean {
  if (a.state !== b.state) return false;
  const [from, to] = [districtCentre(a.state, a.district), districtCentre(b.state, b.district)];
  return !from || !to || distanceKm(from, to) <= (mandiKey(a.name) === mandiKey(b.name) ? NEIGHBOURS_KM : RESPELLED_KM);
}
