const { withAppBuildGradle } = require('expo/config-plugins');

const APPLY_STATEMENT = "apply from: '../../plugins/release-signing.gradle'";

/** Expo's template signs a release with the debug key, which is public. */
module.exports = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(APPLY_STATEMENT)) {
      modConfig.modResults.contents += `\n${APPLY_STATEMENT}\n`;
    }
    return modConfig;
  });
