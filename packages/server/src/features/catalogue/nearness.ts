import type { Mandi } from '@tarazu/domain/catalogue';
import type { Distance } from '@tarazu/domain/prices';
import type { Place } from '#platform/http';
import type { Catalogue } from './lists';

import { at, groupBy, memoize, once } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { distanceKm } from '@tarazu/domain/places';
import { districtCentre } from './positions';

const MAX_KEPT_PLACES = 500;
/** Further than any two places in India, for a mandi whose distance is unknown. */
const UNKNOWN_KM = 10_000;
/** Among mandis that are equally far. */
const TIE_BREAKS = { own: -1, town: 0, district: 0.5 };

type ById = ReadonlyMap<string, unknown>;

/** The mandis as seen from one place. */
export interface Nearness {
  /** Nearest first. */
  mandis: readonly Mandi[];
  mandisIn(state: string): readonly Mandi[];
  /** The map is read once, so it must not change. */
  mandisAmong(byId: ById): Iterable<Mandi>;
  /** Equal distances are the same object. */
  distanceOf(mandi: Mandi): Readonly<Distance>;
  /** Sorts mandis into the order of `mandis`. */
  rankOf(mandi: Mandi): number;
}

export function placeKey({ mandiId, state, district }: Place): string {
  return [mandiId, state, district].join('/');
}

const UNKNOWN_DISTANCE: Distance = { distanceKm: null, distanceTo: 'district' };

/** India has only a few thousand different distances, so all places share one object for each. */
const distancesTo = memoize((distanceTo: Distance['distanceTo']) =>
  memoize((km: number | null): Distance => ({ distanceKm: km, distanceTo })),
);

/** The catalogue's mandis by their places in its list, which are far quicker to look up than their ids. */
interface Numbering {
  indexes: Map<string, number>;
  flagsOf(byId: ById): Uint8Array;
}

function numberMandis({ mandis }: Catalogue): Numbering {
  const flagged = new WeakMap<ById, Uint8Array>();
  return {
    indexes: new Map(mandis.map((mandi, index) => [mandi.id, index])),
    flagsOf(byId) {
      let flags = flagged.get(byId);
      if (!flags) flagged.set(byId, (flags = Uint8Array.from(mandis, ({ id }) => Number(byId.has(id)))));
      return flags;
    },
  };
}

function measureFrom(catalogue: Catalogue, { indexes, flagsOf }: Numbering, place: Place): Nearness {
  const { mandiId, state, district } = place;
  const origin = catalogue.positionOf(mandiId ?? '') ?? districtCentre(state ?? '', district ?? '');

  const distances = catalogue.mandis.map((mandi) => {
    if (mandi.id === mandiId) return distancesTo('own')(0);
    const position = catalogue.positionOf(mandi.id);
    // A district's centre is at the town that it is named after.
    const isInTown = position?.isTown || mandi.name.startsWith(mandi.district);
    const km = origin && position ? Math.round(distanceKm(origin, position)) : null;
    return distancesTo(isInTown ? 'town' : 'district')(km);
  });

  function rankAt(index: number): number {
    const distance = distances[index] ?? UNKNOWN_DISTANCE;
    const byName = index / indexes.size / 2;
    return (distance.distanceKm ?? UNKNOWN_KM) + TIE_BREAKS[distance.distanceTo] + byName;
  }

  const indexOf = (id: string): number => indexes.get(id) ?? -1;
  const outwards = Uint32Array.from(distances.keys()).sort((a, b) => rankAt(a) - rankAt(b));
  const mandis = at(catalogue.mandis, [...outwards]);
  const byState = once(() => groupBy(mandis, (mandi) => mandi.state));

  return {
    mandis,
    mandisIn: (name) => byState()[name] ?? [],
    *mandisAmong(byId) {
      const isAmong = flagsOf(byId);
      for (let turn = 0; turn < outwards.length; turn++) {
        const mandi = isAmong[outwards[turn] ?? -1] && mandis[turn];
        if (mandi) yield mandi;
      }
    },
    distanceOf: ({ id }) => distances[indexOf(id)] ?? UNKNOWN_DISTANCE,
    rankOf: ({ id }) => rankAt(indexOf(id)),
  };
}

const keptPlaces = new WeakMap<Catalogue, LRUCache<string, Nearness, Place>>();

export function nearnessOf(catalogue: Catalogue, place: Place): Nearness {
  let kept = keptPlaces.get(catalogue);
  if (!kept) {
    const numbering = numberMandis(catalogue);
    kept = new LRUCache({
      max: MAX_KEPT_PLACES,
      memoMethod: (_key, _stale, { context }) => measureFrom(catalogue, numbering, context),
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
