import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COLUMN_CLASSES, type HeaderProps } from './Header';

/** FlashList props for a list that reads from the top. */
export const LIST_PROPS = {
  keyExtractor: (item: { id: string }): string => item.id,
  // With anchoring, a row that moves to the top would be inserted out of sight.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { paddingVertical: 14 },
} as const;

export function ListCell({
  column = 'form',
  children,
}: Pick<HeaderProps, 'column'> & { children: ReactNode }): ReactNode {
  return <View className={clsx('gap-3 pb-2.5', COLUMN_CLASSES[column])}>{children}</View>;
}
