const { AndroidConfig, withPlugins } = require('expo/config-plugins');

/** The hourly chime, and the bells that the timer schedules as its fallback. */
const SOUND_NAMES = ['hourly_chime', 'singing_bowl', 'temple_bell', 'small_chime', 'gong'];

const NOTIFICATION_OPTIONS = {
  icon: './assets/icons/notification.png',
  color: '#5A6B52',
  sounds: SOUND_NAMES.map((name) => `./assets/sounds/${name}.wav`),
};

/** Without this permission, Android 12 and later may deliver a notification an hour late. */
const EXACT_ALARM_PERMISSION = 'android.permission.SCHEDULE_EXACT_ALARM';

module.exports = function withNotifications(config) {
  return withPlugins(config, [
    ['expo-notifications', NOTIFICATION_OPTIONS],
    [AndroidConfig.Permissions.withPermissions, [EXACT_ALARM_PERMISSION]],
  ]);
};
