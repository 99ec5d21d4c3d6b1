import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '../../stores/toast';
import { KeyboardFooter } from '../ui/keyboard';
import { Text } from '../ui/Text';

const TAB_BAR_CLEARANCE = 92;

export function ToastHost(): ReactNode {
  const { message } = useToastStore();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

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
