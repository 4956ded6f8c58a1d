import buildConfig from '../app.config';
import { expo } from '../app.json';

it('excludes the cache and the drafts from Android backups', () => {
  expect(expo.android.allowBackup).toBe(false);
});

it.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])('blocks the permission %s', (name) => {
  expect(expo.android.blockedPermissions).toContain(`android.permission.${name}`);
});

it('takes the identifiers and the build number from the environment', () => {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    IOS_BUNDLE_ID: 'org.elm.ios',
    ANDROID_PACKAGE: 'org.elm.android',
    BUILD_NUMBER: '12',
  });

  expect(buildConfig({ config: expo })).toMatchObject({
    ios: { bundleIdentifier: 'org.elm.ios', buildNumber: '12' },
    android: { package: 'org.elm.android', versionCode: 12 },
  });
});

it('rejects a build number that is not a positive integer', () => {
  jest.replaceProperty(process, 'env', { ...process.env, BUILD_NUMBER: '1.2' });

  expect(() => buildConfig({ config: expo })).toThrow('BUILD_NUMBER=1.2');
});
