const { withDangerousMod } = require('expo/config-plugins');

const HTTPS_URL = /^https:\/\/[^\s/]+\S*$/;

function validateServerUrls(modConfig) {
  const defaultApiUrl = process.env.EXPO_PUBLIC_API_URL;
  const legacyApiUrl = process.env.EXPO_PUBLIC_LEGACY_API_URL ?? '';
  if (defaultApiUrl && !HTTPS_URL.test(defaultApiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL=${defaultApiUrl} must start with https:// and a host`);
  }
  if (legacyApiUrl !== 'none' && !HTTPS_URL.test(legacyApiUrl)) {
    throw new Error(
      'EXPO_PUBLIC_LEGACY_API_URL must be the https:// URL that your 0.1.0 build used, ' +
        'or "none" if you never distributed that version. Set it in .env.',
    );
  }
  return modConfig;
}

/**
 * Version 0.1.0 did not store which server its token and drafts belong to, so the publisher must
 * say. As a mod, the check runs in `expo prebuild`, and not in `expo install` or `expo export`.
 */
module.exports = (config) => {
  const androidConfig = withDangerousMod(config, ['android', validateServerUrls]);
  return withDangerousMod(androidConfig, ['ios', validateServerUrls]);
};
