import { getFirstName, LOW_MOOD_THRESHOLD } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { AssignmentCard } from '../../components/activities/AssignmentCard';
import { CrisisNotice } from '../../components/checkins/CrisisNotice';
import { TodayCard } from '../../components/checkins/TodayCard';
import { UnreadMessageCard } from '../../components/messages/UnreadMessageCard';
import { AchievementCelebration } from '../../components/progress/AchievementCelebration';
import { StreakMeter } from '../../components/progress/StreakMeter';
import { BlockedReminderBanner } from '../../components/reminders/BlockedReminderBanner';
import { ReminderOffer } from '../../components/reminders/ReminderOffer';
import { SyncNotices } from '../../components/sync/SyncNotices';
import { Button } from '../../components/ui/Button';
import { Card, Section } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { LiveContent } from '../../components/ui/LiveContent';
import { Row, RowCard } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useAssignmentsInTab } from '../../hooks/useAssignments';
import { useRecentCheckIns } from '../../hooks/useCheckIns';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import type { MessageKey } from '../../i18n/messages';
import { usePatientNavigation } from '../../navigation/routes';
import { useDeviceStore, useToday } from '../../stores/device';

function getGreetingKey(hour: number): MessageKey {
  if (hour < 5 || hour >= 18) return 'home.evening';
  return hour < 12 ? 'home.morning' : 'home.afternoon';
}

function PendingActivities(): ReactNode {
  const { t } = useTranslator();
  return (
    <Section title={t('home.pendingActivities')}>
      <LiveContent source={useAssignmentsInTab('pending')} skeletonRowCount={1}>
        {(assignments) =>
          assignments.length === 0 ? (
            <Card>
              <Row
                leading={<IconTile name="coffee" />}
                title={t('activities.empty.pending')}
                subtitle={t('activities.emptyBody.pending')}
              />
            </Card>
          ) : (
            assignments.map((assignment) => (
              <AssignmentCard key={assignment.id} assignment={assignment} />
            ))
          )
        }
      </LiveContent>
    </Section>
  );
}

export function HomeScreen(): ReactNode {
  const { t, formatDate } = useTranslator();
  const navigation = usePatientNavigation();
  const user = useUser();
  const today = useToday();
  const greetingKey = useDeviceStore((device) => getGreetingKey(new Date(device.now).getHours()));
  const { server, entries } = useRecentCheckIns();
  const todayMood = entries.find((entry) => entry.date === today)?.mood ?? null;
  const isDifficultDay = todayMood !== null && todayMood <= LOW_MOOD_THRESHOLD;

  return (
    <Screen
      overline={formatDate(today, 'weekday')}
      title={t(greetingKey, { name: getFirstName(user.name) })}
      actions={
        <Button
          label={t('tab.Settings')}
          icon="settings"
          size="icon"
          variant="header"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      headerContent={todayMood !== 1 && <StreakMeter />}
    >
      {todayMood === 1 && <CrisisNotice />}
      <TodayCard />
      <SyncNotices />
      <BlockedReminderBanner />
      {server.data !== undefined && !isDifficultDay && <AchievementCelebration />}
      {todayMood !== null && !isDifficultDay && <ReminderOffer />}
      {user.active_link_id ? (
        <PendingActivities />
      ) : (
        <RowCard
          leading={<IconTile name="link" />}
          title={t('care.enterCode')}
          subtitle={t('care.noLinkBody')}
          onPress={() => navigation.navigate('Invite')}
        />
      )}
      <UnreadMessageCard />
      <Button
        label={t('help.open')}
        icon="life-buoy"
        variant="ghost"
        onPress={() => navigation.navigate('Help')}
      />
    </Screen>
  );
}
