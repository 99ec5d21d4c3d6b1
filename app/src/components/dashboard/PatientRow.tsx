import { needsReview, type Stored, type Summary } from '@entretempo/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { usePatientToday } from '../../hooks/usePatientToday';
import { useTranslator } from '../../hooks/useTranslator';
import { describeReason, formatAverageMood, formatPercentage } from '../../i18n/descriptions';
import { usePsychologistNavigation } from '../../navigation/routes';
import { MoodStrip } from '../charts/MoodStrip';
import { getReasonStyle } from '../followUp/reasonStyles';
import { Avatar } from '../ui/Avatar';
import { Badge, BadgeRow, UnreadBadge } from '../ui/Badge';
import { TouchableCard } from '../ui/Card';
import { Figure, FigureRow } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

function UnreadMark({ count }: { count: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="message-circle" tone="primary" />
      <UnreadBadge count={count} />
    </View>
  );
}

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
  const today = usePatientToday(summary.as_of);
  const { adherence, averageMood, lastCheckIn } = summary.indicators;

  const badges = summary.episodes.map(({ reason }) => (
    <Badge
      key={reason}
      {...getReasonStyle(reason)}
      label={describeReason(reason, 'short', summary, translator)}
    />
  ));
  if (badges.length > 0 && !needsReview(summary))
    badges.push(<Badge key="reviewed" tone="subtle" icon="check" label={t('review.reviewed')} />);
  if (summary.as_of < today)
    badges.push(
      <Badge
        key="stale"
        tone="subtle"
        icon="clock"
        label={t('dashboard.figuresFrom', { date: formatDate(summary.as_of) })}
      />,
    );
  const badgeCountUnderName = useAppearance().isNarrow ? 0 : 1;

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
          summary.unread_count > 0 ? (
            <UnreadMark count={summary.unread_count} />
          ) : (
            <Icon name="chevron-right" />
          )
        }
      >
        <BadgeRow>{badges.slice(0, badgeCountUnderName)}</BadgeRow>
      </Row>
      {badges.length > badgeCountUnderName && (
        <BadgeRow>{badges.slice(badgeCountUnderName)}</BadgeRow>
      )}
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
