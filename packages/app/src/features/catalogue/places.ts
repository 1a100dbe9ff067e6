import type { Distance } from '@tarazu/domain/prices';

import { useCallback } from 'react';
import { compact, identity, uniq } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { formatNumber, LOCALES } from '@tarazu/domain/format';
import { loadNames, nameIn } from '@tarazu/domain/languages';
import { stateName } from '@tarazu/domain/places';
import { likelyKm } from '@tarazu/domain/prices';
import { joinFacts, useLanguage, useT } from '#i18n';
import { useLazyCode } from '#queries/lazyCode';

const SAME_TOWN_KM = 3;

/** The names are many, so they are fetched only once a screen shows one. */
export function useDistrictName(): (district: string) => string {
  const language = useLanguage();
  const load = async (): Promise<(district: string) => string> => {
    await loadNames('districts', [language]);
    return (district) => nameIn('districts', district, language);
  };
  return useLazyCode(`districts.${language}`, load, !!LOCALES[language].longLists).data ?? identity;
}

/** "Indore, Madhya Pradesh", in the reader's language. */
export function usePlaceName(): (state: string | null | undefined, district?: string | null) => string {
  const language = useLanguage();
  const districtName = useDistrictName();
  return useCallback(
    (state, district) =>
      uniq(compact([district && districtName(district), state && stateName(state, language)])).join(', '),
    [districtName, language],
  );
}

export interface Named {
  name: string;
  nameHi: string | null;
  state?: string;
  district?: string;
}

/** A commodity's name, or a mandi's with its place, which tells namesakes apart. */
export function useFullName(): (named: Named) => string {
  const language = useLanguage();
  const placeName = usePlaceName();
  return (named) => joinFacts(localName(named, language), placeName(named.state, named.district));
}

type Located = { state: string; district: string } & Partial<Distance>;

/** "~36 km", or the district's name where that is all that is known of a mandi close by. Empty with no distance. */
export function useDistance(): (mandi: Located) => string {
  const t = useT();
  const districtName = useDistrictName();
  return useCallback(
    ({ district, distanceKm, distanceTo }) => {
      if (distanceTo === 'own') return t('home.ownMandi');
      if (distanceKm == null) return '';
      if (likelyKm({ distanceKm, distanceTo }) > distanceKm)
        return t('home.inDistrict', { district: districtName(district) });
      return distanceKm < SAME_TOWN_KM ? t('home.closeBy') : t('home.km', { km: formatNumber(distanceKm) });
    },
    [districtName, t],
  );
}

/** "~36 km · Indore, Madhya Pradesh" */
export function useWhereabouts(): (mandi: Located) => string {
  const distance = useDistance();
  const placeName = usePlaceName();
  return (mandi) =>
    joinFacts(likelyKm(mandi) === mandi.distanceKm && distance(mandi), placeName(mandi.state, mandi.district));
}
