import { getInitials } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from './Icon';
import { Text } from './Text';

/** `name` is null for a deleted user. */
export function Avatar({ name }: { name: string | null }): ReactNode {
  if (name === null) return <IconTile name="user-x" tone="subtle" />;
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-control bg-primary-tint"
    >
      <Text variant="small" weight="bold" tone="primary" maxFontSizeMultiplier={1.3}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
