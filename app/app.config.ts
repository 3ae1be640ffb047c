import type { ExpoConfig } from 'expo/config';
import tokens from './src/theme/tokens.json';

const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const appId = process.env.APP_ID ?? 'org.example.divecommunity';

const config: ExpoConfig = {
  name: 'Dive Community',
  slug: 'dive-community',
  scheme: 'divecommunity',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: tokens.light.logoFrom },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    'expo-notifications',
    'expo-secure-store',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: tokens.light.logoFrom },
    ],
    ['expo-location', { locationWhenInUsePermission: 'Your position finds dives near you.' }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos of your cards, documents and dive sites.',
        cameraPermission: 'Photograph your cards and documents.',
        microphonePermission: false,
      },
    ],
  ],
  extra: {
    hasGoogleMapsKey: Boolean(googleMapsKey),
    ...(process.env.BUGSNAG_API_KEY && { bugsnag: { apiKey: process.env.BUGSNAG_API_KEY } }),
  },
};

export default config;
