import type { ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';
import { version } from './package.json';

const APP_NAME = 'Andén';
const APP_ID = 'app.anden.metro';

// Expo cannot import the theme module here; `npm run check:native` compares these values with it.
const ACCENT_COLOURS = { light: '#0066D6', dark: '#4FA4FF' };
const BACKGROUND_COLOURS = { light: '#F2EFE9', dark: '#1C1C2E' };

/** Apple's reason codes for the APIs that React Native, the Expo modules, SQLite and MMKV call. */
const REASONS_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'anden',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLOURS.light,
  icon: './assets/icons/icon.png',
  locales: { en: './assets/locales/en.json', es: './assets/locales/es.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // The default is the Xcode target's name, from which Expo drops the accented letter.
    infoPlist: { CFBundleName: APP_NAME },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
  },
  plugins: [
    './plugins/withAndroidManifests',
    ['./plugins/withAndroidAccentColour', ACCENT_COLOURS],
    // An app built with the iOS 27 SDK does not launch without the UIScene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown, but expo-location links Core Motion, and the App Store rejects a binary
        // that does so without this text (ITMS-90683).
        motionUsagePermission: englishTexts.ios.NSMotionUsageDescription,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 128,
        backgroundColor: BACKGROUND_COLOURS.light,
        dark: { backgroundColor: BACKGROUND_COLOURS.dark },
      },
    ],
  ],
};

export default config;
