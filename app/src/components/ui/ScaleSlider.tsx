import { SCALE_MAXIMUM } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { playHaptic } from '../../services/device/haptics';
import { getAdjustableProps } from './adjustable';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { ScrubArea } from './ScrubArea';
import { Text } from './Text';

interface ScaleSliderProps {
  label: string;
  /** Null until touched; 0 is a value. */
  value: number | null;
  onChange(value: number | null): void;
}

const THUMB_SIZE = 28;

export function ScaleSlider({ label, value, onChange }: ScaleSliderProps): ReactNode {
  const { t } = useTranslator();
  const [trackWidth, setTrackWidth] = useState(1);
  const fraction = (value ?? 0) / SCALE_MAXIMUM;
  const valueText =
    value === null ? t('scale.unset') : t('common.fraction', { value, total: SCALE_MAXIMUM });

  function handleScrub(x: number): void {
    const nextValue = Math.round(
      Math.min(1, Math.max(0, (x - THUMB_SIZE / 2) / trackWidth)) * SCALE_MAXIMUM,
    );
    if (nextValue === value) return;
    playHaptic('tap');
    onChange(nextValue);
  }

  return (
    <View>
      <View className="-mt-2 min-h-11 flex-row items-center justify-between">
        {value === null ? (
          <Text variant="small" tone="subtle">
            {t('scale.prompt')}
          </Text>
        ) : (
          <Text variant="heading" aria-hidden>
            {valueText}
          </Text>
        )}
        {value !== null && (
          <Button
            label={t('common.clear')}
            aria-label={`${t('common.clear')}: ${label}`}
            variant="ghost"
            size="small"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <ScrubArea onScrub={handleScrub}>
        <View
          {...getAdjustableProps({
            label,
            value,
            valueText,
            maximum: SCALE_MAXIMUM,
            initialValue: 0,
            onChange,
          })}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
          className="h-11 justify-center rounded-control px-3.5 web:cursor-pointer web:!touch-pan-y"
        >
          <ProgressBar fraction={fraction} />
          {value !== null && (
            <View
              className="absolute h-7 w-7 rounded-full border-[3px] border-primary bg-card"
              style={{ left: fraction * trackWidth }}
            />
          )}
        </View>
      </ScrubArea>
      <View aria-hidden className="-mt-1 flex-row justify-between px-2">
        {[0, SCALE_MAXIMUM / 2, SCALE_MAXIMUM].map((tick) => (
          <Text key={tick} variant="caption" tone="subtle">
            {tick}
          </Text>
        ))}
      </View>
    </View>
  );
}
