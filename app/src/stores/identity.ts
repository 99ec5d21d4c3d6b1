import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { observeIdentity, type Identity } from '../services/auth/signIn';

interface IdentityState {
  identity: Identity | null;
}

/** Persisted because Firebase Auth waits for the network before it reports a restored login. */
export const useIdentityStore = create<IdentityState>()(
  persist((): IdentityState => ({ identity: null }), {
    name: 'identity',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function restoreIdentity(): Promise<void> {
  await useIdentityStore.persist.rehydrate();
  observeIdentity((identity) => {
    if (identity?.userId !== useIdentityStore.getState().identity?.userId)
      useIdentityStore.setState({ identity });
  });
}
