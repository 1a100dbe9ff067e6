import * as v from 'valibot';

import { BASE_LANGUAGE, languageOfTag, LANGUAGES } from '@tarazu/domain/format';
import { deviceLocale } from '#platform/settings';
import { deviceStore } from './stored';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export const $themeChoice = deviceStore('theme', { schema: v.picklist(THEME_CHOICES), initial: 'system' });

/** The device's language at first. Once a user has a profile, it follows that. */
export const $language = deviceStore('language', {
  schema: v.picklist(LANGUAGES),
  initial: languageOfTag(deviceLocale) ?? BASE_LANGUAGE,
});
