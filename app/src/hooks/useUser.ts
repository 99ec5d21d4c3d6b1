import type { CareLink, RecordAuthor, Stored, User } from '@entretempo/domain';
import { createContext, use } from 'react';
import { useDeviceStore } from '../stores/device';
import type { Live } from '../stores/liveData';
import { useLiveDocument } from './useLiveData';

export const UserContext = createContext<Stored<User> | null>(null);

export function useUser(): Stored<User> {
  const user = use(UserContext);
  if (!user) throw new Error('useUser() was called outside UserContext');
  return user;
}

export function useRecordAuthor(): RecordAuthor {
  const user = useUser();
  return { patientId: user.id, linkId: user.active_link_id };
}

/** `data` is null when the patient has no active link. */
export function useActiveLink(): Live<Stored<CareLink> | null> {
  const linkId = useUser().active_link_id;
  const link = useLiveDocument('careLinks', linkId);
  return linkId === null ? { ...link, data: null } : link;
}

/** False when the device is offline or the always-open profile listener has lost the server. */
export function useIsConnected(): boolean {
  const isOnline = useDeviceStore((device) => device.isOnline);
  const { errorCode } = useLiveDocument('users', useUser().id);
  return isOnline && errorCode !== 'unreachable';
}
