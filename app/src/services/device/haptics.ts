import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Platform } from 'react-native';

const PLAYERS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  miss: () => notificationAsync(NotificationFeedbackType.Warning),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(kind: keyof typeof PLAYERS): void {
  // Browsers offer only a coarse vibration. On phones the call rejects without haptic hardware.
  if (Platform.OS !== 'web') PLAYERS[kind]().catch(() => undefined);
}
