import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const APP_ID = process.env.APP_ID ?? 'org.example.nahstelle';
const mapsKey = process.env.GOOGLE_MAPS_API_KEY?.trim() || undefined;

const typedUrl = process.env.API_URL?.trim() || 'http://127.0.0.1:4000';
if (!/^https?:\/\//i.test(typedUrl) || !URL.canParse(typedUrl))
  throw new Error(`API_URL must look like https://jobs.example.org, but is "${typedUrl}".`);
const apiUrl = new URL(typedUrl);

/** Links to an https server open in the app, once that server vouches for it (docs/phone.md). */
const linkHost = apiUrl.protocol === 'https:' ? apiUrl.host : undefined;

const permissionTexts = require('./locales/permissions.en.json').ios as Record<string, string>;

const config: ExpoConfig = {
  name: 'Nahstelle',
  slug: 'nahstelle',
  scheme: 'nahstelle',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  orientation: 'portrait',
  icon: './assets/images/icon.png',
  locales: { de: './locales/permissions.de.json', en: './locales/permissions.en.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    infoPlist: linkHost ? {} : { NSLocalNetworkUsageDescription: permissionTexts.NSLocalNetworkUsageDescription },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Cached applications and drafts are not to end up in a cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/mark.png', backgroundColor: '#1FA2DF' },
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'].map(
      (name) => `android.permission.${name}`
    ),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost }],
          },
        ]
      : undefined,
  },
  web: { output: 'single', favicon: './assets/images/icon.png', lang: 'de' },
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/mark.png',
        imageWidth: 200,
        backgroundColor: '#1FA2DF',
        dark: { backgroundColor: '#121214' },
      },
    ],
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl: apiUrl.origin, hasMapsKey: Boolean(mapsKey) },
};

/** Android's release builds refuse plain HTTP, which is all that a trial server on the local network speaks. */
const withPlainHttp: ConfigPlugin = (base) =>
  withAndroidManifest(base, (manifest) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$['android:usesCleartextTraffic'] = 'true';
    return manifest;
  });

export default apiUrl.protocol === 'http:' ? withPlainHttp(config) : config;
