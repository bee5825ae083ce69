const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  'nanoid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    roots: ['<rootDir>/test'],
    testMatch: ['<rootDir>/test/{acceptance,screens,native}/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/support/server-environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 90_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
};
