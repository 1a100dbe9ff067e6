import type { Plugin, PluginOption } from 'vite';

import react from '@vitejs/plugin-react';
import { transformWithOxc } from 'vite';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mts', '.mjs', '.js', '.json'];

const resolveForBrowser: Plugin = {
  name: 'react-native-web',
  config: (_config, { command }) => ({
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    define: { global: 'globalThis', __DEV__: JSON.stringify(command === 'serve') },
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

/** Without this a chart freezes silently. Babel is slow, so it sees only our own files that hold worklets. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /['"](worklet|react-native-(reanimated|gesture-handler|worklets))['"]/,
    },
    async handler(code, filename) {
      const { transformAsync } = await import('@babel/core');
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

/** Everything that Vite needs to run React Native code in a browser. */
export function reactNativeWeb(): PluginOption[] {
  return [resolveForBrowser, jsxInJsFiles, react(), worklets];
}
