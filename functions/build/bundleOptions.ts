import type { BuildOptions } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

/** Inlines `domain`, because a deploy uploads one directory and installs only its manifest. */
export function createBundleOptions(entryFile: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: { index: entryFile },
    outdir: outputDirectory,
    external: Object.keys(manifest.dependencies),
    bundle: true,
    // Keeps the mail renderer out of the cold start of every other function.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
    jsx: 'automatic',
    logLevel: 'warning',
  };
}
