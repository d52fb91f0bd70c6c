import { EARTH_RADIUS_KM, type Geo } from '@nahstelle/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import type { Region } from 'react-native-maps';
import { until } from './user';

export const northOf = ({ lat, lng }: Geo, km: number): Geo => ({
  lat: lat + (km / EARTH_RADIUS_KM) * (180 / Math.PI),
  lng,
});

/** Nothing is laid out in Jest, and the Job Map waits for its size. */
export async function layOutMap(): Promise<void> {
  const area = await until(() => screen.getByTestId('map-area'));
  fireEvent(area, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 660 } } });
}

export const camera = (): Region => screen.getByTestId('map').props.region;

export function pan(change: Partial<Region>): void {
  fireEvent(screen.getByTestId('map'), 'pan', change);
}

/** What a screen reader says of each marker and cluster, sorted. */
export const markerLabels = (): string[] =>
  screen
    .queryAllByTestId('marker')
    .map(({ props }) => props.accessibilityLabel)
    .sort();

/** Taps the marker or cluster whose label holds `text`. */
export async function tapMarker(text: string): Promise<void> {
  await until(() => expect(markerLabels()).toContainEqual(expect.stringContaining(text)));
  fireEvent.press(screen.getAllByTestId('marker').find(({ props }) => props.accessibilityLabel.includes(text))!);
}
