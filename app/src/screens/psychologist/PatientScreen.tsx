import {
  getLateArrivalDate,
  selectLinkCheckIns,
  type CheckIn,
  type Stored,
  type Summary,
} from '@entretempo/domain';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SentActivitiesTab } from '../../components/activities/SentActivitiesTab';
import { CheckInDetails } from '../../components/checkins/CheckInDetails';
import { MoodInsights } from '../../components/followUp/MoodInsights';
import { PatientDialogs, type PatientDialog } from '../../components/followUp/PatientDialogs';
import { PatientOverview } from '../../components/followUp/PatientOverview';
import { GameResultsTab } from '../../components/games/GameResultsTab';
import { NotesTab } from '../../components/notes/NotesTab';
import { SyncNotices } from '../../components/sync/SyncNotices';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { FormScrollView } from '../../components/ui/keyboard';
import { LIST_PROPS, ListCell } from '../../components/ui/list';
import { LiveContent, LoadMore } from '../../components/ui/LiveContent';
import { LiveScreen } from '../../components/ui/LiveScreen';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { useAppearance } from '../../hooks/useAppearance';
import { useLiveDocument } from '../../hooks/useLiveData';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { PatientDateContext } from '../../hooks/usePatientToday';
import { useSummary } from '../../hooks/useSummaries';
import { useTimeline } from '../../hooks/useTimeline';
import { useTranslator } from '../../hooks/useTranslator';
import { describeAdherence } from '../../i18n/descriptions';
import { usePsychologistNavigation, type PsychologistScreenProps } from '../../navigation/routes';

const TABS = ['checkIns', 'activities', 'games', 'notes'] as const;
const CHECK_IN_PAGE_SIZE = 20;

/** Below this width the detail pane has no room for labelled actions beside the name. */
const LABELLED_ACTIONS_BREAKPOINT = 1380;

function useActionSize(): 'small' | 'icon' {
  return useWindowDimensions().width >= LABELLED_ACTIONS_BREAKPOINT ? 'small' : 'icon';
}

function MessageButton({ linkId }: { linkId: string }): ReactNode {
  const { t } = useTranslator();
  const navigation = usePsychologistNavigation();
  return (
    <Button
      label={t('thread.message')}
      icon="message-circle"
      variant="header"
      size={useActionSize()}
      onPress={() => navigation.navigate('Thread', { linkId }, { pop: true })}
    />
  );
}

function CheckInCard({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const { t, formatDate } = useTranslator();
  const arrivalDate = getLateArrivalDate(checkIn);
  return (
    <ListCell column="wide">
      <Card>
        <CheckInDetails
          entry={checkIn}
          badge={
            arrivalDate !== null && (
              <Badge
                tone="subtle"
                icon="clock"
                label={t('patient.arrivedLate', { date: formatDate(arrivalDate) })}
              />
            )
          }
        />
      </Card>
    </ListCell>
  );
}

function PatientDetail({ summary }: { summary: Stored<Summary> }): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const navigation = usePsychologistNavigation();
  const { isWide } = useAppearance();
  const actionSize = useActionSize();
  const { bottom } = useSafeAreaInsets();
  const [tab, setTab] = useState<(typeof TABS)[number]>('checkIns');
  const [dialog, setDialog] = useState<PatientDialog | null>(null);
  const [noteFocusCount, setNoteFocusCount] = useState(0);
  const linkId = summary.id;
  const timeline = useTimeline(summary).data;
  const checkIns = usePagedQuery(selectLinkCheckIns(linkId), CHECK_IN_PAGE_SIZE);

  function selectTab(nextTab: typeof tab, focusesNote = false): void {
    setTab(nextTab);
    setNoteFocusCount(focusesNote ? noteFocusCount + 1 : 0);
  }

  const actions = (
    <>
      <MessageButton linkId={linkId} />
      {isWide && summary.status === 'active' && (
        <Button
          label={t('assign.title')}
          icon="send"
          variant="header"
          size={actionSize}
          onPress={() => navigation.navigate('Assign', { linkId })}
        />
      )}
      <Button
        label={t('note.new')}
        icon="edit"
        variant={isWide ? 'headerPrimary' : 'header'}
        size={actionSize}
        onPress={() => selectTab('notes', true)}
      />
      <Button
        label={t('patient.moreActions')}
        icon="more-horizontal"
        variant="header"
        size="icon"
        onPress={() => setDialog('menu')}
      />
    </>
  );

  const header = (
    <View className="gap-4">
      <Header
        title={summary.patient_name}
        subtitle={describeAdherence(summary, translator)}
        hasBackButton={!isWide}
        actions={actions}
        column="wide"
      />
      <ListCell column="wide">
        <SyncNotices />
        <PatientOverview summary={summary} onOpenDialog={setDialog} />
        <SegmentedTabs
          label={t('patient.sections')}
          options={TABS}
          value={tab}
          getLabel={(option) => t(`patientTab.${option}`)}
          onChange={selectTab}
        />
        {tab === 'checkIns' && timeline && timeline.check_ins.length > 0 && (
          <MoodInsights summary={summary} timeline={timeline} />
        )}
        {tab === 'activities' && (
          <SentActivitiesTab linkId={linkId} isActive={summary.status === 'active'} />
        )}
        {tab === 'games' && <GameResultsTab linkId={linkId} />}
        {tab === 'notes' && (
          <NotesTab
            linkId={linkId}
            patientName={summary.patient_name}
            focusCount={noteFocusCount}
          />
        )}
      </ListCell>
    </View>
  );

  const checkInFooter = (
    <ListCell column="wide">
      <LiveContent source={checkIns}>
        {(loaded) =>
          loaded.length === 0 && (
            <EmptyState
              icon="activity"
              title={t('patient.noCheckInsTitle')}
              body={t('patient.noCheckInsBody')}
            />
          )
        }
      </LiveContent>
      <LoadMore pages={checkIns} />
    </ListCell>
  );

  return (
    <>
      <FlashList
        {...LIST_PROPS}
        contentContainerStyle={{ paddingBottom: bottom + 16 }}
        renderScrollComponent={FormScrollView}
        data={tab === 'checkIns' ? (checkIns.data ?? []) : []}
        renderItem={({ item }) => <CheckInCard checkIn={item} />}
        ListHeaderComponent={header}
        ListFooterComponent={tab === 'checkIns' ? checkInFooter : null}
      />
      {dialog && <PatientDialogs summary={summary} dialog={dialog} onChange={setDialog} />}
    </>
  );
}

export function PatientScreen({
  route: {
    params: { linkId },
  },
}: PsychologistScreenProps<'Patient'>): ReactNode {
  const { t } = useTranslator();
  const summary = useSummary(linkId);
  const link = useLiveDocument('careLinks', linkId).data;

  // A deleted patient has no summary; the notes remain with their author.
  if (link?.status === 'archived' && link.patient_name === null) {
    return (
      <Screen
        title={t('common.deletedUser')}
        hasBackButton
        actions={<MessageButton linkId={linkId} />}
        column="wide"
      >
        <Notice tone="subtle" icon="user-x" body={t('patient.deleted')} />
        <NotesTab
          key={linkId}
          linkId={linkId}
          patientName={t('common.deletedUser')}
          focusCount={0}
        />
      </Screen>
    );
  }
  return (
    <LiveScreen title={t('tab.Patients')} source={summary}>
      {(loaded) => (
        <PatientDateContext value={loaded.as_of}>
          <PatientDetail key={linkId} summary={loaded} />
        </PatientDateContext>
      )}
    </LiveScreen>
  );
}
