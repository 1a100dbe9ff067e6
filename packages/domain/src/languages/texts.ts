import type { Language } from '../format';
import type { Texts } from './locale';

import { createInstance } from 'i18next';

import { BASE_LANGUAGE, LANGUAGES, LOCALES } from '../format';

/** The app and the server each add the part that they load, so neither can name a text that only the other has. */
export interface LoadedParts {
  shared: true;
}
export type LoadedTexts = Texts[keyof LoadedParts];

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
type KeysOf<Tree> = Tree extends unknown
  ? {
      [Key in keyof Tree & string]: Tree[Key] extends string ? WithoutPlural<Key> : `${Key}.${KeysOf<Tree[Key]>}`;
    }[keyof Tree & string]
  : never;

export type TextKey = KeysOf<LoadedTexts>;
export type TextParams = Record<string, string | number>;
/** `{{name}}` in a text is filled from `params`, and `count` chooses between `key_one` and `key_other`. */
export type Translate = (key: TextKey, params?: TextParams) => string;

export const i18next = createInstance();
void i18next.init({
  lng: BASE_LANGUAGE,
  // A language that could not be downloaded gives way to one that was.
  fallbackLng: LANGUAGES,
  resources: {},
  // Whatever draws a text escapes it, and a user's words must not be read as a reference to another text.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** Nothing can be said in a language until this resolves. */
export async function loadTexts(language: Language, parts: (keyof LoadedParts)[]): Promise<void> {
  for (const texts of await Promise.all(parts.map((part) => LOCALES[language].texts[part]()))) {
    i18next.addResourceBundle(language, 'translation', texts, true);
    // A refusal is found by its code alone, whichever subject words it.
    for (const { refusals } of Object.values<object & { refusals?: object }>(texts)) {
      i18next.addResourceBundle(language, 'translation', { refusals }, true);
    }
  }
}

export function translator(language: Language): Translate {
  return (key, params) => i18next.t(key, { ...params, lng: language });
}
