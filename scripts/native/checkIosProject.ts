import { IOSConfig } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/models/language';

import { assertFileContains, assertSameValues } from './nativeAssertions';

const PURPOSE_KEYS = ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'];

/** expo-dev-client adds a build phase that deletes this key from release builds. */
const DEBUG_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

export function checkIosProject(projectDirectory: string): void {
  const sourceDirectory = IOSConfig.Paths.getSourceRoot(projectDirectory);
  const infoPlistPath = path.join(sourceDirectory, 'Info.plist');

  assertSameValues(
    'The iOS permission keys',
    readFileSync(infoPlistPath, 'utf8').match(/NS\w+UsageDescription|UIBackgroundModes/g) ?? [],
    [...PURPOSE_KEYS, DEBUG_PURPOSE_KEY],
  );
  assertFileContains(infoPlistPath, [
    '<key>CFBundleDisplayName</key><string>Andén</string>',
    '<key>CFBundleName</key><string>Andén</string>',
    '<key>UIUserInterfaceStyle</key><string>Automatic</string>',
    '<key>UIApplicationSceneManifest</key>',
    ...LANGUAGES.map((language) => `<string>${language}</string>`),
  ]);
  for (const language of LANGUAGES) {
    assertFileContains(
      path.join(sourceDirectory, `Supporting/${language}.lproj/InfoPlist.strings`),
      PURPOSE_KEYS.map((key) => `${key} = "Andén`),
    );
  }
  assertFileContains(path.join(sourceDirectory, 'PrivacyInfo.xcprivacy'), [
    '<key>NSPrivacyTracking</key><false/>',
    '<key>NSPrivacyCollectedDataTypes</key><array/>',
    'NSPrivacyAccessedAPICategoryUserDefaults',
  ]);
  assertFileContains(
    path.join(sourceDirectory, 'Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
    ['"dark"'],
  );
  assertFileContains(IOSConfig.Paths.getPBXProjectPath(projectDirectory), [
    'PRODUCT_BUNDLE_IDENTIFIER = "app.anden.metro"',
    'TARGETED_DEVICE_FAMILY = "1,2"',
    'PrivacyInfo.xcprivacy in Resources',
    `Delete :${DEBUG_PURPOSE_KEY}`,
  ]);
}
