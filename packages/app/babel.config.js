const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the runtime's version, Babel copies its newer helpers into every file that needs one.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  // zod needs the first. The worklets plugin has to come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
