import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onChange(!isChecked)}
      className="min-h-11 flex-row items-center gap-3 py-1"
    >
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center rounded-lg border-2',
          isChecked ? 'border-primary bg-primary' : 'border-outline bg-card',
        )}
      >
        {isChecked && <Icon name="check" tone="on-primary" size={16} />}
      </View>
      <Text variant="small" className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
