const path = require('node:path');
const { createTransformer } = require('babel-jest');

const compiled = require('../compiled');

const babel = createTransformer({
  configFile: require.resolve('../../babel.config.js'),
  plugins: ['@babel/plugin-transform-dynamic-import'],
});

const APP = path.join(__dirname, '../..');

function getCacheKey(source, file, options) {
  return babel.getCacheKey(source, file, { ...options, config: { cwd: APP, rootDir: APP }, configString: '' });
}

/** Jest would compile a file anew for each platform and each suite, though the result is the same. */
function compileOnce(source, file, options) {
  const saved = path.join(options.config.cacheDirectory, 'tarazu', getCacheKey(source, file, options));
  return compiled.find(saved) ?? compiled.keep(saved, babel.process(source, file, options));
}

module.exports = { getCacheKey, process: compileOnce };
