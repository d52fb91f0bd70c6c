import 'leaflet/dist/leaflet.css';
import './leaflet.css';
import L from 'leaflet';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { mapPalettes } from '@/constants/theme';
import { useServerInfo } from '@/hooks/account';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';
import type { Bounds } from '@/utils/bounds';
import { addBaseMap } from './basemap';
import { MAX_ZOOM } from './canvas';

/** Leaflet's panes have high z-indexes; this keeps them under the sheet. */
export const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0 } as const;

export const toLatLngBounds = ([west, south, east, north]: Bounds): L.LatLngBounds =>
  L.latLngBounds([south, west], [north, east]);

/** A Leaflet map with its ground, in the returned container. It exists once that container has a size. */
export function useLeaflet({
  movable,
  wheel,
}: {
  movable: boolean;
  wheel: boolean;
}): [RefObject<HTMLDivElement | null>, L.Map | undefined] {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const { scheme } = useTheme();
  const { t } = useText();
  const tileUrl = useServerInfo().data?.tileUrl;

  useEffect(() => {
    const element = container.current;
    if (!element) return;
    let created: L.Map | undefined;
    // Leaflet cannot fit an area into a container that has no size yet.
    const observer = new ResizeObserver(() => {
      if (!element.clientWidth || !element.clientHeight) return;
      if (created) return void created.invalidateSize();
      const gestures = {
        dragging: movable,
        touchZoom: movable,
        doubleClickZoom: movable,
        keyboard: movable,
        scrollWheelZoom: wheel,
      };
      created = L.map(element, {
        ...gestures,
        zoomControl: false,
        boxZoom: false,
        minZoom: 5,
        maxZoom: MAX_ZOOM,
        zoomSnap: 0.25,
        zoomAnimation: movable,
        maxBounds: [
          [40, -5],
          [62, 26],
        ],
      });
      created.attributionControl.setPrefix(false);
      L.control.scale({ imperial: false, maxWidth: 64 }).addTo(created);
      setMap(created);
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      created?.remove();
    };
  }, [movable, wheel]);

  useEffect(() => {
    if (!map || !movable) return;
    const control = L.control
      .zoom({ position: 'bottomright', zoomInTitle: t('map.zoomIn'), zoomOutTitle: t('map.zoomOut') })
      .addTo(map);
    return () => void control.remove();
  }, [map, movable, t]);

  useEffect(() => {
    if (!map) return;
    map.getContainer().style.background = mapPalettes[scheme].outside;
    if (!tileUrl) return addBaseMap(map, mapPalettes[scheme]);
    const tiles = L.tileLayer(tileUrl).addTo(map);
    return () => void tiles.remove();
  }, [map, scheme, tileUrl]);

  return [container, map];
}
