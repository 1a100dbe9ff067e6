const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const bundleViewer = require('./scripts/bundleViewer');

// Gradle, Xcode and the debug server all load this file first, so none needs a build step of its own for the viewer.
bundleViewer(path.join(__dirname, 'build/viewer.webscript'));

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  watchFolders: ['../../node_modules', '../chart', '../domain'].map((folder) => path.join(__dirname, folder)),
  resolver: { assetExts: [...defaults.resolver.assetExts, 'webscript'] },
});
