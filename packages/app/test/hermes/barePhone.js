// Goes before the Android release bundle, in an engine that has nothing else. It stands in for just enough of a phone
// with no network to reach the first screen. `startApp` prints which modules had run by then, and how long they took.
(() => {
  const startedAt = Date.now();
  const { print, setTimeout: nextTurn, FIRST_SCREEN } = globalThis;
  const noop = () => {};
  const never = () => new Promise(noop);
  const withFallback = (known, fallback) =>
    new Proxy(known, { get: (_, name) => (name in known ? known[name] : fallback(name)) });

  const ran = [];
  let define;
  Object.defineProperty(globalThis, '__d', {
    set(ofMetro) {
      define = ofMetro;
    },
    get: () => (factory, id, needs) => define((...scope) => (ran.push(id), factory(...scope)), id, needs),
  });

  const user = { id: 'user', name: 'Farmer', roleType: 'farmer', staffRole: 'none', language: 'en' };
  const session = {
    'sessionToken:saved': 'true',
    'device/user': JSON.stringify({ version: 1, value: { ...user, state: 'Madhya Pradesh', district: 'Dewas' } }),
  };
  const window = { width: 360, height: 640, scale: 1, fontScale: 1 };
  const insets = { top: 0, right: 0, bottom: 0, left: 0 };
  const CONSTANTS = {
    AppState: { initialAppState: FIRST_SCREEN.appState ?? 'active' },
    DeviceInfo: { Dimensions: { window, screen: window } },
    PlatformConstants: { Version: 34, reactNativeVersion: { major: 0, minor: 86, patch: 3 } },
    RNCSafeAreaContext: { initialWindowMetrics: { frame: { x: 0, y: 0, ...window }, insets } },
  };
  const METHODS = {
    Appearance: { getColorScheme: () => 'light' },
    IntentAndroid: { getInitialURL: () => Promise.resolve(null) },
    NativeMicrotasksCxx: { queueMicrotask: (task) => void Promise.resolve().then(task) },
    RNCConfigModule: { getConfig: () => ({ config: { SERVER_URL: 'https://tarazu.example' } }) },
    RNEncryptedStorage: { getItem: () => Promise.resolve('token') },
  };
  const ABSENT = ['NativePerformanceCxx', 'UIManager'];
  const asked = new Set();
  function nativeModule(name) {
    asked.add(name);
    if (ABSENT.includes(name)) return null;
    return withFallback({ getConstants: () => CONSTANTS[name] ?? {}, ...METHODS[name] }, () => never);
  }

  let hasLabel = false;
  let isShowing = false;
  const renderer = {
    createNode: (_tag, _name, _root, props) => ((hasLabel ||= props?.text === FIRST_SCREEN.label), {}),
    completeRoot() {
      if (!hasLabel || isShowing) return;
      isShowing = true;
      print(JSON.stringify({ ran, nativeModules: [...asked], milliseconds: Date.now() - startedAt }));
    },
    unstable_getCurrentEventPriority: noop,
  };
  const soon = (task, ms = 0) => void (ms <= 1 && !isShowing && nextTurn(task, 0));

  Object.assign(globalThis, {
    RN$Bridgeless: true,
    RN$registerCallableModule: noop,
    RN$handleException: (error) => (print(error.stack), true),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: withFallback({ NativeReactNativeFeatureFlagsCxx: withFallback({}, () => noop) }, nativeModule),
    nativeFabricUIManager: withFallback(renderer, () => () => ({})),
    nativeLoggingHook: noop,
    setTimeout: soon,
    requestAnimationFrame: soon,
    clearTimeout: noop,
    cancelAnimationFrame: noop,
    setInterval: noop,
    clearInterval: noop,
    getStringMMKV: (key) => (FIRST_SCREEN.isSignedIn && session[key]) || null,
    getAllKeysMMKV: () => [],
    containsKeyMMKV: () => true,
    setupMMKVInstance: noop,
    setStringMMKV: noop,
    setBoolMMKV: noop,
    Intl: {
      DateTimeFormat: () => ({ resolvedOptions: () => ({ locale: 'en-IN' }) }),
      NumberFormat: class {
        format = String;
      },
    },
    startApp: () => globalThis.RN$AppRegistry.runApplication('Tarazu', { rootTag: 1, initialProps: {}, fabric: true }),
  });
})();
