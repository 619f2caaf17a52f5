import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{packages,server,dev,bench}/**/*.test.ts',
      'test/sync/**/*.test.ts',
      'test/fixtures/database.test.ts',
    ],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
