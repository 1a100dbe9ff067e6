import type { Language } from '@tarazu/domain/format';

import { deviceStore } from './stored';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const $themeChoice = deviceStore<ThemeChoice>('theme', { version: 1, initial: 'system' });

/** The device's language at first. Once a user has a profile, it follows that. */
export const $language = deviceStore<Language>('language', {
  version: 1,
  initial: Intl.DateTimeFormat().resolvedOptions().locale.startsWith('hi') ? 'hi' : 'en',
});
