import { randomBytes } from 'node:crypto';

import { runHeadlessTask } from './system';

// Only the Kotlin, Java and Objective-C halves are stood in for. Each library's own JavaScript runs, checks included.

const resolving = (value?: unknown) => jest.fn(async () => value);
const emitter = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

export const buildSettings: Record<string, string> = { SERVER_URL: 'https://tarazu.example' };
export const keychain = new Map<string, string>();

export const native = {
  RNCConfigModule: { getConfig: () => ({ config: buildSettings }) },
  MMKVStorage: { install: () => true },
  RNEncryptedStorage: {
    getItem: jest.fn(async (key: string) => keychain.get(key)),
    setItem: async (key: string, value: string) => void keychain.set(key, value),
    async removeItem(key: string) {
      if (!keychain.delete(key)) throw new Error('An error occured while removing value');
    },
  },
  RNGetRandomValues: { getRandomBase64: jest.fn((length: number) => randomBytes(length).toString('base64')) },
  RNCNetInfo: {
    ...emitter(),
    configure: jest.fn(),
    getCurrentState: resolving({ type: 'cellular', isConnected: true, isInternetReachable: true, details: {} }),
  },
  Passkey: { create: resolving(), get: resolving() },
  BugsnagReactNative: {
    ...emitter(),
    configure: jest.fn(() => ({
      apiKey: buildSettings.BUGSNAG_API_KEY,
      autoTrackSessions: false,
      enabledErrorTypes: { unhandledRejections: false },
    })),
    leaveBreadcrumb: jest.fn(),
    getPayloadInfoAsync: resolving({ breadcrumbs: [] }),
    dispatchAsync: resolving(),
  },
  BugsnagReactNativeEmitter: emitter(),
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  RNDocumentPicker: { pick: resolving() },
  RNFSManager: {
    ...emitter(),
    RNFSCachesDirectoryPath: '/cache',
    RNFSDocumentDirectoryPath: '/documents',
    copyFile: resolving(),
    exists: resolving(false),
    mkdir: resolving(),
    unlink: resolving(),
    writeFile: resolving(),
    readFile: resolving(''),
    readFileRes: resolving(''),
    downloadFile: resolving({ statusCode: 200 }),
  },
  RNShare: { getConstants: () => ({}), isBase64File: resolving(false), open: resolving({ success: true }) },
  NotifeeApiModule: {
    ...emitter(),
    ANDROID_API_LEVEL: 34,
    getNotificationSettings: resolving({ authorizationStatus: 1 }),
    requestPermission: resolving({ authorizationStatus: 1 }),
    getInitialNotification: resolving(null),
    createChannel: resolving(),
    displayNotification: resolving(),
    cancelDisplayedNotifications: resolving(),
    openNotificationSettings: resolving(),
  },
  RNBackgroundFetch: { ...emitter(), configure: resolving(2), finish: jest.fn() },
  RNBootSplash: { getConstants: () => ({}), hide: resolving(true) },
  RNCWebViewModule: {},
  RNSModule: {},
};

export const onlyOnAndroid = {
  TarazuHeadless: { start: (name: string, taskId: string) => void runHeadlessTask(name, { taskId }) },
  TarazuPhotos: { shrink: resolving({ uri: 'file:///cache/shrunk.jpeg', size: 300, format: 'jpeg' }) },
};
