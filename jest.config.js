const { availableParallelism } = require('node:os');

const support = '<rootDir>/tests/screens/support';

/** Libraries that ship ES modules or JSX. */
const TRANSFORMED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'nanoid',
  'toqr',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/tests/screens'],
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: `${support}/environment.js`,
  setupFilesAfterEnv: [`${support}/setup.ts`],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/lib/device/pushService$': `${support}/localPush.ts`,
    '^@/(.*)$': '<rootDir>/$1',
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: `${support}/startBackend.js`,
  globalTeardown: `${support}/stopBackend.js`,
  // Jest would leave one core idle, which is half of a small machine.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 120_000,
};
