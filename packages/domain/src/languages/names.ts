import type { Language } from '../format';
import type { LongList, Names, ShortList } from './locale';

import { uniq } from 'es-toolkit';

import { inEveryLanguage, LANGUAGES, LOCALES } from '../format';

type NameList = ShortList | LongList;

const loaded = inEveryLanguage<Partial<Record<NameList, Names>>>((language) => ({ ...LOCALES[language].names }));

export async function loadNames(list: LongList, languages: Language[] = LANGUAGES): Promise<void> {
  for (const language of languages) loaded[language][list] = (await LOCALES[language].longLists?.[list]())?.names;
}

/** The English name stands in for one that the list lacks, and for all of a long list until it is loaded. */
export function nameIn(list: NameList, englishName: string, language: Language): string {
  const names = loaded[language][list];
  return (names && Object.hasOwn(names, englishName) && names[englishName]) || englishName;
}

/** People search in whichever script comes to hand. */
export function namesInEveryLanguage(list: NameList, englishName: string): string[] {
  return uniq(LANGUAGES.map((language) => nameIn(list, englishName, language)));
}

/** In its own script, unless a reader's language is given. */
export function languageName(language: Language, reader = language): string {
  return nameIn('languages', LOCALES[language].englishName, reader);
}
