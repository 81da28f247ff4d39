const { withPlugins } = require('expo/config-plugins');

const widgetNames = require('../src/widgets/widgetNames.json');

/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * 60_000;

const SMALL_DESCRIPTION = 'Today’s step.';
const MEDIUM_DESCRIPTION = 'Today’s step and your practice ring.';

function createIosOptions({ name, ios }) {
  return {
    bundleIdentifier: `${ios.bundleIdentifier}.widgets`,
    groupIdentifier: `group.${ios.bundleIdentifier}`,
    widgets: [
      {
        name: widgetNames.ios,
        displayName: name,
        description: MEDIUM_DESCRIPTION,
        ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
      },
    ],
  };
}

function createAndroidOptions({ name }) {
  const commonOptions = {
    label: name,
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
        description: SMALL_DESCRIPTION,
        minWidth: '110dp',
        targetCellWidth: 2,
      },
      {
        ...commonOptions,
        name: widgetNames.android.medium,
        description: MEDIUM_DESCRIPTION,
        minWidth: '250dp',
        targetCellWidth: 4,
        previewImage: './assets/paintings/widget-dawn.jpg',
      },
    ],
  };
}

module.exports = function withWidgets(config) {
  return withPlugins(config, [
    ['expo-widgets', createIosOptions(config)],
    ['react-native-android-widget', createAndroidOptions(config)],
  ]);
};
