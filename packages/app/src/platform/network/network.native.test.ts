import { DeviceEventEmitter } from 'react-native';

import { $online, noteAnswer, recheckConnection, whenOnline } from '.';

jest.useFakeTimers();

const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);
const systemSays = (state: object) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

test('online means that our own server answers, whatever the system says, and no other host is asked', async () => {
  const probe = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null, { status: 502 }));
  const changes: boolean[] = [];
  $online.listen((isOnline) => changes.push(isOnline));
  noteAnswer();
  await pass(59);
  expect(probe).not.toHaveBeenCalled();
  await pass(2);
  systemSays({ type: 'wifi', isConnected: true, isInternetReachable: true });
  recheckConnection();
  await pass(20);
  expect(changes).toEqual([false]);

  probe.mockResolvedValue(new Response());
  await whenOnline();
  systemSays({ type: 'wifi', isConnected: true, isInternetReachable: false });
  await pass(1);
  expect(changes).toEqual([false, true]);

  systemSays({ type: 'none', isConnected: false });
  expect($online.get()).toBe(false);
  expect(new Set(probe.mock.calls.map(([url]) => url))).toEqual(new Set(['https://tarazu.example/health']));
});
