import { StyleSheet, useWindowDimensions } from 'react-native';
import { palettes, sizes, type Colors, type Scheme } from '@/constants/theme';
import { usePreferences } from '@/stores/preferences';
import { useSystemScheme } from './useSystemScheme';

export function useTheme(): { scheme: Scheme; colors: Colors } {
  const chosen = usePreferences(({ theme }) => theme);
  const system = useSystemScheme();
  const scheme = chosen === 'system' ? system : chosen;
  return { scheme, colors: palettes[scheme] };
}

/** Makes a hook for a style sheet that is built once for each theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  return function useStyles() {
    const { scheme, colors } = useTheme();
    return (sheets[scheme] ??= StyleSheet.create(build(colors)));
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideFrom;
}
