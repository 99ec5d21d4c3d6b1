import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    projects: [
      { test: { name: 'release', include: ['release/*.test.ts'], testTimeout: 300_000 } },
      {
        ssr: { resolve: { mainFields: ['module', 'main'] } },
        test: {
          name: 'unit',
          include: ['{domain,unit}/**/*.test.ts'],
          setupFiles: ['support/seedProperties.ts'],
          testTimeout: 60_000,
          server: { deps: { inline: ['react-native-mask-text'] } },
        },
      },
      {
        test: {
          name: 'backend',
          include: ['{rules,functions}/**/*.test.ts'],
          setupFiles: [
            'support/isolateProject.ts',
            'support/seedProperties.ts',
            'support/avoidMidnight.ts',
          ],
          testTimeout: 90_000,
          hookTimeout: 90_000,
        },
      },
    ],
  },
});
