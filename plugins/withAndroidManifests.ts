import { type ConfigPlugin, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';
import path from 'node:path';

/** Declared by Expo's template or by a library. A debug build needs some of them to reach Metro. */
const UNUSED_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

const withInstallLocation: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest.$['android:installLocation'] = 'auto';
    return modConfig;
  });

// Expo has no mod for a build type's manifest, which Gradle merges over all the others.
const withReleaseManifest: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: path.join(
          modConfig.modRequest.platformProjectRoot,
          'app/src/release/AndroidManifest.xml',
        ),
        xml: {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': UNUSED_PERMISSIONS.map((name) => ({
              $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
            })),
          },
        },
      });
      return modConfig;
    },
  ]);

/** Allows installation on removable storage, and removes unused permissions from release builds. */
const withAndroidManifests: ConfigPlugin = (config) =>
  withReleaseManifest(withInstallLocation(config));

export default withAndroidManifests;
