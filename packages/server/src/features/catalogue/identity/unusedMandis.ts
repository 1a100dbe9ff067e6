import type { Mandi } from '@tarazu/domain/catalogue';
import type { Catalogue } from '../lists';
import type { KnownMandi } from './knownMandis';

import { knownMandiId } from '@tarazu/domain/catalogue';
import { draftMandi } from '../drafts';
import { createMandiSearch } from '../lists';
import { knownMandis } from './knownMandis';

const kept = new WeakMap<Catalogue, (query: string) => Mandi[]>();

/** The row that stands for a known mandi, under any of the names and districts that the shipped list gives it. */
export function storedAs({ mandiAt }: Catalogue, known: KnownMandi): Mandi | undefined {
  for (const district of [known.district, ...known.otherDistricts]) {
    for (const name of [known.name, ...known.otherNames]) {
      const stored = mandiAt({ name, state: known.state, district });
      if (stored) return stored;
    }
  }
  return undefined;
}

/** The known mandis that have no row yet. Each has a lasting id, by which staff can pick it for its first price. */
export function unusedMandis(catalogue: Catalogue): Mandi[] {
  return knownMandis()
    .filter((known) => !storedAs(catalogue, known))
    .map((known) => draftMandi(known, knownMandiId(known)))
    .filter(({ id }) => !catalogue.mandisById.has(id));
}

export function searchWithUnused(catalogue: Catalogue, query: string): Mandi[] {
  const search = kept.get(catalogue) ?? createMandiSearch([...catalogue.mandis, ...unusedMandis(catalogue)]);
  kept.set(catalogue, search);
  return search(query);
}
