import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { callFunction } from '../services/backend/callFunction';
import { toErrorCode } from '../services/errors';
import { useDeviceStore } from '../stores/device';

const RETRY_DELAY_MS = 5000;

/** Marks messages read up to `lastSeenMessageId`, while the thread is focused and in the foreground. */
export function useReadReceipts(lastSeenMessageId: string | undefined): void {
  const isFocused = useIsFocused();
  const canReport = useDeviceStore((device) => device.isForeground && device.isOnline);

  useEffect(() => {
    if (!lastSeenMessageId || !isFocused || !canReport) return;
    const input = { lastSeenMessageId };
    let isActive = true;
    function reportSeen(): void {
      if (!isActive) return;
      callFunction('markMessagesRead', input).catch((error: unknown) => {
        if (toErrorCode(error) === 'unreachable') setTimeout(reportSeen, RETRY_DELAY_MS);
      });
    }
    reportSeen();
    return () => {
      isActive = false;
    };
  }, [lastSeenMessageId, isFocused, canReport]);
}
