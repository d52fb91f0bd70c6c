import type { Marker } from '@nahstelle/contract';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { Marker as GoogleMarker, type LatLng, type MapMarker } from 'react-native-maps';
import { useTheme } from '@/hooks/useTheme';
import { MarkerFace, useMarkerLook } from './MarkerFace';

/** Long enough for the face to be laid out and drawn before it is frozen into a bitmap. */
const TRACK_MS = 400;
const MIDDLE = { x: 0.5, y: 0.5 };

export interface PinProps {
  /** The clustering library finds its markers by this prop. */
  coordinate: LatLng;
  members: Marker[];
  onPress: (members: Marker[]) => void;
}

const contentOf = ({ members }: PinProps): string => JSON.stringify(members);

/** Tracks its view only for a moment after each change of look: tracking all markers all the time makes the map lag. */
export const Pin = memo(
  function Pin({ coordinate, members, onPress }: PinProps): ReactNode {
    const look = useMarkerLook(members);
    const marker = useRef<MapMarker>(null);
    const drawing = JSON.stringify([look, useTheme().scheme]);
    const [frozen, setFrozen] = useState<string>();
    useEffect(() => {
      const timer = setTimeout(() => setFrozen(drawing), TRACK_MS);
      return () => clearTimeout(timer);
    }, [drawing]);
    return (
      <GoogleMarker
        ref={marker}
        coordinate={coordinate}
        anchor={MIDDLE}
        zIndex={look.highlighted ? 2 : 1}
        tracksViewChanges={frozen !== drawing}
        accessibilityLabel={look.label}
        stopPropagation
        onPress={() => onPress(members)}
      >
        <MarkerFace look={look} onLogoLoad={() => marker.current?.redraw()} />
      </GoogleMarker>
    );
  },
  (before, after) => before.onPress === after.onPress && contentOf(before) === contentOf(after)
);
