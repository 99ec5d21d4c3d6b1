import { groupBySeries, selectUnsubmittedResponses } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { AssignmentCard, SeriesGroup } from '../../components/activities/AssignmentCard';
import { SyncNotices } from '../../components/sync/SyncNotices';
import { EmptyState } from '../../components/ui/EmptyState';
import { LiveContent, LoadMore } from '../../components/ui/LiveContent';
import { Screen } from '../../components/ui/Screen';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { Text } from '../../components/ui/Text';
import { ACTIVITY_TABS, useAssignmentsInTab, type ActivityTab } from '../../hooks/useAssignments';
import { useLiveDocument } from '../../hooks/useLiveData';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';

const RESPONSE_PAGE_SIZE = 20;

/** A cancelled activity is listed only to keep its unsent answers within reach. */
function CancelledAssignment({ assignmentId }: { assignmentId: string }): ReactNode {
  const assignment = useLiveDocument('assignments', assignmentId).data;
  return assignment?.status === 'cancelled' && <AssignmentCard assignment={assignment} />;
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
  const unsubmitted = usePagedQuery(selectUnsubmittedResponses(useUser().id), RESPONSE_PAGE_SIZE);
  const hasNothing =
    !unsubmitted.data?.length &&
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
      {tab === 'done' && (
        <>
          {unsubmitted.data?.map(({ id }) => (
            <CancelledAssignment key={id} assignmentId={id} />
          ))}
          <LoadMore pages={unsubmitted} />
        </>
      )}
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
