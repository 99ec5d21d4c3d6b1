// Usage: runTests.ts <all | backend | e2e | bench> [arguments for the test runner]
import { createServer } from 'node:http';
import path from 'node:path';
import { execa } from 'execa';
import sirv from 'sirv';
import { getPorts, LOOPBACK_HOST } from '../../dev/environment';
import { DEV_DIRECTORY } from '../../dev/runner/emulatorProject';
import { requireBackendPrerequisites, requireChromium } from '../../dev/runner/prerequisites';
import { EXPO_ENVIRONMENT, startBackend } from '../../dev/runner/startBackend';
import { getSentryDsn } from './crashReceiver';

const [suite, ...runnerArguments] = process.argv.slice(2);
const ports = getPorts(Number(process.env.ENTRETEMPO_PORT ?? 8200));
const webDirectory = path.join(DEV_DIRECTORY, '.cache', `web-${ports.web}`);
const needsBrowser = suite !== 'backend';

function runCommand(command, commandArguments, env = {}) {
  return execa(command, commandArguments, { stdio: 'inherit', env });
}

/** Serves a production-mode build of the development entry. */
async function serveWebBuild() {
  await execa('expo', ['export', '--platform', 'web', '--output-dir', webDirectory], {
    cwd: DEV_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, SENTRY_DSN: getSentryDsn(ports.web) },
  });
  createServer(sirv(webDirectory, { single: true, etag: true })).listen(ports.web, LOOPBACK_HOST);
}

async function runEmulatorSuites(backend) {
  const environment = { ...backend.environment, WEB_DIRECTORY: webDirectory };
  if (suite === 'all' || suite === 'backend') {
    await runCommand(
      'vitest',
      ['run', '--config', 'test/vitest.config.ts', '--project', 'backend', ...runnerArguments],
      environment,
    );
  }
  if (!needsBrowser) return;

  await Promise.all([
    serveWebBuild(),
    suite !== 'bench' &&
      backend.runSeedScript(path.join(DEV_DIRECTORY, 'seed/seedSamplePractice.ts')),
  ]);
  const config =
    suite === 'bench' ? 'test/bench/playwright.config.ts' : 'test/playwright.config.ts';
  await runCommand('playwright', ['test', '--config', config, ...runnerArguments], environment);
}

await requireBackendPrerequisites(ports);
if (needsBrowser) process.env.CHROMIUM_PATH = requireChromium();

let backend;
try {
  if (suite === 'all') {
    await runCommand('npm', ['run', 'test:unit']);
    await runCommand('npm', ['run', 'test:app']);
  }
  backend = await startBackend({ ports });
  await runEmulatorSuites(backend);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
await backend?.stop();
process.exit();
