import type { QuerySpec } from '../data/querySpec';
import type { Game } from '../games/gameSession';

type GameQuery = QuerySpec<'gameSessions'>;
const collection = 'gameSessions';

export function selectLinkGameSessions(linkId: string, game: Game): GameQuery {
  return {
    collection,
    where: [
      ['link_id', '==', linkId],
      ['game', '==', game],
    ],
    orderBy: [['played_at', 'desc']],
  };
}

export function selectBestGameSession(patientId: string, game: Game): GameQuery {
  return {
    collection,
    where: [
      ['patient_id', '==', patientId],
      ['game', '==', game],
    ],
    orderBy: [['score', 'desc']],
    limit: 1,
  };
}

export function selectFirstGameSession(patientId: string, game: Game): GameQuery {
  return { ...selectBestGameSession(patientId, game), orderBy: [['played_at', 'asc']] };
}
