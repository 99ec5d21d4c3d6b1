import {
  getTriageGroup,
  isAlertReason,
  needsReview,
  type Stored,
  type Summary,
} from '@entretempo/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOutboxRecords } from '../../hooks/useOutboxRecords';
import { useTranslator } from '../../hooks/useTranslator';
import { describeReason, joinDetails } from '../../i18n/descriptions';
import { TINT_CLASSES } from '../../theme/tokens';
import { SyncBadge } from '../sync/SyncBadge';
import { BadgeRow } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { getReasonStyle } from './reasonStyles';

export function AlertBanner({
  summary,
  onReview,
}: {
  summary: Stored<Summary>;
  onReview(): void;
}): ReactNode {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const queuedReview = useOutboxRecords('noteVersion').findLast(
    ({ payload }) => payload.link_id === summary.id && payload.review !== null,
  );
  if (summary.episodes.length === 0) return null;

  const tone = getTriageGroup(summary) === 'attention' ? 'alert' : 'watch';
  const silentSince = summary.indicators.lastCheckIn ?? summary.linked_on;
  const review = needsReview(summary) ? null : summary.episodes[0]?.review;

  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center justify-end gap-3 rounded-card p-4',
        TINT_CLASSES[tone],
      )}
    >
      <View className="shrink grow basis-[12rem] gap-2">
        <View className="flex-row flex-wrap gap-2">
          {summary.episodes.map(({ id, reason, opened_on }) => (
            <View key={id} className="shrink grow basis-[15rem] flex-row gap-2.5">
              <Icon name={getReasonStyle(reason).icon} tone={tone} size={18} />
              <View className="flex-1">
                <Text variant="small" weight="bold" tone={tone}>
                  {isAlertReason(reason)
                    ? t('alert.since', {
                        reason: t(`reason.${reason}.name`),
                        date: formatDate(reason === 'silence' ? silentSince : opened_on),
                      })
                    : t(`reason.${reason}.name`)}
                </Text>
                <Text variant="caption">{describeReason(reason, 'long', summary, translator)}</Text>
              </View>
            </View>
          ))}
        </View>
        {review && (
          <Text variant="caption" weight="bold">
            {joinDetails([
              t('review.reviewedOn', { date: formatDate(review.reviewed_on) }),
              t(`reviewAction.${review.action}`),
            ])}
          </Text>
        )}
        {queuedReview && queuedReview.state !== 'synced' && (
          <BadgeRow>
            <SyncBadge kind="noteVersion" id={queuedReview.id} />
          </BadgeRow>
        )}
      </View>
      <Button
        label={t(review ? 'review.again' : 'review.open')}
        variant={review ? 'secondary' : 'primary'}
        size="small"
        onPress={onReview}
      />
    </View>
  );
}
