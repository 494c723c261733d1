const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

/** @typedef {{ accent: string, background: string }} ThemeColors */

const COLOR_RESOURCES = [
  { option: 'accent', name: 'appAccent', attribute: 'colorAccent' },
  { option: 'background', name: 'appBackground', attribute: 'android:windowBackground' },
];

const createColorsMod = (colors) => (modConfig) => {
  for (const { option, name } of COLOR_RESOURCES) {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
      name,
      value: colors[option],
    });
  }
  return modConfig;
};

function assignThemeAttributes(modConfig) {
  for (const { name, attribute } of COLOR_RESOURCES) {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: attribute,
      value: `@color/${name}`,
    });
  }
  return modConfig;
}

/**
 * Colours what Android draws itself: the window behind the first frame, the date and time dialogs
 * and the text cursor. Expo's own `backgroundColor` has no dark variant.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: ThemeColors, dark: ThemeColors }>}
 */
module.exports = function withAndroidThemeColors(config, { light, dark }) {
  config = withAndroidColors(config, createColorsMod(light));
  config = withAndroidColorsNight(config, createColorsMod(dark));
  return withAndroidStyles(config, assignThemeAttributes);
};
