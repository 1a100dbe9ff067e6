const { renameSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

/** Bundles the document viewer with pdf.js. As a file of its own it costs the app nothing until a document is opened. */
module.exports = function bundleViewer(outfile) {
  // Another build may be reading the file just now, so it is replaced in one step.
  const draft = `${outfile}.${process.pid}`;
  buildSync({
    entryPoints: [path.join(__dirname, '../src/platform/viewer/page/webViewEntry.ts')],
    outfile: draft,
    bundle: true,
    minify: true,
    target: ['chrome100', 'safari15'],
    resolveExtensions: ['.native.ts', '.ts', '.mjs', '.js'],
    loader: { '.wasm': 'dataurl' },
    // pdf.js reads import.meta only under Node.
    logOverride: { 'empty-import-meta': 'silent' },
  });
  renameSync(draft, outfile);
};
