import type { Language } from '../format';

import { formatNumber } from '../format';

/** One sentence in every language. `{name}` marks a place for a parameter. */
export type Wording = Record<Language, string>;
export type Wordings = Record<string, Wording>;
export type MessageParams = Record<string, string | number>;

export function fillWording(wording: Wording, language: Language, params: MessageParams = {}): string {
  return wording[language].replace(/\{(\w+)\}/g, (mark, name: string) => {
    const value = params[name];
    return typeof value === 'number' ? formatNumber(value) : (value ?? mark);
  });
}
