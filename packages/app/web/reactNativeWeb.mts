import type { Plugin, PluginOption } from 'vite';

import path from 'node:path';

import react from '@vitejs/plugin-react';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mts', '.mjs', '.js', '.json'];

const resolveForBrowser: Plugin = {
  name: 'react-native-web',
  config: (_config, { command }) => ({
    resolve: {
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: /^react-native-svg$/, replacement: path.join(import.meta.dirname, 'svgElements.ts') },
      ],
      extensions: EXTENSIONS,
    },
    define: { global: 'globalThis', __DEV__: JSON.stringify(command === 'serve') },
    // The chart's 'worklet' directives mean something only to a phone.
    build: { rolldownOptions: { checks: { moduleLevelDirective: false } } },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  }),
};

/** Everything that Vite needs to run React Native code in a browser. */
export function reactNativeWeb(): PluginOption[] {
  return [resolveForBrowser, react()];
}
