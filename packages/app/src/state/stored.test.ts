import { afterEach, expect, test } from 'vitest';
import * as z from 'zod';

import { deviceStore, endSession, startSession, userStore } from '.';

const lot = z.object({ name: z.string(), bags: z.number(), note: z.optional(z.string()) });
const yard = {
  schema: z.object({ side: z.enum(['sell', 'buy']), mandi: z.optional(z.string()), lots: z.array(lot) }),
  initial: { side: 'sell', lots: [] },
};
const wheat = { name: 'Wheat', bags: 40 };
const whole = { side: 'buy', mandi: 'Indore', lots: [wheat] };

const keep = (version, value, key = 'device/yard') => localStorage.setItem(key, JSON.stringify({ version, value }));
const kept = (key = 'device/yard') => JSON.parse(localStorage.getItem(key));

afterEach(() => localStorage.clear());

test.each([
  ['nothing', {}, whole],
  ['a field with an initial value', { side: 'hold' }, { ...whole, side: 'sell' }],
  ['a field that is new', { lots: undefined }, { ...whole, lots: [] }],
  ['an optional field', { mandi: 7 }, { side: 'buy', lots: [wheat] }],
  ['a part of an item', { lots: [{ ...wheat, note: {} }] }, whole],
  ['items', { lots: [null, { name: 'Chana' }, wheat, { ...wheat, bags: 'many' }] }, whole],
  ['a whole list', { lots: { 0: wheat } }, { ...whole, lots: [] }],
])('a fault in %s loses nothing else', (_place, fault, expected) => {
  keep(1, { ...whole, ...fault });
  expect(deviceStore('yard', yard).get()).toStrictEqual(expected);
});

test.each(['', '{"version":1,"val', 'null', '[]', '{"version":1}', '{"version":1,"value":7}'])(
  'the unreadable text %j gives way to the next value',
  (text) => {
    localStorage.setItem('device/yard', text);
    const $yard = deviceStore('yard', yard);
    expect($yard.get()).toEqual(yard.initial);
    $yard.set(whole);
    expect(kept()).toEqual({ version: 1, value: whole });
  },
);

test.each([
  [1, { isBuyer: true, lot: { ...wheat, note: 7 } }],
  [2, { side: 'buy', lot: wheat }],
  [3, { side: 'buy', lots: [wheat] }],
])('a value of version %i passes through the upgrades since', (version, value) => {
  const upgrade = (shape, toNext) => z.pipe(z.object(shape), z.transform(toNext));
  const upgrades = [
    upgrade({ isBuyer: z.boolean(), lot }, (old) => ({ side: old.isBuyer ? 'buy' : 'sell', lot: old.lot })),
    upgrade({ side: z.string(), lot }, (old) => ({ side: old.side, lots: [old.lot] })),
  ];
  keep(version, value);
  const $yard = deviceStore('yard', { ...yard, upgrades });
  expect($yard.get()).toEqual({ side: 'buy', lots: [wheat] });
  $yard.set(whole);
  expect(kept()).toEqual({ version: 3, value: whole });
});

test("a later release's value is neither read nor overwritten", () => {
  keep(2, whole);
  const $yard = deviceStore('yard', yard);
  expect($yard.get()).toEqual(yard.initial);
  $yard.set({ side: 'buy', lots: [] });
  expect(kept()).toEqual({ version: 2, value: whole });
});

test("signing in and out of a session leaves a user's value as it was written", async () => {
  const key = 'preferences/first/yard';
  keep(1, { ...whole, addedLater: true }, key);
  const $yard = userStore('yard', yard);
  await startSession({ token: 'token', user: { id: 'first', roleType: null } });
  expect($yard.get()).toEqual(whole);
  await endSession();
  expect($yard.get()).toEqual(yard.initial);
  expect(kept(key).value).toEqual({ ...whole, addedLater: true });
});
