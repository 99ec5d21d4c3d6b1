import { selectInvites } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { LinkList } from '../dashboard/LinkList';
import { EmptyState } from '../ui/EmptyState';
import { InviteCard } from './InviteCard';

export function InviteList({ query }: { query: string }): ReactNode {
  const { t } = useTranslator();
  const user = useUser();
  return (
    <LinkList
      spec={selectInvites(user.id)}
      query={query}
      emptyState={
        <EmptyState icon="mail" title={t('invite.emptyTitle')} body={t('invite.emptyBody')} />
      }
      renderLink={(link) => <InviteCard key={link.id} link={link} />}
    />
  );
}
