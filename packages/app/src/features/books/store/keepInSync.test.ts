import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { keepInSync } from './keepInSync';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a failing sync is tried at least once a minute, and left alone once it succeeds', async () => {
  const sync = vi.fn().mockRejectedValue(new Error('no signal'));
  await keepInSync(sync).soon();
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect(sync.mock.calls.length).toBeGreaterThan(60);
  expect(sync.mock.calls.length).toBeLessThan(130);

  sync.mockClear().mockResolvedValue();
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect(sync).toHaveBeenCalledOnce();
});

test('requests made during a sync cause one more, and none follow a stop', async () => {
  const sync = vi.fn().mockRejectedValue(new Error('no signal'));
  const syncing = keepInSync(sync);
  await Promise.all([syncing.soon(), syncing.soon(), syncing.soon()]);
  syncing.stop();
  await syncing.soon();
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect(sync).toHaveBeenCalledTimes(2);
});
