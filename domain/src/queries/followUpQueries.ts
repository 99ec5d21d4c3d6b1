import type { QuerySpec } from '../data/querySpec';
import type { LocalDate } from '../dates';

export function selectActiveSummaries(psychologistId: string): QuerySpec<'summaries'> {
  return {
    collection: 'summaries',
    where: [
      ['psychologist_id', '==', psychologistId],
      ['status', '==', 'active'],
    ],
  };
}

export function selectAlerts(linkId: string): QuerySpec<'alerts'> {
  return {
    collection: 'alerts',
    where: [['link_id', '==', linkId]],
    orderBy: [['opened_on', 'desc']],
  };
}

export function selectAlertsSince(linkId: string, date: LocalDate): QuerySpec<'alerts'> {
  const spec = selectAlerts(linkId);
  return { ...spec, where: [...spec.where, ['opened_on', '>=', date]] };
}
