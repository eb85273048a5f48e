// A zone with daylight saving time and a non-zero UTC offset, so that date bugs fail tests.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'react-error-boundary',
  'react-freeze',
  'standard-navigation',
];

function createAppProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/packages'],
    testMatch: [
      '<rootDir>/apps/mobile/**/*.test.ts?(x)',
      `<rootDir>/apps/mobile/**/*.test.${platform}.ts?(x)`,
    ],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: '<rootDir>/apps/mobile/test/setup/resolver.js',
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: [
      ...preset.setupFiles,
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/apps/mobile/test/setup/environment.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { displayName: 'packages', roots: ['<rootDir>/packages'] },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
