import { compileModsAsync } from 'expo/config-plugins';
import buildConfig from '../app.config';
import { expo } from '../app.json';
import withValidServerUrls from '../plugins/withValidServerUrls';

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

describe.each(['android', 'ios'] as const)('the %s prebuild', (platform) => {
  // Babel binds each EXPO_PUBLIC_ variable to this object, so a replacement would not be read.
  const environment = process.env;

  function runPrebuild(variables: Record<string, string>): Promise<unknown> {
    Object.assign(environment, {
      EXPO_PUBLIC_API_URL: '',
      EXPO_PUBLIC_LEGACY_API_URL: '',
      ...variables,
    });
    const config = withValidServerUrls({ name: 'Convoca' });
    return compileModsAsync(config, { projectRoot: '.', platforms: [platform] });
  }

  it('does not assume that the default server is that of version 0.1.0', async () => {
    await expect(runPrebuild({ EXPO_PUBLIC_API_URL: 'https://new.example' })).rejects.toThrow(
      'EXPO_PUBLIC_LEGACY_API_URL must be',
    );
  });

  it('rejects a default server without HTTPS', async () => {
    await expect(runPrebuild({ EXPO_PUBLIC_API_URL: 'new.example' })).rejects.toThrow(
      'EXPO_PUBLIC_API_URL=new.example',
    );
  });

  it.each(['none', 'https://old.example'])('accepts the legacy server %s', async (apiUrl) => {
    await expect(runPrebuild({ EXPO_PUBLIC_LEGACY_API_URL: apiUrl })).resolves.toMatchObject({
      name: 'Convoca',
    });
  });
});
