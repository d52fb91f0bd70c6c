// Only what is a device is replaced. Navigation, lists, the sheet, clustering, HTTP and the socket are the real ones.
import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions, UIManager } from 'react-native';
import { PhoneFormData } from './stand-ins/files';

jest.mock('@react-native-async-storage/async-storage', () => require('./stand-ins/storage').asyncStorage);
jest.mock('expo-secure-store', () => require('./stand-ins/storage').secureStore);
jest.mock('expo-location', () => require('./stand-ins/location'));
jest.mock('expo-file-system', () => require('./stand-ins/files').fileSystem);
jest.mock('expo-sharing', () => require('./stand-ins/files').sharing);
jest.mock('expo-intent-launcher', () => require('./stand-ins/files').intentLauncher);
jest.mock('expo-document-picker', () => require('./stand-ins/files').documentPicker);
jest.mock('expo-image-picker', () => require('./stand-ins/files').imagePicker);
jest.mock('expo-image-manipulator', () => require('./stand-ins/files').imageManipulator);
jest.mock('react-native-maps', () => require('./stand-ins/maps'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const extra = { apiUrl: (globalThis as any).backend.network.url, hasMapsKey: true };
  const build = { executionEnvironment: 'bare', expoConfig: { scheme: 'nahstelle', extra } };
  return { ...actual, __esModule: true, default: { ...actual.default, ...build } };
});

// As FlashList's own jestSetup does, whose other half names an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const list = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => list,
    measureFirstChildLayout: () => list,
    measureItemLayout: () => ({ ...list, height: 100 }),
  };
});

globalThis.FormData = PhoneFormData;

const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phone, screen: phone });

// Screens and the sheet ask for native views, of which there are none.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: () => 1,
}));
jest.mocked(UIManager.getViewManagerConfig).mockReturnValue({ Commands: {} });

// The cache forgets an answer after an hour, which Jest need not wait for.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearTimeout,
  clearInterval,
});

// React's development build takes a stack trace and the time for every element, and the preset records each such call.
Error.stackTraceLimit = 12;
performance.now = Date.now;

configure({ asyncUtilTimeout: 20_000 });

const complaints: string[] = [];
console.error = console.warn = (...parts) => void complaints.push(format(...parts));
afterEach(() => expect(complaints.splice(0)).toEqual([]));

// Replies and socket events come when they come, as on a phone, so tests wait for their effects instead of using act().
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
