import { device } from '../device';

export const Accuracy = { Balanced: 3, High: 4 };

export const requestForegroundPermissionsAsync = async () => ({ granted: device.position !== 'denied' });

export const getLastKnownPositionAsync = async () => null;

export function getCurrentPositionAsync() {
  const { position } = device;
  return new Promise((resolve) => {
    if (typeof position === 'object') resolve({ coords: { latitude: position.lat, longitude: position.lng } });
  });
}
