module.exports = ({ config }) => {
  const buildNumber = process.env.BUILD_NUMBER || '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`BUILD_NUMBER=${buildNumber} must be a positive integer`);
  }

  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: process.env.IOS_BUNDLE_ID || config.ios.bundleIdentifier,
      buildNumber,
      appleTeamId: process.env.IOS_TEAM_ID,
    },
    android: {
      ...config.android,
      package: process.env.ANDROID_PACKAGE || config.android.package,
      versionCode: Number(buildNumber),
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    },
  };
};
