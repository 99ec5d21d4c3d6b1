import {
  createTextMatcher,
  getTriageGroup,
  sortSummaries,
  TRIAGE_GROUPS,
  type SortOrder,
  type Stored,
  type Summary,
  type TriageGroup,
} from '@entretempo/domain';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useActiveSummaries } from '../../hooks/useSummaries';
import { useTranslator } from '../../hooks/useTranslator';
import { useIsConnected } from '../../hooks/useUser';
import { usePsychologistNavigation } from '../../navigation/routes';
import { useToday } from '../../stores/device';
import { InviteList } from '../invites/InviteList';
import { UndeliveredInviteNotice } from '../invites/UndeliveredInviteNotice';
import { BlockedReminderBanner } from '../reminders/BlockedReminderBanner';
import { SyncNotices } from '../sync/SyncNotices';
import { Button } from '../ui/Button';
import { SectionTitle } from '../ui/Card';
import { NoMatches } from '../ui/EmptyState';
import { Header, HeaderAction } from '../ui/Header';
import { LIST_PROPS, ListCell } from '../ui/list';
import { LiveContent } from '../ui/LiveContent';
import { SearchField } from '../ui/SearchField';
import { ArchivedList } from './ArchivedList';
import { DashboardFilters } from './DashboardFilters';
import { PATIENT_FILTERS, type DashboardView } from './dashboardViews';
import { NoPatients } from './NoPatients';
import { PatientRow } from './PatientRow';

/** Approximate. Rendering one row beyond the viewport keeps a search keystroke cheap. */
const ROW_HEIGHT = 130;

type ListItem = Stored<Summary> | { id: string; group: TriageGroup };

function buildListItems(
  summaries: Stored<Summary>[],
  view: DashboardView,
  query: string,
): ListItem[] {
  if (view === 'invites' || view === 'archived') return [];
  const matchesQuery = createTextMatcher(query);
  const matches = summaries
    .filter(PATIENT_FILTERS[view])
    .filter((summary) => matchesQuery(summary.patient_name));
  return TRIAGE_GROUPS.flatMap((group) => {
    const members = matches.filter((summary) => getTriageGroup(summary) === group);
    return members.length > 0 ? [{ id: group, group }, ...members] : [];
  });
}

/** Says how many need attention while live, and otherwise how old the list is. */
function useStatusLine(): string | undefined {
  const { t, formatInstant } = useTranslator();
  const { data, isLive, updatedAt } = useActiveSummaries();
  const isConnected = useIsConnected();
  const today = useToday();
  if (!data || !updatedAt) return undefined;
  if (!isLive || !isConnected)
    return t('dashboard.lastUpdated', { time: formatInstant(updatedAt, today) });
  return data.length > 0
    ? t('dashboard.attentionCount', {
        count: data.filter(PATIENT_FILTERS.alerts).length,
        total: data.length,
      })
    : undefined;
}

function PatientList({
  query,
  selectedLinkId,
}: {
  query: string;
  selectedLinkId?: string;
}): ReactNode {
  const { t } = useTranslator();
  const summaries = useActiveSummaries();
  const [view, setView] = useState<DashboardView>('all');
  const [sortOrder, setSortOrder] = useState<SortOrder>('priority');

  const sorted = useMemo(
    () => sortSummaries(summaries.data ?? [], sortOrder),
    [summaries.data, sortOrder],
  );
  const items = useMemo(() => buildListItems(sorted, view, query), [sorted, view, query]);

  function renderFooter(): ReactNode {
    if (view === 'invites') return <InviteList query={query} />;
    if (view === 'archived') return <ArchivedList query={query} selectedLinkId={selectedLinkId} />;
    return (
      <>
        {items.length === 0 && (
          <LiveContent source={summaries}>
            {(all) => (all.length === 0 ? <NoPatients /> : <NoMatches />)}
          </LiveContent>
        )}
        <Button
          label={t('archive.showList')}
          icon="archive"
          variant="ghost"
          size="small"
          onPress={() => setView('archived')}
        />
      </>
    );
  }

  return (
    <FlashList
      {...LIST_PROPS}
      data={items}
      drawDistance={ROW_HEIGHT}
      getItemType={(item) => ('group' in item ? 'title' : 'patient')}
      renderItem={({ item }) => (
        <ListCell>
          {'group' in item ? (
            <SectionTitle>{t(`group.${item.group}`)}</SectionTitle>
          ) : (
            <PatientRow summary={item} isSelected={item.id === selectedLinkId} />
          )}
        </ListCell>
      )}
      ListHeaderComponent={
        <ListCell>
          <SyncNotices />
          <BlockedReminderBanner />
          <DashboardFilters
            summaries={summaries.data}
            view={view}
            sortOrder={sortOrder}
            onViewChange={setView}
            onSortOrderChange={setSortOrder}
          />
          {view !== 'invites' && <UndeliveredInviteNotice onView={() => setView('invites')} />}
        </ListCell>
      }
      ListFooterComponent={<ListCell>{renderFooter()}</ListCell>}
    />
  );
}

export function Dashboard({ selectedLinkId }: { selectedLinkId?: string }): ReactNode {
  const { t } = useTranslator();
  const navigation = usePsychologistNavigation();
  const [typedQuery, setTypedQuery] = useState('');

  return (
    <View className="flex-1">
      <Header
        title={t('tab.Patients')}
        subtitle={useStatusLine()}
        actions={
          <HeaderAction
            label={t('invite.title')}
            icon="user-plus"
            onPress={() => navigation.navigate('InvitePatient')}
          />
        }
        headerContent={
          <SearchField
            label={t('dashboard.search')}
            value={typedQuery}
            onChange={setTypedQuery}
            isInHeader
          />
        }
      />
      <PatientList query={typedQuery.trim()} selectedLinkId={selectedLinkId} />
    </View>
  );
}
