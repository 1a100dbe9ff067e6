import { DeviceEventEmitter, NativeModules } from 'react-native';
import NodeSocket from 'ws';

/** Gives the app React Native's own WebSocket class, with Node doing the work of its native half. */
export function installPhoneSocket(): void {
  const sockets = new Map<number, NodeSocket>();
  Object.assign(NativeModules.BlobModule, { addWebSocketHandler() {}, removeWebSocketHandler() {} });
  NativeModules.WebSocketModule = {
    addListener() {},
    removeListeners() {},
    connect(url: string, protocols: string[], _options: object, id: number) {
      const emit = (name: string, details: object) =>
        sockets.has(id) && DeviceEventEmitter.emit(name, { id, ...details });
      const socket = new NodeSocket(url, protocols)
        .on('open', () => emit('websocketOpen', { protocol: protocols[0] }))
        .on('message', (data) => emit('websocketMessage', { type: 'text', data: String(data) }))
        .on('close', (code) => emit('websocketClosed', { code, reason: '' }))
        .on('error', ({ message }) => emit('websocketFailed', { message }));
      sockets.set(id, socket);
    },
    send: (text: string, id: number) => sockets.get(id)?.send(text),
    close(_code: number, _reason: string, id: number) {
      sockets.get(id)?.close();
      sockets.delete(id);
    },
  };
  globalThis.WebSocket = jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default;
}
