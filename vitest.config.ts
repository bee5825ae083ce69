import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'packages/domain/src/**/*.test.ts',
      'apps/server/test/**/*.test.ts',
      'apps/mobile/test/{unit,simulation,stored-formats}/**/*.test.ts',
    ],
    // Differs from every workspace timezone in the tests, so that a use of the process timezone fails.
    env: { TZ: 'Asia/Tokyo' },
    maxWorkers: '100%',
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
