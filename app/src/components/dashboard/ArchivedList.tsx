import { selectArchivedLinks } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { useLinkSearch } from '../../hooks/useLinkSearch';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { usePsychologistNavigation } from '../../navigation/routes';
import { Avatar } from '../ui/Avatar';
import { EmptyState, NoMatches } from '../ui/EmptyState';
import { LiveContent, LoadMore } from '../ui/LiveContent';
import { RowCard } from '../ui/Row';

export function ArchivedList({
  query,
  selectedLinkId,
}: {
  query: string;
  selectedLinkId?: string;
}): ReactNode {
  const { t, formatDate } = useTranslator();
  const navigation = usePsychologistNavigation();
  const pages = useLinkSearch(selectArchivedLinks(useUser().id), query);
  const emptyState =
    query === '' ? (
      <EmptyState icon="archive" title={t('archive.emptyTitle')} body={t('archive.emptyBody')} />
    ) : (
      <NoMatches />
    );

  return (
    <>
      <LiveContent source={pages}>
        {(links) =>
          links.length === 0
            ? emptyState
            : links.map(({ id, patient_name: name, archived_on }) => (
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
              ))
        }
      </LiveContent>
      <LoadMore pages={pages} />
    </>
  );
}
