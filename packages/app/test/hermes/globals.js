// What React Native and react-native-get-random-values add to the bare engine.
globalThis.queueMicrotask ??= globalThis.HermesInternal.enqueueJob;
globalThis.crypto ??= {
  getRandomValues: (bytes) =>
    Object.assign(
      bytes,
      bytes.map(() => 256 * Math.random()),
    ),
};
