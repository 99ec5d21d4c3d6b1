import { selectInvites } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { useLinkSearch } from '../../hooks/useLinkSearch';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { EmptyState, NoMatches } from '../ui/EmptyState';
import { LiveContent, LoadMore } from '../ui/LiveContent';
import { InviteCard } from './InviteCard';

export function InviteList({ query }: { query: string }): ReactNode {
  const { t } = useTranslator();
  const pages = useLinkSearch(selectInvites(useUser().id), query);
  const emptyState =
    query === '' ? (
      <EmptyState icon="mail" title={t('invite.emptyTitle')} body={t('invite.emptyBody')} />
    ) : (
      <NoMatches />
    );
  return (
    <>
      <LiveContent source={pages}>
        {(links) =>
          links.length === 0
            ? emptyState
            : links.map((link) => <InviteCard key={link.id} link={link} />)
        }
      </LiveContent>
      <LoadMore pages={pages} />
    </>
  );
}
