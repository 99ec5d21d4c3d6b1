import { createTextMatcher, sortSummaries, type Stored, type Summary } from '@entretempo/domain';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useActiveSummaries } from '../../hooks/useSummaries';
import { useTranslator } from '../../hooks/useTranslator';
import { usePsychologistNavigation } from '../../navigation/routes';
import { useToday } from '../../stores/device';
import { NoPatients } from '../dashboard/NoPatients';
import { Avatar } from '../ui/Avatar';
import { UnreadBadge } from '../ui/Badge';
import { NoMatches } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { LIST_PROPS, ListCell } from '../ui/list';
import { LiveContent } from '../ui/LiveContent';
import { RowCard } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';

function InboxRow({
  summary,
  isSelected,
}: {
  summary: Stored<Summary>;
  isSelected: boolean;
}): ReactNode {
  const { t, formatInstant } = useTranslator();
  const navigation = usePsychologistNavigation();
  const today = useToday();
  const { last_message: message, unread_count: count } = summary;
  const isOwn = message?.sender_id === summary.psychologist_id;

  return (
    <RowCard
      leading={<Avatar name={summary.patient_name} />}
      title={summary.patient_name}
      trailing={<UnreadBadge count={count} />}
      isSelected={isSelected}
      onPress={() => navigation.navigate('Thread', { linkId: summary.id })}
    >
      <Text
        variant="small"
        weight={count > 0 ? 'semibold' : 'regular'}
        tone={count > 0 ? 'text' : 'subtle'}
        numberOfLines={1}
      >
        {isOwn && `${t('thread.you')}: `}
        {message?.body ?? t('thread.emptyTitle')}
      </Text>
      {message && (
        <Text variant="caption" tone="subtle">
          {formatInstant(message.created_at, today)}
        </Text>
      )}
    </RowCard>
  );
}

export function Inbox({ selectedLinkId }: { selectedLinkId?: string }): ReactNode {
  const { t } = useTranslator();
  const summaries = useActiveSummaries();
  const [query, setQuery] = useState('');
  const matchesQuery = createTextMatcher(query);
  const threads = sortSummaries(summaries.data ?? [], 'name')
    .filter((summary) => matchesQuery(summary.patient_name))
    .sort(
      (first, second) =>
        (second.last_message?.created_at ?? 0) - (first.last_message?.created_at ?? 0),
    );

  return (
    <View className="flex-1">
      <Header
        title={t('tab.Inbox')}
        headerContent={
          <SearchField label={t('dashboard.search')} value={query} onChange={setQuery} isInHeader />
        }
      />
      <FlashList
        {...LIST_PROPS}
        data={threads}
        renderItem={({ item }) => (
          <ListCell>
            <InboxRow summary={item} isSelected={item.id === selectedLinkId} />
          </ListCell>
        )}
        ListEmptyComponent={
          <ListCell>
            <LiveContent source={summaries}>
              {(all) => (all.length === 0 ? <NoPatients /> : <NoMatches />)}
            </LiveContent>
          </ListCell>
        }
      />
    </View>
  );
}
