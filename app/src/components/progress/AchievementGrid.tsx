import {
  ACHIEVEMENT_CODES,
  ACHIEVEMENT_TARGETS,
  measureAchievements,
  toLocalDate,
  type Progress,
} from '@entretempo/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAchievements, useStreak } from '../../hooks/useProgress';
import { useTranslator } from '../../hooks/useTranslator';
import { useToday } from '../../stores/device';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { AchievementArt } from './AchievementArt';

export function AchievementGrid({ progress }: { progress: Progress }): ReactNode {
  const { t, formatDay } = useTranslator();
  const today = useToday();
  const achievements = useAchievements().data ?? [];
  const values = measureAchievements(progress, useStreak());

  return (
    <Card title={t('progress.achievements')}>
      {achievements.length === 0 && (
        <Text variant="small" tone="subtle">
          {t('progress.noAchievements')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {ACHIEVEMENT_CODES.map((code) => {
          const earned = achievements.find((achievement) => achievement.code === code);
          const total = ACHIEVEMENT_TARGETS[code];
          const value = Math.min(values[code], total);
          return (
            <View
              key={code}
              className="grow basis-[7.5rem] items-center gap-1 rounded-control bg-background p-3"
            >
              <AchievementArt code={code} isEarned={earned !== undefined} />
              <Text variant="small" weight="bold" className="text-center">
                {t(`achievement.${code}.title`)}
              </Text>
              <Text variant="caption" tone="subtle" className="mb-1 grow text-center">
                {t(`achievement.${code}.description`)}
              </Text>
              {earned ? (
                <Badge
                  tone="success"
                  icon="check"
                  label={formatDay(toLocalDate(earned.earned_at), today)}
                />
              ) : (
                <View className="w-full gap-1">
                  <ProgressBar fraction={value / total} />
                  <Text variant="caption" tone="subtle" className="text-center">
                    {t('common.fraction', { value, total })}
                  </Text>
                </View>
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
}
