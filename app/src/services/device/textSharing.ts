import { Platform, Share } from 'react-native';

export { setStringAsync as copyText } from 'expo-clipboard';

export function canShareText(): boolean {
  return Platform.OS !== 'web' || 'share' in navigator;
}

export async function shareText(message: string): Promise<void> {
  // Browsers reject when the user closes the share sheet.
  await Share.share({ message }).catch(() => undefined);
}
