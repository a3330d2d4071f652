const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

function withoutFirebaseAutoInit(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });
}

/**
 * Removes the push configuration that expo-notifications always adds.
 * Must be listed before expo-notifications, because mods run in reverse order.
 */
module.exports = function withLocalNotificationsOnly(config) {
  return withoutFirebaseAutoInit(withoutPushEntitlement(config));
};
