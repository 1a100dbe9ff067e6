module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the first. The worklets plugin has to come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
