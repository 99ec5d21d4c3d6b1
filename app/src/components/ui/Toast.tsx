import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '../../stores/toast';
import { KeyboardFooter } from './keyboard';
import { Text } from './Text';

const TAB_BAR_CLEARANCE = 92;

/** Shows the current toast. A modal covers the root's, so it renders its own. */
export function Toast(): ReactNode {
  const { message } = useToastStore();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="status"
      className="absolute inset-x-4 items-center"
      style={{ bottom: bottom + TAB_BAR_CLEARANCE, pointerEvents: 'none' }}
    >
      <KeyboardFooter>
        {message !== null && (
          <View className="max-w-[480px] rounded-control bg-text px-5 py-3">
            <Text variant="small" weight="semibold" tone="background">
              {message}
            </Text>
          </View>
        )}
      </KeyboardFooter>
    </View>
  );
}
