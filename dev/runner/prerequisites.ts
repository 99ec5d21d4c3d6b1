import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST, type Ports } from '../environment';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the path of the first of `commands` that is on the PATH. */
function requireProgram(description: string, commands: string[]): string {
  return (
    commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean) ??
    exitWithMessage(`${description} is required, but "${commands[0]}" is not on the PATH.`)
  );
}

export function requireChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    // The headless shell starts no browser UI for each profile, so tests run faster in it.
    which.sync('chromium-headless-shell', { nothrow: true }) ??
    requireProgram('Chromium', ['chromium', 'chromium-browser', 'google-chrome'])
  );
}

export async function requireBackendPrerequisites(ports: Ports): Promise<void> {
  requireProgram('The Firebase CLI', ['firebase']);
  requireProgram('Java 17 or newer', ['java']);

  for (const [service, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch(() =>
      exitWithMessage(
        `Port ${port} (${service}) is in use. Free it, or set ENTRETEMPO_PORT to another base port.`,
      ),
    );
    await once(server.close(), 'close');
  }
}
