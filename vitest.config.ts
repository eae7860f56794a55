import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,frontend,backend}/src/**/*.test.ts', 'frontend/*.test.ts', 'test/**/*.test.ts'],
    // These need React Native, so they run under jest-expo.
    exclude: ['**/*.jest.test.ts'],
    maxWorkers: Math.min(4, availableParallelism() + 1),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
