import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,unit}/**/*.test.ts'],
          setupFiles: ['support/seedProperties.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'backend',
          include: ['{rules,functions}/**/*.test.ts'],
          setupFiles: ['support/isolateProject.ts', 'support/seedProperties.ts'],
          testTimeout: 90_000,
          hookTimeout: 90_000,
        },
      },
    ],
  },
});
