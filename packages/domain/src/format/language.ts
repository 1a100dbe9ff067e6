import type { Locale } from '../languages/locale';

import * as registry from '../languages/registry';

export type Language = keyof typeof registry;

export const LOCALES: Record<Language, Locale> = registry;
export const LANGUAGES = Object.keys(registry) as [Language, ...Language[]];

/** Spoken to operators, and to anyone whose language we do not have. */
export const BASE_LANGUAGE = 'en' satisfies Language;

/** Ours, if a tag such as "hi-IN" or the first of a list of tags names one. */
export function languageOfTag(tag: string | undefined): Language | undefined {
  const code = tag?.toLowerCase().match(/^[a-z]+/)?.[0];
  return LANGUAGES.find((language) => language === code);
}

export function inEveryLanguage<Value>(make: (language: Language) => Value): Record<Language, Value> {
  return Object.fromEntries(LANGUAGES.map((language) => [language, make(language)])) as Record<Language, Value>;
}
