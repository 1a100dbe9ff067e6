import { defineConfig } from 'vitest/config';

import { reactNativeWeb } from './web/reactNativeWeb.mts';

// Node would load these packages' CommonJS builds, which ask for the phone's React Native.
const moduleBuilds = [
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  '@react-native-community/netinfo',
].map((name) => ({
  find: new RegExp(`^${name}$`),
  replacement: `${name}/lib/module`,
}));

export default defineConfig({
  plugins: [reactNativeWeb()],
  resolve: { alias: moduleBuilds },
  test: {
    include: ['src/**/*.test.{ts,tsx}'],
    exclude: ['**/*.native.test.*'],
    environment: 'jsdom',
    setupFiles: 'test/setUpVitest.ts',
    testTimeout: 60_000,
    server: { deps: { inline: [/react-native(?!-web)/, /@react-navigation/] } },
  },
});
