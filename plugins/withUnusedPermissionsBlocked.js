const { AndroidConfig } = require('expo/config-plugins');

// DETECT_SCREEN_CAPTURE must stay although no feature uses it: expo-screen-capture registers a
// callback at launch, which throws a SecurityException on Android 14+ without the permission.
const UNUSED_PERMISSIONS = [
  // Expo's project template.
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-haptics; the view haptics that the app plays do not need it.
  'android.permission.VIBRATE',
  // expo-file-system and expo-screen-capture; files pass through the system picker and share sheet.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  // expo-network, only to read the IP address.
  'android.permission.ACCESS_WIFI_STATE',
  // Gradle dependencies of expo-notifications: push messages and the install referrer.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, a Gradle dependency of expo-notifications: launcher badge counts.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/**
 * Removes from the merged manifest the permissions that libraries declare and no feature uses.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withUnusedPermissionsBlocked(config) {
  return AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS);
}

module.exports = withUnusedPermissionsBlocked;
