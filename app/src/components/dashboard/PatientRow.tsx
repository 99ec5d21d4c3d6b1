import {
  getLaterDate,
  isAlertReason,
  needsReview,
  type Stored,
  type Summary,
} from '@entretempo/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { describeReason, formatAverageMood, formatPercentage } from '../../i18n/descriptions';
import { usePsychologistNavigation } from '../../navigation/routes';
import { useToday } from '../../stores/device';
import { MoodStrip } from '../charts/MoodStrip';
import { Avatar } from '../ui/Avatar';
import { Badge, BadgeRow, CountBadge } from '../ui/Badge';
import { TouchableCard } from '../ui/Card';
import { Figure, FigureRow } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

export const PatientRow = memo(function PatientRow({
  summary,
  isSelected,
}: {
  summary: Stored<Summary>;
  isSelected: boolean;
}): ReactNode {
  const translator = useTranslator();
  const { t, formatDate, formatDay } = translator;
  const navigation = usePsychologistNavigation();
  const today = getLaterDate(useToday(), summary.as_of);
  const { adherence, averageMood, lastCheckIn } = summary.indicators;
  const unreadCount = summary.unread_count;

  return (
    <TouchableCard
      isSelected={isSelected}
      className="gap-2"
      onPress={() => navigation.navigate('Patient', { linkId: summary.id })}
    >
      <Row
        leading={<Avatar name={summary.patient_name} />}
        title={summary.patient_name}
        trailing={
          unreadCount > 0 ? (
            <View className="flex-row items-center gap-1">
              <Icon name="message-circle" tone="primary" />
              <CountBadge
                count={unreadCount}
                label={t('thread.unreadCount', { count: unreadCount })}
              />
            </View>
          ) : (
            <Icon name="chevron-right" />
          )
        }
      >
        <BadgeRow>
          {summary.episodes.map(({ reason }) => (
            <Badge
              key={reason}
              tone={isAlertReason(reason) ? 'alert' : 'watch'}
              icon={isAlertReason(reason) ? 'alert-triangle' : 'trending-down'}
              label={describeReason(reason, 'short', summary, translator)}
            />
          ))}
          {summary.episodes.length > 0 && !needsReview(summary) && (
            <Badge tone="subtle" icon="check" label={t('review.reviewed')} />
          )}
          {summary.as_of < today && (
            <Badge
              tone="subtle"
              icon="clock"
              label={t('dashboard.figuresFrom', { date: formatDate(summary.as_of) })}
            />
          )}
        </BadgeRow>
      </Row>
      <FigureRow>
        <Figure size="small" label={t('adherence.title')} value={formatPercentage(adherence)} />
        <Figure
          size="small"
          label={t('dashboard.weekMood')}
          value={formatAverageMood(averageMood, translator)}
        />
        <Figure
          size="small"
          label={t('dashboard.lastCheckIn')}
          value={lastCheckIn && formatDay(lastCheckIn, today)}
        />
        <MoodStrip moods={summary.daily_moods} />
      </FigureRow>
    </TouchableCard>
  );
});
