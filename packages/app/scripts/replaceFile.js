const { mkdirSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/** Another build may be reading the file just now, so it is replaced in one step. */
module.exports = function replaceFile({ path: file, contents }) {
  const draft = `${file}.${process.pid}`;
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(draft, contents);
  renameSync(draft, file);
};
