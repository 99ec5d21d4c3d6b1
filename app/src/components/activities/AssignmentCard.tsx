import { countDaysBetween, type Assignment, type Stored } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { describeDueDate } from '../../i18n/descriptions';
import { usePatientNavigation } from '../../navigation/routes';
import { useToday } from '../../stores/device';
import { SyncBadge } from '../sync/SyncBadge';
import { Badge, BadgeRow } from '../ui/Badge';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/Icon';
import { RowCard } from '../ui/Row';
import { Text } from '../ui/Text';
import { ITEM_STYLES } from './itemStyles';

export function AssignmentCard({ assignment }: { assignment: Stored<Assignment> }): ReactNode {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const navigation = usePatientNavigation();
  const today = useToday();
  const {
    id,
    status,
    submitted_on,
    template_snapshot: { title, items },
  } = assignment;
  const isUrgent =
    submitted_on === null &&
    status !== 'cancelled' &&
    countDaysBetween(today, assignment.due_date) <= 1;

  return (
    <RowCard
      leading={
        status === 'done' ? (
          <IconTile name="check" tone="success" />
        ) : (
          <IconTile name={ITEM_STYLES[items[0]?.type ?? 'text'].icon} />
        )
      }
      title={title}
      onPress={() => navigation.navigate('Activity', { assignmentId: id })}
    >
      <Text
        variant="small"
        weight={isUrgent ? 'semibold' : 'regular'}
        tone={isUrgent ? 'watch' : 'subtle'}
      >
        {submitted_on
          ? t('activity.submittedOn', { date: formatDate(submitted_on) })
          : describeDueDate(assignment, today, translator)}
      </Text>
      <BadgeRow>
        {status === 'draft' && <Badge label={t('status.draft')} />}
        {status === 'cancelled' ? (
          <Badge tone="subtle" label={t('activity.withheldTitle')} />
        ) : (
          <SyncBadge kind="response" id={id} />
        )}
      </BadgeRow>
    </RowCard>
  );
}

/** Shows the latest instance of a series and folds the earlier ones. */
export function SeriesGroup({
  instances: [latest, ...earlier],
}: {
  instances: [Stored<Assignment>, ...Stored<Assignment>[]];
}): ReactNode {
  const { t } = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="gap-1">
      <AssignmentCard assignment={latest} />
      {earlier.length > 0 && (
        <Button
          label={t('activities.earlierCount', { count: earlier.length })}
          aria-expanded={isExpanded}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="ghost"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && (
        <View className="gap-2 pl-4">
          {earlier.map((assignment) => (
            <AssignmentCard key={assignment.id} assignment={assignment} />
          ))}
        </View>
      )}
    </View>
  );
}
