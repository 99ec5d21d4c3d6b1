import { createBackend, type Backend } from '@entretempo/app/src/services/backend/createBackend';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { getPorts, PROJECT_ID } from '../environment';

export function createEmulatorBackend(host: string, webPort: number): Backend {
  const ports = getPorts(webPort);
  const backend = createBackend(
    { projectId: PROJECT_ID, apiKey: 'demo-key' },
    { host: `${host}:${ports.firestore}`, ssl: false },
  );
  for (const { auth, functions } of [backend.main, backend.transient]) {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFunctionsEmulator(functions, host, ports.functions);
  }
  return backend;
}
