import { useEffect, useRef, useState, type ReactNode } from 'react';
import MapView, { Marker } from 'react-native-maps';
import { useTheme } from '@/hooks/useTheme';
import type { PinCanvasProps } from './canvas';
import { googleMapProps, toGeo, toLatLng, toRegion } from './googleMap';

export function PinCanvas({ pins, focus, onPinMove }: PinCanvasProps): ReactNode {
  const { scheme, colors } = useTheme();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const movable = Boolean(onPinMove);
  useEffect(() => {
    if (ready) map.current?.animateToRegion(toRegion(focus), 300);
  }, [ready, focus]);
  return (
    <MapView
      {...googleMapProps(scheme)}
      ref={map}
      initialRegion={toRegion(focus)}
      scrollEnabled={movable}
      zoomEnabled={movable}
      onMapReady={() => setReady(true)}
      onPress={({ nativeEvent }) => onPinMove?.(toGeo(nativeEvent.coordinate))}
    >
      {pins.map((pin, index) => (
        <Marker
          key={index}
          coordinate={toLatLng(pin)}
          pinColor={colors.mark}
          draggable={movable}
          onDragEnd={({ nativeEvent }) => onPinMove?.(toGeo(nativeEvent.coordinate))}
        />
      ))}
    </MapView>
  );
}
