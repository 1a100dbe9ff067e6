import { LANGUAGES, LOCALES } from '@tarazu/domain/format';
import { i18next, languageName, loadNames, loadTexts, translator } from '@tarazu/domain/languages';

import '../platform/pluralRules/polyfill';

import type { Language } from '@tarazu/domain/format';
import type { Translate } from '@tarazu/domain/languages';

import { noop } from 'es-toolkit';

import { $language } from '#state';

declare module '@tarazu/domain/languages' {
  interface LoadedParts {
    opening: true;
    screens: true;
  }
}

/** Each in its own script, for someone who cannot read the one showing. */
export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: languageName(value) }));

type Extent = 'opening' | 'screens';

/** How much of a language the screens have asked for so far, and how much they have. */
let wanted: Extent = 'opening';
let inUse: Extent = 'opening';
let hasLeftBlanks = false;

async function load(language: Language, extent: Extent): Promise<void> {
  const needsNames = !LOCALES[language].nameField;
  await Promise.all([loadTexts(language, ['shared', extent]), needsNames && loadNames('commodities', [language])]);
}

/** For text that leaves the app in a language of the user's choosing, such as a shared statement. */
export async function translatorFor(language: Language): Promise<Translate> {
  await load(language, 'screens');
  return translator(language);
}

/** Resolves once the opening screens can speak `$language`. Nothing can be translated before that. */
export async function loadOpeningTexts(): Promise<void> {
  const [language, extent] = [$language.get(), wanted];
  await load(language, extent);
  if (language !== $language.get() || extent !== wanted) return loadOpeningTexts();
  inUse = extent;
  // A change of language draws every screen again.
  if (language !== i18next.language || hasLeftBlanks) await i18next.changeLanguage(language);
  if (extent === 'screens') hasLeftBlanks = false;
}

/** Resolves once all the texts of `$language` are in use. */
export function loadLanguage(): Promise<void> {
  wanted = 'screens';
  return loadOpeningTexts();
}

/** As `loadLanguage`, but the language in use will do, if a newly chosen one is not to be had. */
export async function loadAllTexts(): Promise<void> {
  if (inUse !== 'screens') await loadLanguage();
}

// If the other language cannot be downloaded just now, the screens stay in the one they have.
$language.listen(() => void loadOpeningTexts().catch(noop));

/** A text that has not arrived, such as the title of a screen that is loading, is blank until it has. */
export function blankUntilLoaded(t: Translate): Translate {
  return (key, params) => {
    const text = t(key, params);
    if (text !== key || inUse === 'screens') return text;
    if (!hasLeftBlanks) loadLanguage().catch(noop);
    hasLeftBlanks = true;
    return '';
  };
}

/** For code outside components. A component uses `useT`, so that it redraws when the language changes. */
export const translate = blankUntilLoaded((key, params) => i18next.t(key, params ?? {}));
