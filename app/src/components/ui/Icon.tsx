import Feather from '@expo/vector-icons/Feather';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { TINT_CLASSES, type ColorToken, type Tone } from '../../theme/tokens';

export type IconName = keyof typeof Feather.glyphMap;

/** Decorative: the adjacent text or the control's label carries the meaning. */
export function Icon({
  name,
  tone = 'subtle',
  size = 20,
}: {
  name: IconName;
  tone?: ColorToken;
  size?: number;
}): ReactNode {
  return <Feather name={name} size={size} color={useAppearance().colors[tone]} aria-hidden />;
}

export function IconTile({ name, tone = 'primary' }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View
      className={clsx('h-11 w-11 items-center justify-center rounded-control', TINT_CLASSES[tone])}
    >
      <Icon name={name} tone={tone} />
    </View>
  );
}
