const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const importedNames = require('./importedNames');
const replaceFile = require('./replaceFile');

const LIBRARIES = ['es-toolkit', 'valibot', 'zod'];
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
  const trimmed = (library) => path.join(outdir, `${library}.js`);

  for (const library of LIBRARIES) {
    const names = new Set(taken.filter((use) => use.library === library).map((use) => use.name));
    const { outputFiles } = buildSync({
      stdin: { contents: `export { ${[...names].sort().join(', ')} } from '${library}';`, resolveDir: __dirname },
      outfile: trimmed(library),
      write: false,
      bundle: true,
      format: 'esm',
    });
    outputFiles.forEach(replaceFile);
  }

  return (name, importer) => (LIBRARIES.includes(name) && files.includes(importer) ? trimmed(name) : undefined);
};
