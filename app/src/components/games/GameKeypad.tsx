import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface GameKeyProps {
  label: string;
  icon?: IconName;
  width: `${number}%`;
  disabled?: boolean;
  onPress(): void;
}

export function GameKey({ label, icon, width, ...props }: GameKeyProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      layoutStyle={{ width, padding: 4 }}
      className="min-h-14 items-center justify-center rounded-control border border-outline bg-card"
      {...props}
    >
      {icon ? (
        <Icon name={icon} tone="text" size={24} />
      ) : (
        <Text variant="heading" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function GameKeypad({ children }: { children: ReactNode }): ReactNode {
  return <View className="-m-1 flex-row flex-wrap justify-end">{children}</View>;
}
