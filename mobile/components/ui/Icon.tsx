import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';
import glyphs from '@/assets/fonts/icons.json';
import type { IconName } from '@/constants/statuses';
import type { Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Only the Ionicons in use; `npm run assets` cuts the font anew. */
const Ionicon = createIconSet(glyphs, 'Ionicons', require('@/assets/fonts/icons.ttf'));

export function Icon({
  name,
  size = 20,
  color = 'quiet',
}: {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}): ReactNode {
  return <Ionicon name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}
