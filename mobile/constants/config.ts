import Constants from 'expo-constants';

const extra = Constants.expoConfig?.extra as { apiUrl: string; hasMapsKey: boolean };

export const serverUrl: string = extra.apiUrl;

/** Google's map crashes Android when it has no key, so without one it is never mounted. */
export const mapAvailable: boolean = extra.hasMapsKey;
