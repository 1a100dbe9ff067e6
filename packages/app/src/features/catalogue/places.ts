import type * as Districts from '@tarazu/domain/districts';

import { useCallback } from 'react';
import { compact, uniq } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { stateName } from '@tarazu/domain/places';
import { joinFacts, useLanguage } from '#i18n';
import { useLazyCode } from '#queries/lazyCode';

type DistrictList = Pick<typeof Districts, 'districtName' | 'districtsOf'>;

async function loadDistricts(): Promise<DistrictList> {
  const { districtName, districtsOf } = await import('@tarazu/domain/districts');
  return { districtName, districtsOf };
}

/** The list is long, so it is fetched only once something needs it. */
export function useDistricts(isNeeded: boolean): DistrictList | undefined {
  return useLazyCode('districts', loadDistricts, isNeeded).data;
}

export function useDistrictName(): (district: string) => string {
  const language = useLanguage();
  const districts = useDistricts(language !== 'en');
  return useCallback((district) => districts?.districtName(district, language) ?? district, [districts, language]);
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
