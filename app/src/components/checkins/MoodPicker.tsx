import { MOODS, type Mood } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MoodFace } from './MoodFace';

export function MoodPicker({
  value,
  onChange,
}: {
  value: Mood | null;
  onChange(mood: Mood): void;
}): ReactNode {
  const { t } = useTranslator();
  return (
    <View role="radiogroup" aria-label={t('checkIn.question')} className="-mx-2 flex-row">
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(mood)}
            layoutStyle={{ flex: 1 }}
            className="items-center gap-0.5 rounded-control"
          >
            <View className="h-14 justify-center">
              <MoodFace mood={mood} size={isSelected ? 54 : 48} isFilled={isSelected} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'bold' : 'regular'}
              tone={isSelected ? 'primary' : 'subtle'}
              maxFontSizeMultiplier={1.4}
              className="text-center"
            >
              {t(`mood.${mood}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
