import type { Geo, Marker } from '@nahstelle/contract';
import L from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { createPortal } from 'react-dom';
import Supercluster from 'supercluster';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';
import { pointAt } from '@/stores/mapFocus';
import type { Bounds } from '@/utils/bounds';
import { clusterKey, isSite } from '@/utils/markers';
import { CLUSTER_RADIUS, MARKER_SIZE, MAX_ZOOM, type MapCanvasProps } from './canvas';
import { MarkerFace, useMarkerLook } from './MarkerFace';
import { CONTAINER_STYLE, toLatLngBounds, useLeaflet } from './useLeaflet.web';

const toBounds = (box: L.LatLngBounds): Bounds => [box.getWest(), box.getSouth(), box.getEast(), box.getNorth()];

/** React draws into the icon, so a company's name never passes through HTML. */
function Pin({
  map,
  lat,
  lng,
  members,
  onPress,
}: Geo & { map: L.Map; members: Marker[]; onPress: (members: Marker[]) => void }): ReactNode {
  const look = useMarkerLook(members);
  const [face] = useState(() => document.createElement('div'));
  const [pin] = useState(() =>
    L.marker([lat, lng], { icon: L.divIcon({ html: face, className: '', iconSize: [MARKER_SIZE, MARKER_SIZE] }) })
  );
  const press = useEffectEvent(() => {
    // A cluster that splits under the pointer never reports that it was left.
    pointAt([]);
    onPress(members);
  });
  const point = useEffectEvent(() => pointAt(members.filter(isSite).map(({ siteId }) => siteId)));

  useLayoutEffect(() => {
    pin.addTo(map).on({
      click: () => press(),
      keypress: ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && press(),
      mouseover: () => point(),
      mouseout: () => pointAt([]),
    });
    return () => void pin.remove().off();
  }, [map, pin]);

  useLayoutEffect(() => {
    pin.setLatLng([lat, lng]).setZIndexOffset(look.highlighted ? 1000 : 0);
    for (const name of ['aria-label', 'title']) pin.getElement()?.setAttribute(name, look.label);
  }, [pin, lat, lng, look.highlighted, look.label]);

  return createPortal(<MarkerFace look={look} />, face);
}

// Not memoised: in React 19.2, an effect event inside `memo` keeps its first render's values.
export function MapCanvas({
  markers,
  circle,
  focus,
  covered,
  onViewportChange,
  onMarkerPress,
  onBackgroundPress,
}: MapCanvasProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useText();
  const [container, map] = useLeaflet({ movable: true, wheel: true });
  const [view, setView] = useState<{ bounds: Bounds; zoom: number }>();

  useEffect(() => {
    if (!map) return;
    let panned = false;
    const handlers: L.LeafletEventHandlerFnMap = {
      click: onBackgroundPress,
      zoomstart: () => pointAt([]),
      dragstart: () => (panned = true),
      keydown: ({ originalEvent }) => (panned = originalEvent.key.startsWith('Arrow')),
      moveend: () => {
        setView({ bounds: toBounds(map.getBounds().pad(0.2)), zoom: map.getZoom() });
        const { x, y } = map.getSize();
        const corners = [L.point(0, covered.top), L.point(x, y - covered.bottom)];
        onViewportChange(toBounds(L.latLngBounds(corners.map((corner) => map.containerPointToLatLng(corner)))), panned);
        panned = false;
      },
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, covered, onViewportChange, onBackgroundPress]);

  const show = useEffectEvent(() => {
    const { top, bottom } = covered;
    if (Array.isArray(focus)) {
      map?.fitBounds(toLatLngBounds(focus), { paddingTopLeft: [8, top + 8], paddingBottomRight: [8, bottom + 8] });
    } else {
      map?.panTo(map.unproject(map.project(focus).add([0, (bottom - top) / 2])));
    }
  });
  useEffect(() => show(), [map, focus]);

  useEffect(() => {
    if (!map || !circle) return;
    const layers = L.layerGroup([
      L.circle(circle.centre, {
        radius: circle.radiusKm * 1000,
        color: colors.mark,
        weight: 2,
        fill: false,
        interactive: false,
        className: 'search-radius',
      }),
      L.circleMarker(circle.centre, {
        radius: 7,
        color: colors.card,
        weight: 3,
        fillColor: colors.accent,
        fillOpacity: 1,
        interactive: false,
        className: 'search-centre',
      }),
    ]).addTo(map);
    return () => void layers.remove();
  }, [map, circle, colors]);

  const index = useMemo(
    () =>
      new Supercluster<{ marker: Marker }>({ radius: CLUSTER_RADIUS, extent: 256, maxZoom: MAX_ZOOM }).load(
        markers.map((marker) => ({
          type: 'Feature',
          properties: { marker },
          geometry: { type: 'Point', coordinates: [marker.lng, marker.lat] },
        }))
      ),
    [markers]
  );

  const pins = useMemo(() => {
    if (!map || !view) return null;
    return index.getClusters(view.bounds, view.zoom).map(({ properties, geometry }) => {
      const members =
        'marker' in properties
          ? [properties.marker]
          : index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.marker);
      const [lng = 0, lat = 0] = geometry.coordinates;
      return <Pin key={clusterKey(members)} map={map} lat={lat} lng={lng} members={members} onPress={onMarkerPress} />;
    });
  }, [map, view, index, onMarkerPress]);

  return (
    <>
      <div
        ref={container}
        role="group"
        aria-label={t('nav.map')}
        style={{ ...CONTAINER_STYLE, '--covered': `${covered.bottom}px` } as CSSProperties}
      />
      {pins}
    </>
  );
}
