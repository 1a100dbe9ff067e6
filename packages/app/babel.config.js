const { version: runtimeVersion } = require('@babel/runtime/package.json');

/** hermesc refuses `import.meta`. pdfkit reads it only for PDF/A, which we do not make. */
const emptyImportMeta = ({ types }) => ({
  visitor: {
    MetaProperty(path) {
      if (path.node.meta.name === 'import') path.replaceWith(types.objectExpression([]));
    },
  },
});

module.exports = {
  // Without the runtime's version, Babel copies its newer helpers into every file that needs one.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  // zod needs the first. The worklets plugin has to come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  overrides: [{ test: (file) => file?.includes('pdfkit'), plugins: [emptyImportMeta] }],
};
