import { afterEach, expect, test, vi } from 'vitest';

import { rationed } from './rationed';

afterEach(() => vi.useRealTimers());

test('the first changes show at once, a long stream of them once a minute, and the last is not lost', () => {
  vi.useFakeTimers({ now: 0 });
  const seconds = [];
  const ask = rationed(() => seconds.push(Date.now() / 1000), 3, 60_000);
  for (let second = 0; second <= 130; second += 10) {
    ask();
    vi.advanceTimersByTime(10_000);
  }
  vi.advanceTimersByTime(600_000);
  expect(seconds).toEqual([0, 10, 20, 60, 120, 180]);
});
