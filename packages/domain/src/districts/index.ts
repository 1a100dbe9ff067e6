// Apart from ../places because the list is long: the app loads it only when a screen needs it.

import { Refusal } from '../messages';
import { isState } from '../places';
import { DISTRICTS } from './data/districts';

/** English names, in alphabetical order. */
export function districtsOf(state: string): string[] {
  return isState(state) ? DISTRICTS[state] : [];
}

export function isKnownPlace(state: string, district: string): boolean {
  return districtsOf(state).includes(district);
}

export function requireKnownPlace(state: string, district: string): void {
  if (!isState(state)) throw new Refusal('invalid', 'choice_invalid', { field: 'state' });
  if (!isKnownPlace(state, district)) throw new Refusal('invalid', 'district_not_in_state', { field: 'district' });
}

export { DISTRICT_SPELLINGS } from './data/spellings';
