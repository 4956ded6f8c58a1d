const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
const DISABLED_SETTINGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/** By default, Firebase registers the device with Google at launch, before any permission. */
module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    for (const name of DISABLED_SETTINGS) {
      addMetaDataItemToMainApplication(application, name, 'false');
    }
    return modConfig;
  });
