import path from 'node:path';

import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

import { reactNativeWeb } from './web/reactNativeWeb.mts';

const LARGE_PACKAGES = /node_modules\/pdfjs-dist\//;

// On a weak network each further request costs more than its bytes, so what the first screen needs comes in few files.
const FIRST_FILES = [
  { name: 'start', tags: ['$initial' as const] },
  { name: 'shared', test: /domain\/src\/input\/|src\/ui\/(controls|data|feedback|layout|sheets)\// },
  { name: (id: string) => id.match(/languages\/(\w+)\/(screens|shared)\//)?.[1] },
  { name: 'prices', test: /\/PricesScreen\.tsx$/ },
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
  workbox: {
    // A new release is served from the next start on. An open page is never reloaded under its user.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    // Every screen is fetched ahead. pdf.js runs to megabytes, so it is kept only once used.
    globPatterns: ['**/*.{html,js}'],
    globIgnores: ['assets/large/*', 'assets/*pdf*'],
    runtimeCaching: [
      {
        urlPattern: /\/app\/assets\//,
        handler: 'CacheFirst',
        options: { cacheName: 'used-assets', expiration: { maxEntries: 20 } },
      },
    ],
  },
});

export default defineConfig({
  root: path.join(import.meta.dirname, 'web'),
  base: '/app/',
  plugins: [reactNativeWeb(), offlineCopy],
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1500,
    assetsInlineLimit: 0,
    rolldownOptions: {
      output: {
        codeSplitting: { groups: FIRST_FILES },
        chunkFileNames: ({ moduleIds }) =>
          `assets/${moduleIds.some((id) => LARGE_PACKAGES.test(id)) ? 'large/' : ''}[name]-[hash].js`,
      },
    },
  },
});
