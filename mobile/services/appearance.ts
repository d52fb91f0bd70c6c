import type { Locale } from '@nahstelle/contract';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { palettes, type Scheme } from '@/constants/theme';

/** Tells what surrounds the app's own views which look and language they have. */
export function applyAppearance(scheme: Scheme, _locale: Locale): void {
  void setBackgroundColorAsync(palettes[scheme].page);
}
