const path = require('node:path');
const { buildSync } = require('esbuild');

const replaceFile = require('./replaceFile');

/** Bundles the document viewer with pdf.js. As a file of its own it costs the app nothing until a document is opened. */
module.exports = function bundleViewer(outfile) {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, '../src/platform/viewer/page/webViewEntry.ts')],
    outfile,
    write: false,
    bundle: true,
    minify: true,
    target: ['chrome100', 'safari15'],
    resolveExtensions: ['.native.ts', '.ts', '.mjs', '.js'],
    loader: { '.wasm': 'dataurl' },
    // pdf.js reads import.meta only under Node.
    logOverride: { 'empty-import-meta': 'silent' },
  });
  outputFiles.forEach(replaceFile);
};
