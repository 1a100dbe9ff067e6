import { useCallback } from 'react';
import { compact, identity, uniq } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { LOCALES } from '@tarazu/domain/format';
import { loadNames, nameIn } from '@tarazu/domain/languages';
import { stateName } from '@tarazu/domain/places';
import { joinFacts, useLanguage } from '#i18n';
import { useLazyCode } from '#queries/lazyCode';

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
