import { LANGUAGES, LOCALES } from '@tarazu/domain/format';
import { i18next, languageName, loadNames, loadTexts, translator } from '@tarazu/domain/languages';

import '../platform/pluralRules/polyfill';

import type { Language } from '@tarazu/domain/format';
import type { Translate } from '@tarazu/domain/languages';

import { $language } from '#state';

declare module '@tarazu/domain/languages' {
  interface LoadedParts {
    screens: true;
  }
}

/** Each in its own script, for someone who cannot read the one showing. */
export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: languageName(value) }));

/** For text that leaves the app in a language of the user's choosing, such as a shared statement. */
export async function translatorFor(language: Language): Promise<Translate> {
  const needsNames = !LOCALES[language].nameField;
  await Promise.all([loadTexts(language, ['shared', 'screens']), needsNames && loadNames('commodities', [language])]);
  return translator(language);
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
