const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const ASSET_PATTERN = '\\.(mp3|webp)$';
const UNIT_TEST_GLOBS = ['<rootDir>/{src/domain,src/store,src/content,scripts,dev}/**/*.test.ts'];
const PHONE_TEST_GLOBS = [
  '<rootDir>/{src/device,src/features,src/root,src/ui,test}/**/*.test.{ts,tsx}',
];

// These packages publish ES modules or Flow source only.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'react-error-boundary',
  'd3-',
];

function createPhoneProject(displayName, preset) {
  const { watchPlugins, ...projectPreset } = preset;
  return {
    ...projectPreset,
    displayName,
    testMatch: PHONE_TEST_GLOBS,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SCRIPT_PATTERN] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/mock-ui-libraries.js',
      '<rootDir>/test/setup/fail-on-console.js',
    ],
  };
}

module.exports = {
  // The first whole-app test in a file also compiles the app.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'unit',
      testMatch: UNIT_TEST_GLOBS,
      transform: {
        [SCRIPT_PATTERN]: 'babel-jest',
        [ASSET_PATTERN]: 'jest-expo/src/preset/assetFileTransformer.js',
      },
      transformIgnorePatterns: ['/node_modules/(?!d3-)'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/fail-on-console.js'],
    },
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
  ],
};
