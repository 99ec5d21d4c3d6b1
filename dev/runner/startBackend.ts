import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { FUNCTIONS_REGION } from '@entretempo/domain';
import { execa } from 'execa';
import { MailDev } from 'maildev';
import { LOOPBACK_HOST, PROJECT_ID, type Ports } from '../environment';
import { DEV_DIRECTORY, writeEmulatorProject } from './emulatorProject';

interface BackendOptions {
  ports: Ports;
  host?: string;
  extraArguments?: string[];
  watchesFunctions?: boolean;
}

export interface RunningBackend {
  /** Points the Admin SDK of a child process at these emulators. */
  environment: Record<string, string>;
  /** Runs a script with triggers off, so that it can write history in bulk. */
  runSeedScript(scriptPath: string): Promise<void>;
  runSchedules(): Promise<unknown>;
  stop(): Promise<void>;
}

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  FUNCTIONS_DISCOVERY_TIMEOUT: '90',
  // The emulator starts one process per concurrent invocation.
  FUNCTIONS_EMULATOR_PARALLEL: '6',
};

/** Starts the Auth, Firestore and Functions emulators and the SMTP inbox. */
export async function startBackend({
  ports,
  host = LOOPBACK_HOST,
  extraArguments = [],
  watchesFunctions = false,
}: BackendOptions): Promise<RunningBackend> {
  const directory = path.join(DEV_DIRECTORY, '.cache', `backend-${ports.web}`);
  const logPath = path.join(directory, 'emulators.log');
  const bundler = await writeEmulatorProject(directory, ports, host);
  if (watchesFunctions) await bundler.watch();

  const inbox = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: ports.smtp,
    webIp: LOOPBACK_HOST,
    web: ports.inbox,
    mailDirectory: path.join(directory, 'mail'),
    silent: true,
  });
  await inbox.start();

  const emulators = execa(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      ...extraArguments,
    ],
    {
      cwd: directory,
      env: CLI_ENVIRONMENT,
      // In its own process group it gets exactly one SIGINT, from `stop`; a second would abort the export.
      detached: true,
      reject: false,
      buffer: false,
      all: true,
    },
  );
  emulators.all.pipe(createWriteStream(logPath));

  let stopping: Promise<unknown> | undefined;
  async function stop(): Promise<void> {
    if (!stopping) emulators.kill('SIGINT');
    stopping ??= Promise.all([emulators, inbox.stop(), bundler.dispose()]);
    await stopping;
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void stop().then(() => process.exit(130)));
  process.on('exit', () => stopping ?? emulators.kill('SIGINT'));

  await new Promise<void>((resolve, reject) => {
    emulators.all.on('data', (chunk) => String(chunk).includes('All emulators ready') && resolve());
    void emulators.then(
      () => stopping ?? reject(new Error(`The emulators exited during start-up. See ${logPath}`)),
    );
  });

  const environment = {
    ENTRETEMPO_PORT: String(ports.web),
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
  const switchTriggers = (action: 'enable' | 'disable'): Promise<unknown> =>
    fetch(`http://${LOOPBACK_HOST}:${ports.hub}/functions/${action}BackgroundTriggers`, {
      method: 'PUT',
    });

  return {
    environment,
    stop,
    runSchedules: () =>
      fetch(
        `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/runSchedules`,
      ),
    runSeedScript: async (scriptPath) => {
      await switchTriggers('disable');
      await execa('node', ['--import', 'tsx', scriptPath], { env: environment, stdio: 'inherit' });
      await switchTriggers('enable');
    },
  };
}
