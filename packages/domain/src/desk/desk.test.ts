import { describe, expect, test } from 'vitest';

import {
  AS_FILE,
  contradictedPrice,
  effectsOf,
  followsHabit,
  habitOf,
  isClosedOn,
  likelyUnits,
  reopensOn,
  replay,
  weekdayOf,
} from '.';

const quote = (grade, modalPrice, arrivalsTonnes = null) => ({
  grade,
  minPrice: modalPrice,
  modalPrice,
  maxPrice: modalPrice,
  arrivalsTonnes,
});
const said = (batchId, quotes, manner = {}) => ({ ...AS_FILE, batchId, quotes, hides: 0, origin: null, ...manner });
const modalsAfter = (...revisions) => replay(revisions).quotes.map(({ modalPrice }) => modalPrice);

describe('a point', () => {
  const file = said(1, [quote('FAQ', 500, 2), quote('Non-FAQ', 400, 3)]);
  const typed = said(2, [quote('', 480)], { isTyped: true });

  test.each([
    ['a grade that it has replaces only itself', said(2, [quote('non-faq', 450)]), [500, 450]],
    ['a new grade replaces them all', said(2, [quote('Local', 450)]), [450]],
    ['a new grade can be added', said(2, [quote('Local', 450)], { addsGrades: true }), [500, 450, 400]],
    [
      'quotes with no grade replace them all, and combine',
      said(2, [quote('', 450), quote('', 460), quote('', 450)]),
      [450, 460],
    ],
    ['a blank grade stands beside those of its own file', said(1, [quote('', 480)]), [480, 500, 400]],
  ])('%s', (_, revision, modals) => {
    expect(modalsAfter(file, revision)).toEqual(modals);
  });

  test('keeps its arrivals through a correction, and a typed price against files', () => {
    expect(replay([file, typed, { ...file, batchId: 3 }])).toMatchObject({ batchId: 2, quotes: [quote('', 480, 5)] });
    expect(modalsAfter(file, typed, { ...file, batchId: 3, replacesTyped: true })).toEqual([500, 400]);
  });

  test.each([
    [[quote('faq', 500)], ['same']],
    [[quote('FAQ', 501)], ['replaces']],
    [[quote('', 500)], ['replaces']],
    [[quote('Local', 500)], ['regrades']],
    [
      [...file.quotes, quote('Local', 500)],
      ['same', 'same', 'new'],
    ],
  ])('previews %j as %j', (quotes, effects) => {
    expect(effectsOf(quotes, replay([file]))).toEqual(effects);
  });
});

test.each([
  [99, { market: 2000 }, 2000],
  [100, { market: 2000 }, null],
  [40_000, { market: 2000 }, null],
  [40_001, { market: 2000 }, 2000],
  [10_000, { recent: 2000 }, 2000],
  [9999, { recent: 2000 }, null],
  [400, { recent: 2000 }, 2000],
  [10_000, { recent: 2000, dayMedian: 5000 }, null],
  [10_000, { recent: 2000, dayMedian: 4999 }, 2000],
  [1, {}, null],
])('a modal of %i, given %o, is too far from %s', (modal, known, usual) => {
  expect(contradictedPrice(modal, { dayMedian: null, market: null, recent: null, ...known })).toBe(usual);
});

test('a unit explains a price only if it brings it nearer, and applies only to figures like it', () => {
  expect([25, 25_000].map((modal) => likelyUnits(modal, 2400))).toEqual([['kg', 'piece'], ['tonne']]);
  expect([8, 120, 900, 2500].map((modal) => followsHabit(modal, habitOf('kg', 25, 2400)))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('a mandi reopens after its holiday and the closing day that follows it', () => {
  const calendar = { weekdays: ['sunday'], holidays: [{ from: '2026-11-05', to: '2026-11-07' }] };
  expect(['1969-12-27', '2026-11-08'].map(weekdayOf)).toEqual(['saturday', 'sunday']);
  expect(['2026-11-04', '2026-11-05'].map((day) => isClosedOn(calendar, day))).toEqual([false, true]);
  expect(reopensOn(calendar, '2026-11-05')).toBe('2026-11-09');
});
