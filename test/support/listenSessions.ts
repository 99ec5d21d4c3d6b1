import { LOOPBACK_HOST } from '../../dev/environment';

const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';

/** A WebChannel POST is a form with one JSON field per message, numbered from the offset `ofs`. */
function listMessages(form) {
  return [...form].filter(([key]) => key.endsWith('___data__')).map(([, json]) => JSON.parse(json));
}

/** Sends the next POST of the session that made `requests`, removing each target that is still open. */
async function removeOpenTargets(requests) {
  const messages = requests.flatMap(({ form }) => listMessages(form));
  const removals = messages
    .filter((message) => message.addTarget)
    .map(({ database, addTarget }) => ({ database, removeTarget: addTarget.targetId }))
    .filter(
      (removal) => !messages.some((message) => message.removeTarget === removal.removeTarget),
    );
  const { url, form } = requests.at(-1);
  if (removals.length === 0 || !url.searchParams.has('SID')) return;

  const body = new URLSearchParams([
    ['count', removals.length],
    ['ofs', Number(form.get('ofs')) + Number(form.get('count'))],
    ...removals.map((removal, index) => [`req${index}___data__`, JSON.stringify(removal)]),
  ]);
  url.hostname = LOOPBACK_HOST;
  url.searchParams.set('RID', Number(url.searchParams.get('RID')) + 1);
  // The emulator closes the socket after each reply without announcing it, so a reused one can fail.
  await fetch(url, { method: 'POST', headers: { Connection: 'close' }, body });
}

/**
 * The emulator keeps serving the listeners of a closed page, and every later write slows down.
 * Returns a function that removes the listeners of `context` once it has closed.
 */
export function trackListenSessions(context) {
  const sessions = [];
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname !== LISTEN_PATH || request.method() !== 'POST') return;
    // Only the first request of a session has no session id.
    if (!url.searchParams.has('SID')) sessions.push([]);
    sessions.at(-1).push({ url, form: new URLSearchParams(request.postData() ?? '') });
  });
  return () => Promise.all(sessions.map(removeOpenTargets));
}
