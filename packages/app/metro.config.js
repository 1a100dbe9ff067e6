const { hash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const bundleViewer = require('./scripts/bundleViewer');
const trimLibraries = require('./scripts/trimLibraries');

// Gradle, Xcode and the debug server all load this file first, so none needs a build step of its own for these.
bundleViewer(path.join(__dirname, 'build/viewer.webscript'));
const findTrimmed = trimLibraries(path.join(__dirname, 'build/libraries'));

const LIBRARY_ASSET = /^(\/assets\/\.\.\/\.\.)?\/node_modules\/(?=[^?]+\.(png|ttf)\?)/;

function resolveRequest(context, name, platform) {
  // A debug build keeps the libraries whole, since an edit can take a new name from one at any time.
  const filePath = !context.dev && findTrimmed(name, context.originModulePath);
  return filePath ? { type: 'sourceFile', filePath } : context.resolveRequest(context, name, platform);
}

/**
 * A debug build asks for late imports and assets by their paths from this folder, and an address cannot hold "..".
 * So it gets one whole bundle, as a release does, and a library's asset is named in the query.
 */
function rewriteRequestUrl(url) {
  return url.replace('lazy=true', 'lazy=false').replace(LIBRARY_ASSET, '/assets?unstable_path=../../node_modules/');
}

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // Metro's cache does not notice a change in Babel's configuration.
  cacheVersion: hash('sha1', readFileSync(require.resolve('./babel.config'))),
  watchFolders: ['../../node_modules', '../chart', '../domain'].map((folder) => path.join(__dirname, folder)),
  resolver: { assetExts: [...defaults.resolver.assetExts, 'webscript'], resolveRequest },
  server: { rewriteRequestUrl },
});
