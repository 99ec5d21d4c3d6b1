import { selectPatientRecords } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { NoLinkPrompt } from '../../components/account/NoLinkPrompt';
import { ThreadView } from '../../components/messages/ThreadView';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Card';
import { Dialog } from '../../components/ui/Dialog';
import { LiveContent } from '../../components/ui/LiveContent';
import { RowCard } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useTranslator } from '../../hooks/useTranslator';
import { useActiveLink, useUser } from '../../hooks/useUser';
import { usePatientNavigation } from '../../navigation/routes';

export function MessagesScreen(): ReactNode {
  const { t, formatDate } = useTranslator();
  const navigation = usePatientNavigation();
  const activeLink = useActiveLink();
  const links = useLiveQuery(selectPatientRecords('careLinks', useUser().id)).data ?? [];
  const [showsEarlier, setShowsEarlier] = useState(false);

  function openThread(linkId: string): void {
    setShowsEarlier(false);
    navigation.navigate('Thread', { linkId });
  }

  const earlierThreads = links.flatMap(({ id, psychologist_name: name, archived_on }) =>
    archived_on === null ? (
      []
    ) : (
      <RowCard
        key={id}
        leading={<Avatar name={name} />}
        title={name ?? t('common.deletedUser')}
        subtitle={t('archive.endedOn', { date: formatDate(archived_on, 'full') })}
        onPress={() => openThread(id)}
      />
    ),
  );

  if (!activeLink.data) {
    return (
      <Screen title={t('tab.Messages')}>
        {activeLink.data === null ? (
          <NoLinkPrompt />
        ) : (
          <LiveContent source={activeLink}>{() => null}</LiveContent>
        )}
        {earlierThreads.length > 0 && (
          <Section title={t('thread.earlier')}>{earlierThreads}</Section>
        )}
      </Screen>
    );
  }

  const actions = (
    <>
      {earlierThreads.length > 0 && (
        <Button
          label={t('thread.earlier')}
          icon="archive"
          size="icon"
          variant="header"
          onPress={() => setShowsEarlier(true)}
        />
      )}
      <Button
        label={t('help.open')}
        icon="life-buoy"
        size="icon"
        variant="header"
        onPress={() => navigation.navigate('Help')}
      />
    </>
  );
  return (
    <>
      <ThreadView key={activeLink.data.id} link={activeLink.data} isTab actions={actions} />
      {showsEarlier && (
        <Dialog title={t('thread.earlier')} onClose={() => setShowsEarlier(false)}>
          {earlierThreads}
        </Dialog>
      )}
    </>
  );
}
