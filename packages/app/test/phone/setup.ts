import '@shopify/flash-list/jestSetup';

import { AppRegistry, AppState, DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';
import { mock as keepMmkvInMemory } from 'react-native-mmkv-storage/jest/dist/jest/memoryStore';
import { URL, URLSearchParams } from 'react-native/Libraries/Blob/URL';
import setUpDOM from 'react-native/src/private/setup/setUpDOM';

import { native, onlyOnAndroid } from './nativeModules';
import { disk, headlessTasks } from './system';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Object.assign(NativeModules, native, Platform.OS === 'android' && onlyOnAndroid);

keepMmkvInMemory();
// Both native halves answer true whether or not MMKV took the value (rnmmkv-adapter.cpp, MMKVStorage.mm).
const { setStringMMKV } = globalThis;
globalThis.setStringMMKV = (...write) => disk.isFull || setStringMMKV(...write);

AppState.currentState = 'active';
jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'ios' ? '17.0' : 34);

Linking.addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener);
AppRegistry.registerHeadlessTask = (name, provide) => void headlessTasks.set(name, provide);

// Node has more than Hermes and React Native do. What a phone would trip over has to fail here too.
const ONLY_IN_NODE: [object, string[]][] = [
  [globalThis, ['BroadcastChannel', 'crypto', 'MessageChannel', 'MessageEvent', 'structuredClone', 'TextDecoder']],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Array.prototype, ['toSorted']],
];
for (const [owner, names] of ONLY_IN_NODE) for (const name of names) Reflect.deleteProperty(owner, name);

setUpDOM();
// Without the hook, libraries take this for a remote debugger and leave their native halves out.
Object.assign(globalThis, { URL, URLSearchParams, nativeCallSyncHook: jest.fn() });
