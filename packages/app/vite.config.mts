import path from 'node:path';

import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

import { compileEagerly } from './web/eagerCompiling.mts';
import { preloadFirstScreen } from './web/firstScreen.mts';
import { reactNativeWeb } from './web/reactNativeWeb.mts';

const LARGE_PACKAGES = /node_modules\/pdfjs-dist\//;

// On a weak network each further request costs more than its bytes, so what the first screen needs comes in few files.
const FIRST_FILES = [
  { name: 'start', tags: ['$initial' as const] },
  { debugName: 'opening texts', name: (id: string) => id.match(/languages\/(\w+)\/(screens\/opening|shared)/)?.[1] },
  { debugName: 'other texts', name: (id: string) => id.match(/languages\/(\w+)\/screens\//)?.[1]?.concat('-rest') },
  {
    name: 'common',
    test: /ui\/(controls\/|layout\/|Logo)|queries\/accounts|domain\/src\/(money|places\/(states|names)|input\/pageSizes)/,
  },
  { name: 'schemas', test: /domain\/src\/input\// },
  { name: 'home', test: /\/(Navigator|PricesScreen)\.tsx$/ },
  { name: 'forms', test: /src\/ui\/form\/(useForm|TypedFields|SubmitButton)\./ },
  { name: 'signIn', test: /\/SignInScreen\.tsx$/ },
  { name: 'commodity', test: /\/CommodityDetailScreen\.tsx$/ },
];

const offlineCopy = VitePWA({
  injectRegister: false,
  manifest: {
    name: 'Tarazu',
    short_name: 'Tarazu',
    description: "Mandi prices, a marketplace and account books for India's farm trade.",
    theme_color: '#1f7a3f',
    icons: [
      { src: 'icon-192.png', sizes: '192x192' },
      { src: 'icon-512.png', sizes: '512x512' },
      { src: 'icon-maskable.png', sizes: '512x512', purpose: 'maskable' },
    ],
  },
  strategies: 'injectManifest',
  srcDir: 'offline',
  filename: 'sw.ts',
  injectManifest: {
    globPatterns: ['index.html', 'assets/**'],
    maximumFileSizeToCacheInBytes: 1e8,
    rollupFormat: 'iife',
  },
});

export default defineConfig({
  root: path.join(import.meta.dirname, 'web'),
  base: '/app/',
  plugins: [reactNativeWeb(), preloadFirstScreen(), compileEagerly(['index', 'common', 'home']), offlineCopy],
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1500,
    assetsInlineLimit: 0,
    rolldownOptions: {
      treeshake: {
        // Most schemas describe replies, and only the server reads them.
        manualPureFunctions: ['z'],
        moduleSideEffects: [{ test: /@react-navigation\/(core|routers)\//, sideEffects: false }],
      },
      output: {
        codeSplitting: { groups: FIRST_FILES },
        chunkFileNames: ({ moduleIds }) =>
          `assets/${moduleIds.some((id) => LARGE_PACKAGES.test(id)) ? 'large/' : ''}[name]-[hash].js`,
      },
    },
  },
});
