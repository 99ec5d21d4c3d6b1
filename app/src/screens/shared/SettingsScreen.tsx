import type { ReactNode } from 'react';
import { Disclaimer } from '../../components/account/Disclaimer';
import { DownloadDataButton } from '../../components/account/DownloadDataButton';
import { SignOutButton } from '../../components/account/SignOutButton';
import { ReminderCard } from '../../components/reminders/ReminderCard';
import { Avatar } from '../../components/ui/Avatar';
import { Card, SectionTitle } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { IconTile } from '../../components/ui/Icon';
import { MenuRow, RowCard } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../hooks/useTranslator';
import { useActiveLink, useUser } from '../../hooks/useUser';
import { usePatientNavigation, useSharedNavigation } from '../../navigation/routes';
import { usePreferences } from '../../stores/preferences';

function CareRow(): ReactNode {
  const { t } = useTranslator();
  const navigation = usePatientNavigation();
  const link = useActiveLink().data;
  const subtitle =
    link === null
      ? t('care.noLinkTitle')
      : link && `${link.psychologist_name} · CRP ${link.psychologist_crp}`;
  return (
    <RowCard
      leading={<IconTile name="heart" />}
      title={t('care.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Care')}
    />
  );
}

function AppearanceCard(): ReactNode {
  const { t } = useTranslator();
  const preferences = usePreferences();
  return (
    <Card title={t('settings.language')}>
      <ChipGroup
        label={t('settings.language')}
        options={['system', 'pt', 'en'] as const}
        value={preferences.language}
        getLabel={(option) => t(`language.${option}`)}
        onChange={(language) => usePreferences.setState({ language })}
      />
      <SectionTitle>{t('settings.theme')}</SectionTitle>
      <ChipGroup
        label={t('settings.theme')}
        options={['system', 'light', 'dark'] as const}
        value={preferences.theme}
        getLabel={(option) => t(`theme.${option}`)}
        onChange={(theme) => usePreferences.setState({ theme })}
      />
    </Card>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslator();
  const user = useUser();
  const navigation = useSharedNavigation();
  const isPatient = user.role === 'patient';

  return (
    <Screen title={t('tab.Settings')} hasBackButton={isPatient}>
      <RowCard
        leading={<Avatar name={user.name} />}
        title={user.name}
        subtitle={t('profile.edit')}
        onPress={() => navigation.navigate('Profile')}
      />
      {isPatient && <CareRow />}
      <ReminderCard />
      <AppearanceCard />
      <Card title={t('settings.yourData')}>
        <MenuRow
          icon="shield"
          title={t('privacy.title')}
          subtitle={t('privacy.subtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <MenuRow
          icon="trash-2"
          tone="alert"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
        <DownloadDataButton />
      </Card>
      <Disclaimer />
      <SignOutButton />
    </Screen>
  );
}
