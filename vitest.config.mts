import { defineConfig } from 'vitest/config';

const ON_EMULATORS = '**/*.emulator.test.ts';
const NEVER = ['**/node_modules/**', '.cache/**'];

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['**/*.test.ts'], exclude: [...NEVER, ON_EMULATORS] },
      },
      {
        extends: true,
        test: {
          name: 'emulators',
          include: [ON_EMULATORS],
          exclude: NEVER,
          fileParallelism: false,
        },
      },
    ],
  },
});
