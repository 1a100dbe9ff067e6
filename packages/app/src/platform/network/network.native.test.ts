import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { $online, whenOnline } from '.';

// netinfo probes on a timer for good.
jest.useFakeTimers();

test('online means that our own server answers, whatever the system says, and no other host is asked', async () => {
  const probe = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null, { status: 502 }));
  $online.listen(() => {});
  await waitFor(() => expect($online.get()).toBe(false));

  probe.mockResolvedValue(new Response());
  await whenOnline();
  expect($online.get()).toBe(true);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect($online.get()).toBe(false);
  expect(new Set(probe.mock.calls.map(([url]) => url))).toEqual(new Set(['https://tarazu.example/health']));
});
