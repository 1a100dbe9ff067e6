const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/** Compiled files that one process leaves for another. */
module.exports = {
  find: (file) => (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined),

  keep(file, result) {
    // Another process may be looking just now, so the file appears in one step.
    const draft = `${file}.${process.pid}`;
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(draft, JSON.stringify(result));
    renameSync(draft, file);
    return result;
  },
};
