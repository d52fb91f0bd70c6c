import type { Geo } from '@nahstelle/contract';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { mapAvailable } from '@/constants/config';
import { sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { boundsAround, diagonalKm, type Bounds } from '@/utils/bounds';
import { PinCanvas } from './PinCanvas';

/** A small map of one or more sites. Nothing on a phone without a Maps key. */
export function SiteMap({ pins, onPinMove }: { pins: Geo[]; onPinMove?: (geo: Geo) => void }): ReactNode {
  const { colors } = useTheme();
  const area = JSON.stringify(boundsAround(pins, Math.max(onPinMove ? 1 : 2.5, diagonalKm(boundsAround(pins, 0)) / 5)));
  const focus = useMemo(() => JSON.parse(area) as Bounds, [area]);
  if (!mapAvailable || !pins.length) return null;
  return (
    <View
      style={{
        height: onPinMove ? 260 : 190,
        borderRadius: sizes.radius,
        borderWidth: 1,
        borderColor: colors.hairline,
        overflow: 'hidden',
        pointerEvents: onPinMove ? 'auto' : 'none',
      }}
    >
      <PinCanvas pins={pins} focus={focus} onPinMove={onPinMove} />
    </View>
  );
}
