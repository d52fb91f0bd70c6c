import type { Geo } from '@nahstelle/contract';
import L from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Icon } from '@/components/ui/Icon';
import { useText } from '@/hooks/useText';
import type { PinCanvasProps } from './canvas';
import { CONTAINER_STYLE, toLatLngBounds, useLeaflet } from './useLeaflet.web';

const SIZE = 44;

function Pin({ map, lat, lng, onMove }: Geo & { map: L.Map; onMove: ((geo: Geo) => void) | undefined }): ReactNode {
  const [face] = useState(() => document.createElement('div'));
  const draggable = Boolean(onMove);
  const move = useEffectEvent(({ lat, lng }: L.LatLng) => onMove?.({ lat, lng }));
  useEffect(() => {
    const icon = L.divIcon({ html: face, className: 'site-pin', iconSize: [SIZE, SIZE], iconAnchor: [SIZE / 2, SIZE] });
    const pin = L.marker([lat, lng], { icon, draggable, interactive: draggable, keyboard: false }).addTo(map);
    const placeAtClick = ({ latlng }: L.LeafletMouseEvent): void => move(latlng);
    pin.on('dragend', () => move(pin.getLatLng()));
    map.on('click', placeAtClick);
    return () => {
      map.off('click', placeAtClick);
      pin.remove();
    };
  }, [map, face, lat, lng, draggable]);
  return createPortal(<Icon name="location" size={SIZE} color="mark" />, face);
}

export function PinCanvas({ pins, focus, onPinMove }: PinCanvasProps): ReactNode {
  const { t } = useText();
  const [container, map] = useLeaflet({ movable: Boolean(onPinMove), wheel: false });
  useEffect(
    () => void map?.fitBounds(toLatLngBounds(focus), { animate: false, paddingTopLeft: [0, SIZE / 2] }),
    [map, focus]
  );
  return (
    <>
      <div ref={container} role="group" aria-label={t('map.siteMap')} style={CONTAINER_STYLE} />
      {map && pins.map((pin, index) => <Pin key={index} map={map} {...pin} onMove={onPinMove} />)}
    </>
  );
}
