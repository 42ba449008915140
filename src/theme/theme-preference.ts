import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_PREFERENCES = ['dark', 'light', 'system'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const useThemePreference = create<{ preference: ThemePreference }>()(
  persist(() => ({ preference: 'dark' as ThemePreference }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useIsThemePreferenceLoaded(): boolean {
  const { onFinishHydration, hasHydrated } = useThemePreference.persist;
  return useSyncExternalStore(onFinishHydration, hasHydrated);
}
