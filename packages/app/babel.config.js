const { version: runtimeVersion } = require('@babel/runtime/package.json');

/** hermesc refuses `import.meta`. pdfkit reads it only for PDF/A, which we do not make. */
const emptyImportMeta = ({ types }) => ({
  visitor: {
    MetaProperty(path) {
      if (path.node.meta.name === 'import') path.replaceWith(types.objectExpression([]));
    },
  },
});

// Without the runtime's version, Babel copies its newer helpers into every file that needs one.
const preset = (options) => ['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion, ...options }];

/** Metro puts off a named import until its first use, but not a default one. These files have costly default imports. */
const LOAD_LATE = /ui[\\/]icons\.ts$|crashReports\.native\.ts$|node_modules[\\/]react-native-svg[\\/]/;

module.exports = {
  presets: [preset()],
  // zod needs the first. The worklets plugin has to come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  overrides: [
    { test: (file) => file?.includes('pdfkit'), plugins: [emptyImportMeta] },
    { test: (file = '') => LOAD_LATE.test(file), presets: [preset({ lazyImportExportTransform: () => true })] },
  ],
};
