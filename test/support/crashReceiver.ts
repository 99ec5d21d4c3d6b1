import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { LOOPBACK_HOST } from '../../dev/environment';

const PORT_OFFSET = 13;

export function getSentryDsn(webPort) {
  return `http://public@${LOOPBACK_HOST}:${webPort + PORT_OFFSET}/1`;
}

/** Listens at the test build's DSN and collects the body of each request. */
export async function startCrashReceiver(webPort) {
  const reports = [];
  const server = createServer(async (request, response) => {
    reports.push(await text(request));
    response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end('{}');
  });
  await once(server.listen(webPort + PORT_OFFSET, LOOPBACK_HOST), 'listening');
  return { reports, stop: () => server.close().closeAllConnections() };
}
