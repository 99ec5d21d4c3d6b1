import { selectPsychologistRecords, type ActivityTemplate, type Stored } from '@entretempo/domain';
import type { Live } from '../stores/liveData';
import { useLiveQuery } from './useLiveData';
import { useUser } from './useUser';

/** Sorted by title. */
export function useTemplates(): Live<Stored<ActivityTemplate>[]> {
  const templates = useLiveQuery(selectPsychologistRecords('templates', useUser().id));
  return {
    ...templates,
    data:
      templates.data &&
      [...templates.data].sort((first, second) => first.title.localeCompare(second.title)),
  };
}
