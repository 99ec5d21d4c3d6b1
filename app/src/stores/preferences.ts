import type { Language } from '@entretempo/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ColorScheme } from '../theme/tokens';

/** Settings of the device, in effect before sign-in too. */
export interface Preferences {
  language: Language | 'system';
  theme: ColorScheme | 'system';
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: 'system', theme: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
