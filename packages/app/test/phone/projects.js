const preset = require('@react-native/jest-preset');

// These ship JSX, Flow or ES modules, which Node cannot load as they are.
const UNCOMPILED = [
  '@noble',
  '(lucide-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@bugsnag/react-native',
  '@?nanostores',
  '@exodus',
  '@expo-google-fonts',
  'marked',
  'uuid',
  'd3-',
  'internmap',
];

/** Jest projects that run the same tests as an iPhone and as an Android phone. React Native's preset needs Jest. */
module.exports = function phoneProjects(options) {
  return ['ios', 'android'].map((platform) => ({
    displayName: platform,
    haste: { ...preset.haste, defaultPlatform: platform },
    testEnvironment: preset.testEnvironment,
    testMatch: ['**/*.native.test.{ts,tsx}'],
    resolver: require.resolve('./resolver.js'),
    moduleNameMapper: {
      '\\.ttf$': require.resolve('./font.js'),
      '\\.(png|webscript)$': require.resolve('./asset.js'),
      // Skia's Jest set-up asks for the build that would need compiling.
      '^(@shopify/react-native-skia/lib)/module/mock$': '$1/commonjs/mock',
    },
    transform: { '\\.(m?jsx?|tsx?)$': require.resolve('./transformer.js') },
    transformIgnorePatterns: [
      `node_modules/(?!${UNCOMPILED.join('|')})`,
      'react-native-worklets/plugin',
      '/lib/commonjs/',
      '/dist/cjs/',
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js', require.resolve('./setup.ts')],
    clearMocks: true,
    ...options,
  }));
};
