import { groupBySeries, selectWithheldResponses } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { AssignmentCard, SeriesGroup } from '../../components/activities/AssignmentCard';
import { SyncNotices } from '../../components/sync/SyncNotices';
import { EmptyState } from '../../components/ui/EmptyState';
import { LiveContent, LoadMore } from '../../components/ui/LiveContent';
import { Screen } from '../../components/ui/Screen';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { Text } from '../../components/ui/Text';
import { ACTIVITY_TABS, useAssignmentsInTab, type ActivityTab } from '../../hooks/useAssignments';
import { useLiveDocument, useLiveQuery } from '../../hooks/useLiveData';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';

function WithheldAssignment({ assignmentId }: { assignmentId: string }): ReactNode {
  const assignment = useLiveDocument('assignments', assignmentId).data;
  return assignment && <AssignmentCard assignment={assignment} />;
}

export function ActivitiesScreen(): ReactNode {
  const { t } = useTranslator();
  const [tab, setTab] = useState<ActivityTab>('pending');
  // All three load, so that each tab is in the cache when the device goes offline.
  const pagesByTab = {
    pending: useAssignmentsInTab('pending'),
    overdue: useAssignmentsInTab('overdue'),
    done: useAssignmentsInTab('done'),
  };
  const withheldResponses = useLiveQuery(selectWithheldResponses(useUser().id)).data ?? [];
  const hasNothing =
    withheldResponses.length === 0 &&
    Object.values(pagesByTab).every((pages) => pages.data?.length === 0);

  const emptyState = (
    <EmptyState
      icon="clipboard"
      title={t(hasNothing ? 'activities.nothingSent' : `activities.empty.${tab}`)}
      body={t(`activities.emptyBody.${tab}`)}
    />
  );

  return (
    <Screen title={t('tab.Activities')} subtitle={t('activities.subtitle')}>
      <SyncNotices />
      <SegmentedTabs
        label={t('tab.Activities')}
        options={ACTIVITY_TABS}
        value={tab}
        getLabel={(option) => t(`activities.tab.${option}`)}
        onChange={setTab}
      />
      {tab === 'done' &&
        withheldResponses.map(({ id }) => <WithheldAssignment key={id} assignmentId={id} />)}
      <LiveContent source={pagesByTab[tab]}>
        {(assignments) => {
          if (assignments.length === 0) return emptyState;
          if (tab !== 'overdue')
            return assignments.map((assignment) => (
              <AssignmentCard key={assignment.id} assignment={assignment} />
            ));
          return (
            <>
              <Text variant="small" tone="subtle">
                {t('activities.overdueHint')}
              </Text>
              {groupBySeries(assignments).map((instances) => (
                <SeriesGroup key={instances[0].series_id} instances={instances} />
              ))}
            </>
          );
        }}
      </LiveContent>
      <LoadMore pages={pagesByTab[tab]} />
    </Screen>
  );
}
