import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { createBundleOptions } from './bundleOptions';

await rm('lib', { recursive: true, force: true });
await build(createBundleOptions('src/index.ts', 'lib'));
