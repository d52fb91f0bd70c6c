import type { Marker } from '@nahstelle/contract';
import { Fragment, memo, useMemo, useRef, useState, type ReactNode } from 'react';
import ClusteredMapView from 'react-native-map-clustering';
import { Circle, type default as MapView } from 'react-native-maps';
import type Supercluster from 'supercluster';
import { useTheme } from '@/hooks/useTheme';
import { clusterKey, markerKey } from '@/utils/markers';
import { CLUSTER_RADIUS, MAX_ZOOM, type MapCanvasProps } from './canvas';
import { googleMapProps, toBounds, toLatLng } from './googleMap';
import { Pin, type PinProps } from './Pin';
import { useGoogleCamera } from './useGoogleCamera';

type Slots = (Marker | undefined)[];

/**
 * The markers, each keeping its index for as long as it stays. After a change, the library draws one frame with the
 * old indexes and the new children, in which any marker that had shifted would blink.
 */
function useSlots(markers: Marker[]): Slots {
  const [known, setKnown] = useState({ markers, slots: markers as Slots });
  if (known.markers === markers) return known.slots;
  const byKey = new Map(markers.map((marker) => [markerKey(marker), marker]));
  const oldKeys = new Set(known.markers.map(markerKey));
  const added = markers.filter((marker) => !oldKeys.has(markerKey(marker)));
  const slots = known.slots.map((old) => (old ? byKey.get(markerKey(old)) : added.pop())).concat(added);
  setKnown({ markers, slots });
  return slots;
}

function membersOf(index: Supercluster<PinProps> | null, clusterId: number): Marker[] {
  try {
    return index?.getLeaves(clusterId, Infinity).flatMap(({ properties }) => properties.members) ?? [];
  } catch {
    // A move that ends just as the index is rebuilt brings clusters of the old one. The next move replaces them.
    return [];
  }
}

function SearchCircle({ circle }: Pick<MapCanvasProps, 'circle'>): ReactNode {
  const { mark } = useTheme().colors;
  if (!circle) return null;
  const around = { center: toLatLng(circle.centre), strokeColor: mark };
  return (
    <>
      <Circle {...around} radius={circle.radiusKm * 1000} strokeWidth={2} fillColor={`${mark}10`} />
      <Circle {...around} radius={20} strokeWidth={10} fillColor={mark} />
    </>
  );
}

export const MapCanvas = memo(function MapCanvas({
  markers,
  circle,
  focus,
  covered,
  onViewportChange,
  onMarkerPress,
  onBackgroundPress,
}: MapCanvasProps): ReactNode {
  const { scheme } = useTheme();
  const map = useRef<MapView>(null);
  const index = useRef<Supercluster<PinProps>>(null);
  const camera = useGoogleCamera(map, focus, covered.top + covered.bottom);
  const slots = useSlots(markers);

  // One memoised array as the only child: the library rebuilds its index whenever `children` changes identity.
  const children = useMemo(
    () => [
      <SearchCircle key="circle" circle={circle} />,
      ...slots.map((marker, slot) =>
        marker ? (
          <Pin key={markerKey(marker)} coordinate={toLatLng(marker)} members={[marker]} onPress={onMarkerPress} />
        ) : (
          <Fragment key={slot} />
        )
      ),
    ],
    [slots, circle, onMarkerPress]
  );

  // The library counts markers; a cluster here counts postings.
  const renderCluster = ({ id, geometry }: Supercluster.ClusterFeature<object>): ReactNode => {
    const members = membersOf(index.current, Number(id));
    const [longitude = 0, latitude = 0] = geometry.coordinates;
    if (!members.length) return null;
    return (
      <Pin key={clusterKey(members)} coordinate={{ latitude, longitude }} members={members} onPress={onMarkerPress} />
    );
  };

  return (
    <ClusteredMapView
      {...googleMapProps(scheme)}
      {...camera}
      mapRef={(view) => void (map.current = view as unknown as MapView)}
      superClusterRef={index}
      mapPadding={{ ...covered, left: 0, right: 0 }}
      // The library clusters for one zoom level further out than the map shows.
      radius={CLUSTER_RADIUS / 2}
      extent={256}
      maxZoom={MAX_ZOOM + 1}
      animationEnabled={false}
      spiralEnabled={false}
      renderCluster={renderCluster}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onBackgroundPress()}
      // Google leaves the padding out of the region that it reports.
      onRegionChangeComplete={(region, details) => onViewportChange(toBounds(region), details.isGesture ?? false)}
    >
      {children}
    </ClusteredMapView>
  );
});
