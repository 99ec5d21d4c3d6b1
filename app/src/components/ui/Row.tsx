import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/tokens';
import { TouchableCard } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function Row({ leading, title, subtitle, trailing, children }: RowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="small" tone="subtle">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const CHEVRON = <Icon name="chevron-right" />;

export function RowCard({
  onPress,
  isSelected,
  trailing = CHEVRON,
  ...row
}: RowProps & { onPress(): void; isSelected?: boolean }): ReactNode {
  return (
    <TouchableCard onPress={onPress} isSelected={isSelected}>
      <Row trailing={trailing} {...row} />
    </TouchableCard>
  );
}

interface MenuRowProps extends Pick<RowProps, 'title' | 'subtitle'> {
  icon: IconName;
  tone?: Tone;
  onPress(): void;
}

/** A row inside a card or a dialog. */
export function MenuRow({ icon, tone, onPress, ...row }: MenuRowProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Row leading={<IconTile name={icon} tone={tone} />} trailing={CHEVRON} {...row} />
    </Touchable>
  );
}
