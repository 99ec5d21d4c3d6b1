import { createTextMatcher, type CareLink, type QuerySpec, type Stored } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { NoMatches } from '../ui/EmptyState';
import { LiveContent, LoadMore } from '../ui/LiveContent';

const PAGE_SIZE = 25;

interface LinkListProps {
  spec: QuerySpec<'careLinks'>;
  query: string;
  emptyState: ReactNode;
  renderLink(link: Stored<CareLink>): ReactNode;
}

/** Pages through links, or searches all of them by patient name and e-mail address. */
export function LinkList({ spec, query, emptyState, renderLink }: LinkListProps): ReactNode {
  const pages = usePagedQuery(spec, query === '' ? PAGE_SIZE : null);
  const matchesQuery = createTextMatcher(query);

  function renderMatches(links: Stored<CareLink>[]): ReactNode {
    const matches = links.filter((link) =>
      matchesQuery([link.patient_name, link.patient_email].join(' ')),
    );
    if (matches.length > 0) return matches.map(renderLink);
    return query === '' ? emptyState : <NoMatches />;
  }

  return (
    <>
      <LiveContent source={pages}>{renderMatches}</LiveContent>
      <LoadMore pages={pages} />
    </>
  );
}
