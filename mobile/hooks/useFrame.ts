import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from './useTheme';

/** Names the screen for the browser's tab, and says which insets the bars around it do not already cover. */
export function useFrame(title: string | undefined): { wide: boolean; isTab: boolean; top: number; bottom: number } {
  const navigation = useNavigation();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return { wide, isTab, top: wide ? 0 : insets.top, bottom: isTab && !wide ? 0 : insets.bottom };
}
