import { selectArchivedLinks } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { usePsychologistNavigation } from '../../navigation/routes';
import { Avatar } from '../ui/Avatar';
import { EmptyState } from '../ui/EmptyState';
import { RowCard } from '../ui/Row';
import { LinkList } from './LinkList';

export function ArchivedList({
  query,
  selectedLinkId,
}: {
  query: string;
  selectedLinkId?: string;
}): ReactNode {
  const { t, formatDate } = useTranslator();
  const navigation = usePsychologistNavigation();
  const user = useUser();
  return (
    <LinkList
      spec={selectArchivedLinks(user.id)}
      query={query}
      emptyState={
        <EmptyState icon="archive" title={t('archive.emptyTitle')} body={t('archive.emptyBody')} />
      }
      renderLink={({ id, patient_name: name, archived_on }) => (
        <RowCard
          key={id}
          leading={<Avatar name={name} />}
          title={name ?? t('common.deletedUser')}
          subtitle={
            archived_on
              ? t('archive.endedOn', { date: formatDate(archived_on, 'full') })
              : undefined
          }
          isSelected={id === selectedLinkId}
          onPress={() => navigation.navigate('Patient', { linkId: id })}
        />
      )}
    />
  );
}
