import type { Locale } from '@nahstelle/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Scheme } from '@/constants/theme';

interface Preferences {
  theme: Scheme | 'system';
  language: Locale | 'system';
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  })
);

const deviceLocale: Locale =
  getLocales().find(({ languageCode }) => languageCode === 'de' || languageCode === 'en')?.languageCode === 'de'
    ? 'de'
    : 'en';

export function localeOf({ language }: Preferences): Locale {
  return language === 'system' ? deviceLocale : language;
}

export function currentLocale(): Locale {
  return localeOf(usePreferences.getState());
}
