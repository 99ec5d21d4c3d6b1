import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  emoji?: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress(): void;
}

export interface ChoiceProps<T> {
  /** The accessible name of the group. */
  label: string;
  options: readonly T[];
  value: T | null;
  getLabel(option: T): string;
  onChange(option: NoInfer<T>): void;
}

export function Chip({ label, emoji, role, isChecked, onPress }: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      className={clsx(
        'min-h-11 min-w-11 items-center justify-center rounded-card px-3 py-1',
        isChecked ? 'bg-primary' : 'bg-muted',
      )}
    >
      <Text
        variant="small"
        weight="semibold"
        tone={isChecked ? 'on-primary' : 'text'}
        className="tracking-[-0.3px]"
      >
        {emoji ? `${emoji} ${label}` : label}
      </Text>
    </Touchable>
  );
}

export function ChipGroup<T extends string | number>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: ChoiceProps<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-1.5">
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          isChecked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
