import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'colorAccent';

function createColourMod(value: string): Parameters<typeof withAndroidColors>[1] {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: RESOURCE_NAME,
      value,
    });
    return modConfig;
  };
}

/** Replaces AppCompat's teal in the date and time dialogs, alert buttons and text cursors. */
const withAndroidAccentColour: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  config = withAndroidColors(config, createColourMod(light));
  config = withAndroidColorsNight(config, createColourMod(dark));
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: RESOURCE_NAME,
      value: `@color/${RESOURCE_NAME}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColour;
