const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'moti',
  'mobx',
  'p-timeout',
  'phosphor-react-native',
];

const commonConfig = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformedPackages.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleError.ts'],
};

// Tests in these directories import React Native, so they run once for each platform.
const platformDirectories = 'acceptance|adapters|components|navigation|screens';

function createPlatformProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/@(${platformDirectories})/**/*.test.ts?(x)`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      ...commonConfig.setupFilesAfterEnv,
      '<rootDir>/test/support/setUpNativeLibraries.ts',
    ],
    moduleNameMapper: {
      // Metro bundles this library from its source, so the tests do too.
      '^react-native-draggable-flatlist$':
        '<rootDir>/node_modules/react-native-draggable-flatlist/src',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'logic',
      testMatch: [`<rootDir>/test/!(${platformDirectories})/**/*.test.ts`],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
