import type { Plugin, PluginOption } from 'vite';

import react from '@vitejs/plugin-react';
import { transformWithOxc } from 'vite';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mts', '.mjs', '.js', '.json'];

const resolveForBrowser: Plugin = {
  name: 'react-native-web',
  config: (_config, { command }) => ({
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    define: { global: 'globalThis', __DEV__: JSON.stringify(command === 'serve') },
    // The chart's 'worklet' directives mean something only to a phone.
    build: { rolldownOptions: { checks: { moduleLevelDirective: false } } },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: { '.js': 'jsx' } } },
  }),
};

const jsxInJsFiles: Plugin = {
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform: {
    filter: { id: /node_modules\/react-native-toast-message\/.*\.js$/ },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

/** Everything that Vite needs to run React Native code in a browser. */
export function reactNativeWeb(): PluginOption[] {
  return [resolveForBrowser, jsxInJsFiles, react()];
}
