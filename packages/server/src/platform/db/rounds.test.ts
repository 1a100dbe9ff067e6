import { expect, test, vi } from 'vitest';

import { inRounds } from './rounds';

test('those who ask during a read share the next one, even if the first fails', async () => {
  const reads = [];
  const ask = inRounds((keys) => new Promise((resolve, reject) => reads.push({ keys, resolve, reject })));
  const early = [ask('a'), ask('b')];
  await vi.waitUntil(() => reads.length);
  const late = [ask('c'), ask('d')];

  reads[0].reject(new Error('lost'));
  for (const answer of early) await expect(answer).rejects.toThrow('lost');
  await vi.waitUntil(() => reads[1]);
  reads[1].resolve('fresh');
  expect(await Promise.all(late)).toEqual(['fresh', 'fresh']);
  expect(reads.map(({ keys }) => keys.join(''))).toEqual(['ab', 'cd']);
});
