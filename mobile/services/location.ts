import type { Geo } from '@nahstelle/contract';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

const WAIT_MS = 8000;
const RECENT_MS = 10 * 60 * 1000;

export type Position = { geo: Geo } | { failure: 'denied' | 'unavailable' };

const UNAVAILABLE: Position = { failure: 'unavailable' };

async function readPosition(exact: boolean): Promise<Position> {
  const recent = exact ? null : await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS });
  const accuracy = exact ? Location.Accuracy.High : Location.Accuracy.Balanced;
  const { coords } = recent ?? (await Location.getCurrentPositionAsync({ accuracy }));
  return { geo: { lat: coords.latitude, lng: coords.longitude } };
}

function inTime(position: Promise<Position>): Promise<Position> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, WAIT_MS, UNAVAILABLE);
    void position.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function askAndRead(exact: boolean): Promise<Position> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  return granted ? inTime(readPosition(exact)) : { failure: 'denied' };
}

/** Never rejects: a position that does not arrive in time counts as unavailable. */
export function devicePosition({ exact }: { exact: boolean }): Promise<Position> {
  // A phone's question must be answered, however long that takes. A browser's can be left open for ever.
  const position = Platform.OS === 'web' ? inTime(askAndRead(exact)) : askAndRead(exact);
  return position.catch(() => UNAVAILABLE);
}
