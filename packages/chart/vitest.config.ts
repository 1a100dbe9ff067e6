import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { alias: [{ find: /^@shopify\/react-native-skia$/, replacement: `${import.meta.dirname}/test/skia.ts` }] },
});
