import type { Marker } from '@nahstelle/contract';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import ClusteredMapView from 'react-native-map-clustering';
import {
  Circle,
  Marker as GoogleMarker,
  type default as MapView,
  type LatLng,
  type MapMarker,
} from 'react-native-maps';
import type Supercluster from 'supercluster';
import { useTheme } from '@/hooks/useTheme';
import { clusterKey, markerKey } from '@/utils/markers';
import { CLUSTER_RADIUS, MAX_ZOOM, type MapCanvasProps } from './canvas';
import { googleMapProps, toBounds, toLatLng, toRegion } from './googleMap';
import { MarkerFace, useMarkerLook } from './MarkerFace';

/** Long enough for the face to be laid out and drawn before it is frozen into a bitmap. */
const TRACK_MS = 400;
const MIDDLE = { x: 0.5, y: 0.5 };

interface PinProps {
  /** The clustering library finds its markers by this prop. */
  coordinate: LatLng;
  members: Marker[];
  onPress: (members: Marker[]) => void;
}

const contentOf = ({ members }: PinProps): string => JSON.stringify(members);

/** Tracks its view only for a moment after each change of look: tracking all markers all the time makes the map lag. */
const Pin = memo(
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

export const MapCanvas = memo(function MapCanvas({
  markers,
  circle,
  focus,
  covered,
  onViewportChange,
  onMarkerPress,
  onBackgroundPress,
}: MapCanvasProps): ReactNode {
  const { scheme, colors } = useTheme();
  const map = useRef<MapView>(null);
  const index = useRef<Supercluster<PinProps>>(null);
  const [initialRegion] = useState(() => toRegion(focus));
  // Android throws if the camera or the padding is set before the map is ready.
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready) map.current?.animateToRegion(toRegion(focus), 300);
  }, [ready, focus]);

  // One memoised array as the only child: the library rebuilds its index whenever `children` changes identity.
  const children = useMemo(() => {
    const pins = markers.map((marker) => (
      <Pin key={markerKey(marker)} coordinate={toLatLng(marker)} members={[marker]} onPress={onMarkerPress} />
    ));
    if (!circle) return pins;
    const around = { center: toLatLng(circle.centre), strokeColor: colors.mark };
    return [
      ...pins,
      <Circle
        key="radius"
        {...around}
        radius={circle.radiusKm * 1000}
        strokeWidth={2}
        fillColor={`${colors.mark}10`}
      />,
      <Circle key="centre" {...around} radius={20} strokeWidth={10} fillColor={colors.mark} />,
    ];
  }, [markers, circle, colors, onMarkerPress]);

  // The library counts markers; a cluster here counts postings.
  const renderCluster = useCallback(
    ({ id, geometry }: Supercluster.ClusterFeature<object>): ReactNode => {
      const members =
        index.current?.getLeaves(Number(id), Infinity).flatMap(({ properties }) => properties.members) ?? [];
      const [longitude = 0, latitude = 0] = geometry.coordinates;
      return (
        <Pin key={clusterKey(members)} coordinate={{ latitude, longitude }} members={members} onPress={onMarkerPress} />
      );
    },
    [onMarkerPress]
  );

  return (
    <ClusteredMapView
      {...googleMapProps(scheme)}
      mapRef={(view) => void (map.current = view as unknown as MapView)}
      superClusterRef={index}
      initialRegion={initialRegion}
      mapPadding={ready ? { ...covered, left: 0, right: 0 } : undefined}
      radius={CLUSTER_RADIUS / 2}
      extent={256}
      maxZoom={MAX_ZOOM}
      animationEnabled={false}
      spiralEnabled={false}
      renderCluster={renderCluster}
      onMapReady={() => setReady(true)}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onBackgroundPress()}
      onRegionChangeComplete={(region, details) => onViewportChange(toBounds(region), details.isGesture ?? false)}
    >
      {children}
    </ClusteredMapView>
  );
});
