import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '@entretempo/domain';
import { execa } from 'execa';
import { getPorts, LOOPBACK_HOST, TEST_PASSWORD } from '../environment';
import { DEV_DIRECTORY } from './emulatorProject';
import { exitWithMessage, requireBackendPrerequisites } from './prerequisites';
import { EXPO_ENVIRONMENT, startBackend } from './startBackend';

const DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');

function parseFlags(): { lan?: boolean; reset?: boolean } {
  try {
    return parseArgs({ options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } } }).values;
  } catch {
    return exitWithMessage('Usage: npm run dev -- [--lan] [--reset]');
  }
}

const flags = parseFlags();
const ports = getPorts(Number(process.env.ENTRETEMPO_PORT ?? 8100));
await requireBackendPrerequisites(ports);

if (flags.reset) await rm(DATA_DIRECTORY, { recursive: true, force: true });
const hasData = existsSync(DATA_DIRECTORY);

console.log('Starting the emulators…');
const backend = await startBackend({
  ports,
  host: flags.lan ? '0.0.0.0' : LOOPBACK_HOST,
  extraArguments: [
    '--export-on-exit',
    DATA_DIRECTORY,
    ...(hasData ? ['--import', DATA_DIRECTORY] : []),
  ],
  watchesFunctions: true,
});

if (!hasData) {
  console.log('Writing the sample practice…');
  await backend.runSeedScript(path.join(DEV_DIRECTORY, 'seed/seedSamplePractice.ts'));
}

function tickSchedules(): void {
  backend
    .runSchedules()
    .catch((error: Error) => console.error(`runSchedules failed: ${error.message}`));
}
tickSchedules();
setInterval(tickSchedules, MINUTE_MS).unref();

console.log(`
  App            http://localhost:${ports.web}
  Inbox          http://${LOOPBACK_HOST}:${ports.inbox}

  Psychologists  helena@entretempo.test, rafael@entretempo.test
  Patients       ana@entretempo.test, diego@entretempo.test (or any first name on the dashboard)
  Password       ${TEST_PASSWORD}

  Ctrl-C saves the data and stops everything.
`);

await execa(
  'expo',
  ['start', '--port', String(ports.web), '--host', flags.lan ? 'lan' : 'localhost'],
  { cwd: DEV_DIRECTORY, env: EXPO_ENVIRONMENT, stdio: 'inherit', reject: false },
);
await backend.stop();
process.exit(0);
