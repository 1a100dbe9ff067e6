import { expect, test } from 'vitest';

import { createLane } from './lane';

test('work is done a piece at a time, callers take turns, and a queue that is too long is refused', async () => {
  const lane = createLane({ share: 1, maxWaiting: 5, maxWaitingEach: 4 });
  const steps = [];
  const ask = (who) =>
    lane(who, async () => {
      steps.push(who);
      await new Promise(setImmediate);
      steps.push('.');
    }).catch(({ code }) => code);

  const answers = await Promise.all([...'aaaaabc'].map(ask));
  expect(steps.join('')).toBe('a.b.a.a.a.');
  expect([answers[4], answers[6]]).toEqual(['too_many_requests', 'too_many_requests']);
  await expect(lane('c', () => Promise.reject(new Error('Failed')))).rejects.toThrow('Failed');
  expect(await ask('c')).toBeUndefined();
});
