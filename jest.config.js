process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@formatjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

// These hold the code that differs between the platforms. The other tests run under iOS only.
const ANDROID_TEST_PATTERNS = [
  '<rootDir>/test/App.test.tsx',
  '<rootDir>/test/**/*.test.android.{ts,tsx}',
  '<rootDir>/test/{adapters,components,navigations}/**/*.test.{ts,tsx}',
  '<rootDir>/test/screens/{Auth,Servers}/**/*.test.{ts,tsx}',
  '<rootDir>/test/screens/**/{BallotSlider,JoinOrCreate}*.test.{ts,tsx}',
];

const defineProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test', '<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(paper|svg)/lib/commonjs/.*\\.js$',
  ],
});

module.exports = {
  projects: [
    defineProject('ios'),
    { ...defineProject('android'), testMatch: ANDROID_TEST_PATTERNS },
  ],
  maxWorkers: '100%',
  // The first test of a run also compiles the modules that React Native loads lazily.
  testTimeout: 600_000,
  // With --expose-gc, this collects garbage after each file. A worker with a large heap needs more
  // than the 500 ms that Jest allows it to exit.
  logHeapUsage: true,
};
