import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { fonts } from '@/constants/theme';
import { applyAppearance } from '@/services/appearance';
import { restoreCache } from '@/services/cache';
import { clearUpAfterSessions, restoreSession } from '@/services/session';
import { useDrafts } from '@/stores/drafts';
import { usePreferences } from '@/stores/preferences';
import { useSearchStore } from '@/stores/search';
import { useText } from './useText';
import { useTheme } from './useTheme';

void SplashScreen.preventAutoHideAsync();

const fontFiles = {
  [fonts.regular]: require('@/assets/fonts/Manrope-Regular.ttf'),
  [fonts.medium]: require('@/assets/fonts/Manrope-Medium.ttf'),
  [fonts.bold]: require('@/assets/fonts/Manrope-Bold.ttf'),
  Ionicons: require('@/assets/fonts/icons.ttf'),
};

/** Loads fonts and all that the device has stored. True once the first screen can be drawn. */
export function useStartup(): boolean {
  const [ready, setReady] = useState(false);
  const { scheme } = useTheme();
  const { locale } = useText();

  useEffect(() => applyAppearance(scheme, locale), [scheme, locale]);

  useEffect(() => {
    const stores = [usePreferences, useSearchStore, useDrafts].map((store) => store.persist.rehydrate());
    void Promise.allSettled([loadAsync(fontFiles), restoreSession().then(restoreCache), ...stores]).then(() =>
      setReady(true)
    );
  }, []);

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    return clearUpAfterSessions();
  }, [ready]);

  return ready;
}
