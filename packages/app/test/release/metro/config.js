// The app's own configuration, with two savings of time that change no byte of a bundle.
const { mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(require('../../../metro.config'), {
  transformerPath: require.resolve('./transformer'),
  transformer: { minifierPath: require.resolve('./minifier') },
});
