import type { Geo } from '@nahstelle/contract';
import * as Location from 'expo-location';

const WAIT_MS = 8000;
const RECENT_MS = 10 * 60 * 1000;

export type Position = { geo: Geo } | { failure: 'denied' | 'unavailable' };

async function askDevice(exact: boolean): Promise<Position> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { failure: 'denied' };
  const recent = exact ? null : await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS });
  const accuracy = exact ? Location.Accuracy.High : Location.Accuracy.Balanced;
  const { coords } = recent ?? (await Location.getCurrentPositionAsync({ accuracy }));
  return { geo: { lat: coords.latitude, lng: coords.longitude } };
}

/** Always settles: a position that does not arrive in time counts as unavailable. */
export function devicePosition({ exact }: { exact: boolean }): Promise<Position> {
  return new Promise((resolve) => {
    const giveUp = (): void => resolve({ failure: 'unavailable' });
    const timer = setTimeout(giveUp, WAIT_MS);
    void askDevice(exact)
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });
}
