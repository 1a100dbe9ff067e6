const resolveForReactNative = require(require('@react-native/jest-preset').resolver);
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/** Jest takes one resolver, and two libraries bring their own. */
module.exports = (request, options) =>
  resolveForReanimated(request, {
    ...options,
    defaultResolver: (name, settings) =>
      resolveForReactNative(name, { ...settings, defaultResolver: options.defaultResolver }),
  });
