import { DAY_MS } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { useDismissals } from '../../hooks/useDraft';
import { useAchievements } from '../../hooks/useProgress';
import { useTranslator } from '../../hooks/useTranslator';
import { useDeviceStore } from '../../stores/device';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Entrance } from '../ui/Entrance';
import { Row } from '../ui/Row';
import { AchievementArt } from './AchievementArt';

const CELEBRATION_WINDOW_MS = 3 * DAY_MS;

export function AchievementCelebration(): ReactNode {
  const { t } = useTranslator();
  const now = useDeviceStore((device) => device.now);
  const { dismissedIds, dismiss } = useDismissals();
  const achievement = useAchievements().data?.find(
    ({ code, earned_at }) =>
      now - earned_at < CELEBRATION_WINDOW_MS && !dismissedIds.includes(code),
  );
  if (!achievement) return null;

  const { code } = achievement;
  return (
    <Entrance key={code}>
      <Card title={t('achievement.new')}>
        <Row
          leading={<AchievementArt code={code} isEarned />}
          title={t(`achievement.${code}.title`)}
          subtitle={t(`achievement.${code}.description`)}
          trailing={
            <Button
              label={t('common.close')}
              icon="x"
              size="icon"
              variant="soft"
              onPress={() => dismiss(code)}
            />
          }
        />
      </Card>
    </Entrance>
  );
}
