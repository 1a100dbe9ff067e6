import { afterEach, expect, test, vi } from 'vitest';

import { $language } from '#state';
import { createFormat, loadLanguage, translate } from '.';

async function formatIn(language: 'en' | 'hi') {
  $language.set(language);
  await loadLanguage();
  return createFormat(translate, language);
}

afterEach(() => vi.useRealTimers());

test("a user's words are not read as a reference to another text", async () => {
  await formatIn('en');
  expect(translate('common.clearNamed', { name: '$t(app.name) <b>' })).toBe('Clear $t(app.name) <b>');
});

test("days and times are India's", async () => {
  vi.setSystemTime('2026-03-31T23:00:00Z');
  const format = await formatIn('en');
  expect(['2026-04-01', '2026-03-31', '2026-03-30', '2025-12-31'].map(format.recentDay)).toEqual([
    'Today',
    'Yesterday',
    '30 Mar',
    '31 Dec 2025',
  ]);
  expect(format.moment('2026-03-31T18:35:00Z')).toBe('12:05 am today');
  expect((await formatIn('hi')).moment('2026-03-31T11:00:00Z')).toBe('31 मार्च, शाम 4:30');
});

test('ages are worded by their size', async () => {
  vi.setSystemTime('2026-04-10T06:30:00Z');
  const { ago } = await formatIn('en');
  const minutes = [-2, 5, 60, 180, 1500, 3 * 1440, 8 * 1440];
  expect(minutes.map((age) => ago(Date.now() - age * 60_000))).toEqual([
    'Just now',
    '5 min ago',
    '1 hour ago',
    '3 hours ago',
    'Yesterday',
    '3 days ago',
    '2 Apr',
  ]);
});
