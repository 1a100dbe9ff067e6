import type { Language } from '../format';

import { LOCALES } from '../format';
import { nameIn } from '../languages';

/** A commodity's or mandi's name for a reader of that language. */
export function localName(named: { name: string; nameHi: string | null }, language: Language): string {
  const { nameField } = LOCALES[language];
  return nameField ? named[nameField] || named.name : nameIn('commodities', named.name, language);
}

/** Every name that a commodity or mandi is searched and imported by. */
export function allNames(named: { name: string; nameHi: string | null; otherNames: string[] }): string[] {
  return [named.name, ...(named.nameHi ? [named.nameHi] : []), ...named.otherNames];
}
