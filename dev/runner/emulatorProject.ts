import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type BuildContext } from 'esbuild';
import { createBundleOptions } from '../../functions/build/bundleOptions';
import manifest from '../../functions/package.json' with { type: 'json' };
import { LOOPBACK_HOST, type Ports } from '../environment';

export const DEV_DIRECTORY = path.resolve(import.meta.dirname, '..');

function buildFirebaseConfig(ports: Ports, host: string): object {
  const internalEmulators = (['hub', 'logging', 'eventarc', 'tasks'] as const).map((name) => [
    name,
    { host: LOOPBACK_HOST, port: ports[name] },
  ]);
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(internalEmulators),
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      functions: { host, port: ports.functions },
      ui: { enabled: false },
      // Tests use other project ids for data that must not fire triggers.
      singleProjectMode: false,
    },
  };
}

/** Writes a Firebase project for `ports` into `directory`, with the development functions entry. */
export async function writeEmulatorProject(
  directory: string,
  ports: Ports,
  host: string,
): Promise<BuildContext> {
  await rm(directory, { recursive: true, force: true });
  await mkdir(path.join(directory, 'functions'), { recursive: true });
  await Promise.all([
    writeFile(
      path.join(directory, 'firebase.json'),
      JSON.stringify(buildFirebaseConfig(ports, host)),
    ),
    writeFile(
      path.join(directory, 'functions/package.json'),
      JSON.stringify({ ...manifest, name: `functions-${ports.web}` }),
    ),
    copyFile(
      path.join(DEV_DIRECTORY, '../firestore.rules'),
      path.join(directory, 'firestore.rules'),
    ),
  ]);

  const bundler = await context({
    ...createBundleOptions(
      path.join(DEV_DIRECTORY, 'functions/index.ts'),
      path.join(directory, 'functions/lib'),
    ),
    define: { 'process.env.ENTRETEMPO_PORT': String(ports.web) },
  });
  await bundler.rebuild();
  return bundler;
}
