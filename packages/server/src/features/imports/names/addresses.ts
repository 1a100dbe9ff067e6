import type { State } from '@tarazu/domain/places';
import type { MandiAddress, MandiFinder } from '#features/catalogue';

import { STATES } from '@tarazu/domain/places';
import { recogniseDistrict, recogniseState, tidyCase } from '#features/catalogue';

const BRACKETS = /\(([^()]*)\)/g;

export function soleItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** The one state that has all these districts. */
export function stateOfDistricts(districts: string[]): State | undefined {
  return soleItem(STATES.filter((state) => districts.every((district) => recogniseDistrict(state, district))));
}

/** With no state given, the name may carry one, as "ABOHAR(PB)" does, or the district and mandi may allow only one. */
export function readAddress(finder: MandiFinder, name: string, district: string, given?: State): MandiAddress {
  if (given) return { name, state: given, district: recogniseDistrict(given, district) ?? tidyCase(district) };
  for (const { 0: bracket, 1: inside = '', index } of name.matchAll(BRACKETS)) {
    const state = recogniseState(inside);
    if (state && index > 0) return readAddress(finder, name.replace(bracket, '').trim(), district, state);
  }
  const possible = STATES.filter((state) => recogniseDistrict(state, district)).map((state) =>
    readAddress(finder, name, district, state),
  );
  return (
    soleItem(possible) ??
    soleItem(possible.filter((address) => finder.candidatesFor(address).mandis.length > 0)) ?? {
      name,
      state: '',
      district,
    }
  );
}
