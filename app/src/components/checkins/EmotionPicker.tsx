import { EMOTIONS, LIMITS, type Emotion } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { EMOTION_EMOJIS } from '../../i18n/descriptions';
import { showToast } from '../../stores/toast';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

/** Six pleasant and six difficult emotions. */
const INITIAL_EMOTIONS: readonly Emotion[] = EMOTIONS.slice(0, 12);

export function EmotionPicker({
  value,
  onChange,
}: {
  value: Emotion[];
  onChange(emotions: Emotion[]): void;
}): ReactNode {
  const { t } = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && value.some((emotion) => !INITIAL_EMOTIONS.includes(emotion)))
    setIsExpanded(true);

  function toggleEmotion(emotion: Emotion): void {
    if (value.includes(emotion)) onChange(value.filter((selected) => selected !== emotion));
    else if (value.length < LIMITS.emotionCount) onChange([...value, emotion]);
    else showToast(t('checkIn.emotionLimit', { limit: LIMITS.emotionCount }));
  }

  return (
    <Card
      title={t('checkIn.emotions')}
      accessory={
        <Text variant="caption" tone="subtle">
          {t('common.fraction', { value: value.length, total: LIMITS.emotionCount })}
        </Text>
      }
    >
      <View role="group" aria-label={t('checkIn.emotions')} className="flex-row flex-wrap gap-1.5">
        {(isExpanded ? EMOTIONS : INITIAL_EMOTIONS).map((emotion) => (
          <Chip
            key={emotion}
            role="checkbox"
            emoji={EMOTION_EMOJIS[emotion]}
            label={t(`emotion.${emotion}`)}
            isChecked={value.includes(emotion)}
            onPress={() => toggleEmotion(emotion)}
          />
        ))}
        {!isExpanded && (
          <Button
            label={t('checkIn.moreEmotions')}
            variant="ghost"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Card>
  );
}
