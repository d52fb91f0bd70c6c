import { useRef, type ReactNode } from 'react';
import MapView, { Marker } from 'react-native-maps';
import { useTheme } from '@/hooks/useTheme';
import type { PinCanvasProps } from './canvas';
import { googleMapProps, toGeo, toLatLng } from './googleMap';
import { useGoogleCamera } from './useGoogleCamera';

export function PinCanvas({ pins, focus, onPinMove }: PinCanvasProps): ReactNode {
  const { scheme, colors } = useTheme();
  const map = useRef<MapView>(null);
  const camera = useGoogleCamera(map, focus);
  const movable = Boolean(onPinMove);
  return (
    <MapView
      {...googleMapProps(scheme)}
      {...camera}
      ref={map}
      scrollEnabled={movable}
      zoomEnabled={movable}
      onPress={({ nativeEvent }) => onPinMove?.(toGeo(nativeEvent.coordinate))}
    >
      {pins.map((pin, index) => (
        <Marker
          key={index}
          coordinate={toLatLng(pin)}
          pinColor={colors.mark}
          draggable={movable}
          stopPropagation
          onDragEnd={({ nativeEvent }) => onPinMove?.(toGeo(nativeEvent.coordinate))}
        />
      ))}
    </MapView>
  );
}
