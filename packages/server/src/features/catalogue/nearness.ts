import type { Mandi } from '@tarazu/domain/catalogue';
import type { Distance } from '@tarazu/domain/prices';
import type { Place } from '#platform/http';
import type { Catalogue } from './lists';

import { groupBy, once } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { distanceKm } from '@tarazu/domain/places';
import { districtCentre } from './positions';

const MAX_KEPT_PLACES = 500;
/** Further than any two places in India, for a mandi whose distance is unknown. */
const UNKNOWN_KM = 10_000;
/** Among mandis that are equally far. */
const TIE_BREAKS = { own: -1, town: 0, district: 0.5 };

/** The mandis as seen from one place. */
export interface Nearness {
  /** Nearest first. */
  mandis: readonly Mandi[];
  mandisIn(state: string): readonly Mandi[];
  distanceOf(mandi: Mandi): Distance;
  /** Sorts mandis into the order of `mandis`. */
  rankOf(mandi: Mandi): number;
}

export function placeKey({ mandiId, state, district }: Place): string {
  return [mandiId, state, district].join('/');
}

function measureFrom(catalogue: Catalogue, indexes: Map<Mandi, number>, place: Place): Nearness {
  const { mandiId, state, district } = place;
  const origin = catalogue.positionOf(mandiId ?? '') ?? districtCentre(state ?? '', district ?? '');

  function distanceOf(mandi: Mandi): Distance {
    if (mandi.id === mandiId) return { distanceKm: 0, distanceTo: 'own' };
    const position = catalogue.positionOf(mandi.id);
    // A district's centre is at the town that it is named after.
    const isInTown = position?.isTown || mandi.name.startsWith(mandi.district);
    return {
      distanceKm: origin && position ? Math.round(distanceKm(origin, position)) : null,
      distanceTo: isInTown ? 'town' : 'district',
    };
  }

  function rankOf(mandi: Mandi): number {
    const distance = distanceOf(mandi);
    const byName = (indexes.get(mandi) ?? 0) / indexes.size / 2;
    return (distance.distanceKm ?? UNKNOWN_KM) + TIE_BREAKS[distance.distanceTo] + byName;
  }

  const ranked = catalogue.mandis.map((mandi) => ({ mandi, rank: rankOf(mandi) })).sort((a, b) => a.rank - b.rank);
  const mandis = ranked.map(({ mandi }) => mandi);
  const byState = once(() => groupBy(mandis, (mandi) => mandi.state));
  return { mandis, mandisIn: (name) => byState()[name] ?? [], distanceOf, rankOf };
}

const keptPlaces = new WeakMap<Catalogue, LRUCache<string, Nearness, Place>>();

export function nearnessOf(catalogue: Catalogue, place: Place): Nearness {
  let kept = keptPlaces.get(catalogue);
  if (!kept) {
    const indexes = new Map(catalogue.mandis.map((mandi, index) => [mandi, index]));
    kept = new LRUCache({
      max: MAX_KEPT_PLACES,
      memoMethod: (_key, _stale, { context }) => measureFrom(catalogue, indexes, context),
    });
    keptPlaces.set(catalogue, kept);
  }
  return kept.memo(placeKey(place), { context: place });
}

/** A search's results stay in their order, best match first. */
export function withDistances(found: Mandi[], nearness: Nearness, isSearch: boolean): (Mandi & Distance)[] {
  const wanted = new Set(found.map(({ id }) => id));
  const ordered = isSearch ? found : nearness.mandis.filter(({ id }) => wanted.has(id));
  return ordered.map((mandi) => ({ ...mandi, ...nearness.distanceOf(mandi) }));
}
