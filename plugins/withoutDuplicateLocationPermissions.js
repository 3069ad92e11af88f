const { withAndroidManifest } = require('expo/config-plugins');

/**
 * react-native-ble-plx declares the location permissions capped at API 30, beside expo-location's
 * uncapped ones, and Google Play is reported to reject the pair. This drops the capped entries.
 * Manifest mods run in reverse order, so app.json lists this plugin before react-native-ble-plx.
 */
module.exports = function withoutDuplicateLocationPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-permission-sdk-23'] = manifest['uses-permission-sdk-23'].filter(
      (permission) => !permission.$['android:name'].endsWith('_LOCATION'),
    );
    return manifestConfig;
  });
};
