import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** An idempotency key that stays the same across retries. Renew it after a success. */
export function useRequestId(): [requestId: string, renewRequestId: () => void] {
  const [requestId, setRequestId] = useState(randomUUID);
  return [requestId, () => setRequestId(randomUUID())];
}
