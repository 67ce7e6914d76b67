// Far from Bangkok and with daylight saving time, so that any use of the local zone fails a test.
process.env.TZ = 'America/Los_Angeles';

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // Metro resolves this to its source. In the CommonJS build, Babel does not find the worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  testEnvironment: '<rootDir>/test/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@lobehub|@miblanchard|@shopify))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    // Already compiled.
    '/node_modules/.+/lib/commonjs/.+\\.js$',
  ],
  clearMocks: true,
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...sharedOptions, preset: 'jest-expo/ios', testMatch: ['**/*.test.ts?(x)'] },
    // The screens, and other code that reads `Platform`.
    {
      ...sharedOptions,
      preset: 'jest-expo/android',
      testMatch: [
        '**/src/adapters/{calendar,calls,dateTimePicker,files,map,notifications}.test.ts?(x)',
        '**/src/screens/**/*.test.tsx',
        '**/src/utils/maps.test.ts',
      ],
    },
  ],
};
