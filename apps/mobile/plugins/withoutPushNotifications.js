const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const AUTO_INIT_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** Firebase Messaging would register at launch. firebase.json disables that on iOS only. */
function withoutMessagingAutoInit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const name of AUTO_INIT_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return modConfig;
  });
}

/**
 * Limits expo-notifications to local notifications. List this plugin before expo-notifications,
 * which adds the entitlement: mods run in the reverse of the listed order.
 */
module.exports = function withoutPushNotifications(config) {
  return withoutMessagingAutoInit(withoutPushEntitlement(config));
};
