import { createTextMatcher, type CareLink, type QuerySpec, type Stored } from '@entretempo/domain';
import { usePagedQuery, type Paged } from './usePagedQuery';

const PAGE_SIZE = 25;

/** Pages through links, or searches all of them by patient name and e-mail address. */
export function useLinkSearch(
  spec: QuerySpec<'careLinks'>,
  query: string,
): Paged<Stored<CareLink>> {
  const pages = usePagedQuery(spec, query === '' ? PAGE_SIZE : null);
  const matchesQuery = createTextMatcher(query);
  return {
    ...pages,
    data: pages.data?.filter((link) =>
      matchesQuery([link.patient_name, link.patient_email].join(' ')),
    ),
  };
}
