import type { Geo } from '@nahstelle/contract';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { default as MapView, MapViewProps } from 'react-native-maps';
import { boundsAround, type Bounds } from '@/utils/bounds';
import { toLatLng, toRegion } from './googleMap';

const MOVE_MS = 300;

type CameraProps = Pick<MapViewProps, 'initialRegion' | 'onMapReady' | 'onLayout' | 'onRegionChangeStart'>;

/** Moves the camera whenever `focus` changes. `padding` is the height that the map keeps free for controls. */
export function useGoogleCamera(map: RefObject<MapView | null>, focus: Bounds | Geo, padding = 0): CameraProps {
  const [initialRegion] = useState(() => toRegion(Array.isArray(focus) ? focus : boundsAround([focus], 1)));
  // Android's map stops while another screen is showing, and then gets ready again. It may have missed a move.
  const [timesReady, setTimesReady] = useState(0);
  // Android throws when it is to fit an area into a map that has no room.
  const [hasRoom, setHasRoom] = useState(false);
  const asked = useRef<typeof focus>(null);
  const followed = useRef<typeof focus>(null);

  useEffect(() => {
    if (!timesReady || !hasRoom || followed.current === focus) return;
    asked.current = focus;
    followed.current = null;
    if (Array.isArray(focus)) map.current?.animateToRegion(toRegion(focus), MOVE_MS);
    else map.current?.animateCamera({ center: toLatLng(focus) }, { duration: MOVE_MS });
  }, [map, timesReady, hasRoom, focus]);

  return {
    initialRegion,
    onMapReady: () => setTimesReady((times) => times + 1),
    onLayout: ({ nativeEvent: { layout } }) => setHasRoom(layout.width > 0 && layout.height > padding),
    onRegionChangeStart: () => void (followed.current = asked.current),
  };
}
