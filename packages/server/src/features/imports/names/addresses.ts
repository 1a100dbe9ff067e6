import type { ColumnRole } from '@tarazu/domain/imports';
import type { State } from '@tarazu/domain/places';
import type { Catalogue, MandiAddress } from '#features/catalogue';

import { STATES } from '@tarazu/domain/places';
import { MandiFinder, recogniseDistrict, recogniseState, tidyCase } from '#features/catalogue';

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

/** Whether the district and mandi of each row allow only one state, so that it need not be asked. */
export function statesFollow(catalogue: Catalogue, rows: string[][], columns: ColumnRole[]): boolean {
  const finder = new MandiFinder(catalogue);
  return rows.every((cells) => {
    const name = cells[columns.indexOf('mandi')];
    if (!name) return true;
    const address = readAddress(finder, name, cells[columns.indexOf('district')] ?? '');
    return address.state !== '' || finder.candidatesFor(address).mandis.length === 1;
  });
}
