import { defineConfig } from 'vitest/config';

import { reactNativeWeb } from './web/reactNativeWeb.mts';

// Node would load these packages' CommonJS builds, which ask for the phone's React Native.
const moduleBuilds = ['react-native-safe-area-context', 'react-native-screens', '@react-native-community/netinfo'].map(
  (name) => ({
    find: new RegExp(`^${name}$`),
    replacement: `${name}/lib/module`,
  }),
);

/** These run the app's logic in Node against the real server. */
const SERVER_TESTS = 'src/**/*.server.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        plugins: [reactNativeWeb()],
        resolve: { alias: moduleBuilds },
        test: {
          name: 'browser',
          include: ['src/**/*.test.{ts,tsx}'],
          exclude: ['**/*.native.test.*', SERVER_TESTS],
          environment: 'jsdom',
          setupFiles: 'test/setUpVitest.ts',
          testTimeout: 60_000,
          server: { deps: { inline: [/react-native(?!-web)/, /@react-navigation/] } },
        },
      },
      {
        resolve: { extensions: ['.web.ts', '.ts', '.tsx', '.js'] },
        test: {
          name: 'server',
          include: [SERVER_TESTS],
          globalSetup: '../server/test/globalSetup.ts',
          setupFiles: ['test/setUpWithoutScreen.ts', '../server/test/beforeEachFile.ts'],
          testTimeout: 300_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
