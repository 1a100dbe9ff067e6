import type { Language } from '../format';

import { LOCALES } from '../format';

/** In its own script, unless a reader's language is given. */
export function languageName(language: Language, reader = language): string {
  const { englishName } = LOCALES[language];
  return LOCALES[reader].names?.languages[englishName] ?? englishName;
}
