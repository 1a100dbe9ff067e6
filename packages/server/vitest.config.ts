import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/globalSetup.ts',
    setupFiles: 'test/beforeEachFile.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    // Each test file has a database and a server of its own, so files can share loaded modules.
    isolate: false,
    // The tests spend much of their time waiting for PostgreSQL and child processes.
    maxWorkers: '100%',
  },
});
