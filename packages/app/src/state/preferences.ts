import * as z from 'zod/mini';

import { BASE_LANGUAGE, languageOfTag, LANGUAGES } from '@tarazu/domain/format';
import { deviceStore } from './stored';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export const $themeChoice = deviceStore('theme', { schema: z.enum(THEME_CHOICES), initial: 'system' });

/** The device's language at first. Once a user has a profile, it follows that. */
export const $language = deviceStore('language', {
  schema: z.enum(LANGUAGES),
  initial: languageOfTag(Intl.DateTimeFormat().resolvedOptions().locale) ?? BASE_LANGUAGE,
});
