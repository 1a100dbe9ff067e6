const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const importedNames = require('./importedNames');
const replaceFile = require('./replaceFile');

const LIBRARIES = ['es-toolkit', 'zod', 'zod/mini'];
const SOURCES = ['app', 'chart', 'domain'].map((name) => path.join(__dirname, '../..', name, 'src'));

function namesTakenBy(file) {
  const source = readFileSync(file, 'utf8');
  return LIBRARIES.some((library) => source.includes(library)) ? importedNames(file, source, LIBRARIES) : [];
}

/**
 * Metro keeps unused exports, so esbuild first cuts these libraries down to the names that our sources take.
 * Returns where an import finds its trimmed library. A file that was not read gets none, and so misses no name.
 */
module.exports = function trimLibraries(outdir) {
  const files = SOURCES.flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => /(?<!\.test|\.web)\.tsx?$/.test(file))
      .map((file) => path.join(folder, file)),
  );
  const taken = files.flatMap(namesTakenBy);

  const entryPoints = LIBRARIES.map((library) => {
    const names = new Set(taken.filter((use) => use.library === library).map((use) => use.name));
    const entry = path.join(outdir, 'entries', `${library}.js`);
    replaceFile({ path: entry, contents: `export { ${[...names].sort().join(', ')} } from '${library}';\n` });
    return { in: entry, out: library };
  });
  // Splitting leaves zod and zod/mini with one core between them.
  const options = { bundle: true, splitting: true, format: 'esm', minify: true };
  buildSync({ ...options, entryPoints, outdir, write: false }).outputFiles.forEach(replaceFile);

  return (name, importer) =>
    LIBRARIES.includes(name) && files.includes(importer) ? path.join(outdir, `${name}.js`) : undefined;
};
