import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { moveApp, pauseTimers } from '#test/phone/system';
import { openSocket } from './socket';

const connect = jest.fn();
const answer = (name: string) => DeviceEventEmitter.emit(name, { id: connect.mock.lastCall[3], message: '' });
const setLink = (isConnected: boolean) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);
// iOS suspends the whole app instead.
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

jest.useFakeTimers();
NativeModules.WebSocketModule = { connect, close() {}, addListener() {}, removeListeners() {} };
Object.assign(NativeModules.BlobModule, { addWebSocketHandler() {}, removeWebSocketHandler() {} });
globalThis.WebSocket = jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default;

testOnAndroid(
  'after Home the socket comes back from a drop, and with the link, but does not try for ever',
  async () => {
    const probe = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
    const close = openSocket('token', () => {});
    await pass(1);
    answer('websocketOpen');
    await pass(20);
    moveApp('background');
    const resumeTimers = pauseTimers();

    for (const attempts of [2, 3]) {
      answer('websocketFailed');
      await pass(6);
      expect(connect).toHaveBeenCalledTimes(attempts);
      answer('websocketOpen');
      await pass(600);
    }

    probe.mockRejectedValue(new Error('No signal'));
    setLink(false);
    answer('websocketFailed');
    await pass(60);
    connect.mockClear();
    await pass(3600);
    expect(connect).not.toHaveBeenCalled();

    probe.mockResolvedValue(new Response());
    setLink(true);
    await pass(6);
    expect(connect).toHaveBeenCalled();
    resumeTimers();
    close();
  },
);
