const { hash } = require('node:crypto');
const path = require('node:path');
const metro = require('metro-transform-worker');

const compiled = require('../../compiled');

/** A module that never names `Platform` compiles alike for both, so the second bundle takes it from the first. */
async function transform(config, projectRoot, file, source, options) {
  const compile = () => metro.transform(config, projectRoot, file, source, options);
  if (options.type !== 'module' || source.includes('Platform')) return compile();
  const shared = path.join(projectRoot, 'build/release/shared', hash('sha1', file + source));
  return compiled.find(shared) ?? compiled.keep(shared, await compile());
}

module.exports = { getCacheKey: metro.getCacheKey, transform };
