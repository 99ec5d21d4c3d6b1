import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_SHADOW } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps {
  title?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" role="heading" aria-level={2} className="shrink">
      {children}
    </Text>
  );
}

export function Card({ title, accessory, className, children }: CardProps): ReactNode {
  return (
    <View
      className={clsx('gap-3 rounded-card border border-border bg-card p-4', className)}
      style={CARD_SHADOW}
    >
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <SectionTitle>{title}</SectionTitle>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

export function TouchableCard({
  isSelected = false,
  className,
  ...props
}: TouchableProps & { isSelected?: boolean }): ReactNode {
  return (
    <Touchable
      aria-current={isSelected}
      className={clsx(
        'rounded-card bg-card',
        isSelected
          ? 'border-2 border-primary px-[15px] py-[13px]'
          : 'border border-border px-4 py-3.5',
        className,
      )}
      style={CARD_SHADOW}
      {...props}
    />
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="mt-1 gap-2">
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}
