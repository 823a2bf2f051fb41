import { AndroidConfig } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { THEMES } from '@/constants/theme';
import { LANGUAGES } from '@/models/language';

import { PROJECT_DIRECTORY } from './expoCli';
import { assertFileContains, assertSameValues } from './nativeAssertions';

const RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.VIBRATE',
];

const THEMES_BY_RESOURCE_DIRECTORY = { values: THEMES.light, 'values-night': THEMES.dark };

function findLibraryManifests(): string[] {
  const lockfile = JSON.parse(
    readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8'),
  );
  return Object.keys(lockfile.packages)
    .map((packagePath) =>
      path.join(PROJECT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
}

/** Merges the app's and the npm packages' manifests. Maven dependencies need a Gradle build. */
async function readReleasePermissions(sourceDirectory: string): Promise<string[]> {
  const manifestPaths = [
    path.join(sourceDirectory, 'main/AndroidManifest.xml'),
    path.join(sourceDirectory, 'release/AndroidManifest.xml'),
    ...findLibraryManifests(),
  ];
  const manifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const removedNames = entries
    .filter((entry) => entry.$['tools:node'] === 'remove')
    .map((entry) => entry.$['android:name']);
  return entries
    .map((entry) => entry.$['android:name'])
    .filter((name) => !removedNames.includes(name));
}

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const sourceDirectory = path.join(androidDirectory, 'app/src');
  const resourceDirectory = path.join(sourceDirectory, 'main/res');

  assertSameValues(
    'The Android release permissions',
    await readReleasePermissions(sourceDirectory),
    RELEASE_PERMISSIONS,
  );
  assertFileContains(path.join(sourceDirectory, 'main/AndroidManifest.xml'), [
    'android:installLocation="auto"',
    // A debug build loads its bundle from Metro.
    '<uses-permission android:name="android.permission.INTERNET"/>',
  ]);
  assertFileContains(path.join(androidDirectory, 'app/build.gradle'), [
    "applicationId 'app.anden.metro'",
  ]);
  assertFileContains(path.join(resourceDirectory, 'values/strings.xml'), [
    '"app_name">Andén<',
    'user_interface_style" translatable="false">automatic<',
  ]);
  assertFileContains(
    path.join(resourceDirectory, 'xml/locales_config.xml'),
    LANGUAGES.map((language) => `<locale android:name="${language}"/>`),
  );
  assertFileContains(path.join(resourceDirectory, 'mipmap-anydpi-v26/ic_launcher.xml'), [
    '<background',
    '<foreground',
    '<monochrome',
  ]);
  for (const [directoryName, { colours }] of Object.entries(THEMES_BY_RESOURCE_DIRECTORY)) {
    assertFileContains(path.join(resourceDirectory, directoryName, 'colors.xml'), [
      `"splashscreen_background">${colours.background}<`,
      `"colorAccent">${colours.accent}<`,
    ]);
  }
}
