import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { observeSignedInUser } from '../services/auth/signIn';

interface Identity {
  userId: string | null;
}

/** Persisted because Firebase Auth waits for the network before it reports a restored login. */
export const useIdentityStore = create<Identity>()(
  persist((): Identity => ({ userId: null }), {
    name: 'identity',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function restoreIdentity(): Promise<void> {
  await useIdentityStore.persist.rehydrate();
  observeSignedInUser((userId) => useIdentityStore.setState({ userId }));
}
