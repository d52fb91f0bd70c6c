import type { Geo } from '@nahstelle/contract';
import { PROVIDER_GOOGLE, type LatLng, type MapStyleElement, type MapViewProps, type Region } from 'react-native-maps';
import { mapPalettes, type Scheme } from '@/constants/theme';
import { middleOf, type Bounds } from '@/utils/bounds';
import { MAX_ZOOM } from './canvas';

export const toLatLng = ({ lat, lng }: Geo): LatLng => ({ latitude: lat, longitude: lng });
export const toGeo = ({ latitude, longitude }: LatLng): Geo => ({ lat: latitude, lng: longitude });

export function toRegion(bounds: Bounds): Region {
  const [west, south, east, north] = bounds;
  return { ...toLatLng(middleOf(bounds)), latitudeDelta: north - south, longitudeDelta: east - west };
}

export function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return [
    longitude - longitudeDelta / 2,
    latitude - latitudeDelta / 2,
    longitude + longitudeDelta / 2,
    latitude + latitudeDelta / 2,
  ];
}

/** Google's own business pins would compete with the companies. */
const calm: MapStyleElement[] = [{ featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] }];
const night = mapPalettes.dark;

const mapStyles: Record<Scheme, MapStyleElement[]> = {
  light: calm,
  dark: [
    { elementType: 'geometry', stylers: [{ color: night.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: night.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: night.halo }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: night.stateBorder }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: night.water }] },
    ...calm,
  ],
};

export function googleMapProps(scheme: Scheme): MapViewProps {
  return {
    provider: PROVIDER_GOOGLE,
    customMapStyle: mapStyles[scheme],
    // Android would follow the system's theme, which need not be the app's.
    userInterfaceStyle: 'light',
    minZoomLevel: 4,
    maxZoomLevel: MAX_ZOOM + 1,
    rotateEnabled: false,
    pitchEnabled: false,
    // The toolbar leads to Google's directions.
    toolbarEnabled: false,
    moveOnMarkerPress: false,
    style: { flex: 1 },
  };
}
