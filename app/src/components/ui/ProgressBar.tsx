import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Decorative: the adjacent text states the value. */
export function ProgressBar({
  fraction,
  isOnGradient = false,
}: {
  fraction: number;
  isOnGradient?: boolean;
}): ReactNode {
  return (
    <View
      aria-hidden
      className={clsx(
        'h-2 overflow-hidden rounded-full',
        isOnGradient ? 'bg-header-line' : 'bg-border',
      )}
    >
      <View
        className={clsx('h-2 rounded-full', isOnGradient ? 'bg-sun' : 'bg-primary')}
        style={{ width: `${Math.min(1, fraction) * 100}%` }}
      />
    </View>
  );
}
