const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@quidone',
  '@sayem314',
  '@reduxjs',
  'lucide',
  'uuid',
  'immer',
  'react-redux',
  'react-error-boundary',
];

const sharedConfig = {
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  ],
};

/** Tests that need no renderer and no platform. */
const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{rules,data,i18n,theme,scripts}/**/*.test.ts'],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPlatform.ts'],
    // Metro resolves this package to its source through the `react-native` field.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$':
        '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    },
    testMatch: [
      '<rootDir>/test/{acceptance,scenes,services}/**/*.test.{ts,tsx}',
    ],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
  };
}

module.exports = {
  testTimeout: 120000,
  projects: [
    logicProject,
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
