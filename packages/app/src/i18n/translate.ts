import '../platform/pluralRules/polyfill';

import type { Language } from '@tarazu/domain/format';
import type { Texts } from './en';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { $language } from '#state';

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
type KeysOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? WithoutPlural<Key> : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = KeysOf<Texts>;
/** `{{name}}` in a text is filled from `params`, and `count` chooses between `key_one` and `key_other`. */
export type Translate = (key: TextKey, params?: Record<string, string | number>) => string;

// A browser downloads only the language in use.
const LOADERS: Record<Language, () => Promise<{ texts: Texts }>> = {
  en: () => import('./en'),
  hi: () => import('./hi'),
};

const i18next = createInstance();
void i18next.use(initReactI18next).init({
  lng: $language.get(),
  fallbackLng: false,
  resources: {},
  // React escapes what it draws, and a user's words must not be read as a reference to another text.
  interpolation: { escapeValue: false, skipOnVariables: true },
  react: { useSuspense: false },
});

/** For text that leaves the app in a language of the user's choosing, such as a shared statement. */
export async function translatorFor(language: Language): Promise<Translate> {
  i18next.addResourceBundle(language, 'translation', (await LOADERS[language]()).texts);
  return i18next.getFixedT(language) as Translate;
}

/** Resolves once the texts of `$language` are in use. Nothing can be translated before the first call has. */
export async function loadLanguage(): Promise<void> {
  const language = $language.get();
  await translatorFor(language);
  if (language !== $language.get()) return loadLanguage();
  await i18next.changeLanguage(language);
}

// If the other language cannot be downloaded just now, the screens stay in the one they have.
$language.listen(() => void loadLanguage().catch(() => undefined));

/** For code outside components. A component uses `useT`, so that it redraws when the language changes. */
export const translate: Translate = (key, params) => i18next.t(key, params ?? {});
