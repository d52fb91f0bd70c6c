import Constants, { ExecutionEnvironment } from 'expo-constants';

const extra = Constants.expoConfig?.extra as { apiUrl: string; hasMapsKey: boolean };

export const serverUrl: string = extra.apiUrl;

/** Google's map crashes Android when it has no key, so without one it is never mounted. Expo Go cannot take ours. */
export const mapAvailable: boolean =
  extra.hasMapsKey && Constants.executionEnvironment !== ExecutionEnvironment.StoreClient;
