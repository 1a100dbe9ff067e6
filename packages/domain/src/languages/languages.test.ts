import { flattenObject, omit } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { BASE_LANGUAGE, LANGUAGES, LOCALES } from '../format';
import { Refusal } from '../messages';

async function textsOf(language) {
  const parts = await Promise.all(Object.values(omit(LOCALES[language].texts, ['opening'])).map((load) => load()));
  return parts.flatMap((part) => Object.entries(flattenObject({ ...part })));
}

const english = await textsOf(BASE_LANGUAGE);

test('no key or refusal code is used twice', () => {
  const keys = english.map(([key]) => key.replace(/^\w+\.(?=refusals\.)/, ''));
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

describe.each(LANGUAGES.filter((language) => language !== BASE_LANGUAGE))('in %s', async (language) => {
  const texts = new Map(await textsOf(language));

  test('each text takes the same values as its English one', () => {
    // A singular may spell its number out.
    const valuesOf = (key, text) =>
      [...new Set(text.match(key.endsWith('_one') ? /{{(?!count)\w+}}/g : /{{\w+}}/g))].sort().join();
    expect(english.filter(([key, text]) => valuesOf(key, text) !== valuesOf(key, texts.get(key)))).toEqual([]);
  });

  test('no text is left in English', () => {
    const isEnglish = (text) =>
      /[a-z]{3}/.test(text.replace(/{{\w+}}/g, '')) && !/(?!\p{Script=Latin})\p{L}/u.test(text);
    expect([...texts].filter(([, text]) => isEnglish(text))).toEqual([]);
  });
});

test('a refusal speaks the language it is asked in', () => {
  const refusal = new Refusal('invalid', 'number_too_large', { params: { limit: 125000 } });
  expect(refusal.message).toBe('Must be at most 1,25,000');
  expect(refusal.messageIn('hi')).toBe('1,25,000 से ज़्यादा नहीं हो सकता');
});
