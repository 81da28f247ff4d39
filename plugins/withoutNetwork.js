const { withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

/** `android.blockedPermissions` would also apply to debug builds, which need to reach Metro. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** expo-notifications and expo-widgets both add it. Local notifications do not need it. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

module.exports = function withoutNetwork(config) {
  return withPlugins(config, [
    withoutPushEntitlement,
    [withAndroidFile, { path: 'release/AndroidManifest.xml', content: RELEASE_MANIFEST }],
  ]);
};
