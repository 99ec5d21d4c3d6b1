import { getNextStreakTarget } from '@entretempo/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { useProgress, useStreak } from '../../hooks/useProgress';
import { useTranslator } from '../../hooks/useTranslator';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function StreakMeter(): ReactNode {
  const { t } = useTranslator();
  const { isWide } = useAppearance();
  const progress = useProgress().data;
  const streak = useStreak();
  const longestStreak = Math.max(streak, progress?.longest_streak ?? 0);
  const target = getNextStreakTarget(longestStreak);
  const streakText = streak === 0 ? t('streak.none') : t('streak.days', { count: streak });

  return (
    <View
      className={clsx(
        'gap-2.5 rounded-control border border-header-line p-3.5',
        isWide ? 'bg-header-end' : 'bg-header-shade',
      )}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="small" weight="bold" tone="on-header">
          {progress ? streakText : t('streak.title')}
        </Text>
        {progress && (
          <Text variant="caption" tone="on-header">
            {target
              ? t('streak.nextTarget', { target })
              : t('streak.longest', { value: longestStreak })}
          </Text>
        )}
      </View>
      <ProgressBar fraction={progress ? streak / (target ?? longestStreak) : 0} isOnGradient />
    </View>
  );
}
