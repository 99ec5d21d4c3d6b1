import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedTabs<T extends string | number>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: ChoiceProps<T>): ReactNode {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="max-w-full flex-row flex-wrap rounded-control bg-muted"
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option)}
            layoutStyle={{ flexGrow: 1 }}
            className="min-h-11 min-w-12 p-[3px]"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[13px] border px-1',
                isSelected ? 'border-border bg-card' : 'border-transparent',
              )}
            >
              <Text
                variant="small"
                weight="semibold"
                tone={isSelected ? 'primary' : 'subtle'}
                className="tracking-[-0.2px]"
              >
                {getLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
