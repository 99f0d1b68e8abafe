const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo',
  '@expo',
  'standard-navigation',
  '@gluestack-ui',
  '@noble',
];

const common = {
  moduleNameMapper: {
    '^@(device|features|link|motion|shared|shell)/(.*)$': '<rootDir>/apps/mobile/src/$1/$2',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/.cache/'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

const nodeEnvironment = {
  ...common,
  testEnvironment: 'node',
  // Looking up a global in Jest's sandbox is slow, and the motion code does it on every sample.
  sandboxInjectedGlobals: ['Math'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};

// Components and device adapters need the React Native runtime; all other tests run in plain Node.
const NATIVE_TESTS = ['<rootDir>/**/*.test.tsx', '<rootDir>/apps/mobile/src/device/**/*.test.ts'];

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      testMatch: NATIVE_TESTS,
    },
    {
      ...nodeEnvironment,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/device/', '\\.python\\.test\\.ts$'],
    },
    { ...nodeEnvironment, displayName: 'python', testMatch: ['<rootDir>/**/*.python.test.ts'] },
  ],
};
