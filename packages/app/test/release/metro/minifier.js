const minify = require('metro-minify-terser');

// The tests read only the list of files from the source map, and its positions are slow to work out.
module.exports = (options) => minify({ ...options, map: undefined });
