import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { setupFiles: 'test/setUp.ts', testTimeout: 60_000 } });
