import type { QuerySpec } from '../data/querySpec';
import type { DateRange } from '../dates';

type CheckInQuery = QuerySpec<'checkIns'>;
const collection = 'checkIns';

export function selectOwnCheckIns(patientId: string): CheckInQuery {
  return { collection, where: [['patient_id', '==', patientId]], orderBy: [['date', 'desc']] };
}

export function selectOwnCheckInsInRange(patientId: string, range: DateRange): CheckInQuery {
  return restrictToRange(selectOwnCheckIns(patientId), range);
}

export function selectLinkCheckIns(linkId: string): CheckInQuery {
  return { collection, where: [['link_id', '==', linkId]], orderBy: [['date', 'desc']] };
}

export function selectLinkCheckInsInRange(linkId: string, range: DateRange): CheckInQuery {
  return restrictToRange(selectLinkCheckIns(linkId), range);
}

function restrictToRange(spec: CheckInQuery, range: DateRange): CheckInQuery {
  return { ...spec, where: [...spec.where, ['date', '>=', range.from], ['date', '<=', range.to]] };
}
