const { withPlugins } = require('expo/config-plugins');

const widgetNames = require('../src/widgets/widgetNames.json');

const withAndroidString = require('./withAndroidString');

/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * 60_000;

const DESCRIPTION_RESOURCE_NAME = 'widget_description';

function createIosOptions({ name, ios }) {
  return {
    bundleIdentifier: `${ios.bundleIdentifier}.widgets`,
    groupIdentifier: `group.${ios.bundleIdentifier}`,
    widgets: [
      {
        name: widgetNames.ios,
        displayName: name,
        // Localizing the extension would make SwiftUI mirror a layout that already mirrors itself.
        description: '',
        ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
      },
    ],
  };
}

function createAndroidOptions({ name }) {
  const commonOptions = {
    label: name,
    description: `@string/${DESCRIPTION_RESOURCE_NAME}`,
    minHeight: '110dp',
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  };
  return {
    fonts: [require.resolve('@expo-google-fonts/noto-serif/500Medium/NotoSerif_500Medium.ttf')],
    widgets: [
      {
        ...commonOptions,
        name: widgetNames.android.small,
        minWidth: '110dp',
        targetCellWidth: 2,
      },
      {
        ...commonOptions,
        name: widgetNames.android.medium,
        minWidth: '250dp',
        targetCellWidth: 4,
        previewImage: './assets/paintings/widget-dawn.jpg',
      },
    ],
  };
}

module.exports = function withWidgets(config, { descriptionsByLanguage }) {
  return withPlugins(config, [
    ['expo-widgets', createIosOptions(config)],
    ['react-native-android-widget', createAndroidOptions(config)],
    [
      withAndroidString,
      { name: DESCRIPTION_RESOURCE_NAME, textsByLanguage: descriptionsByLanguage },
    ],
  ]);
};
