const preset = require('jest-expo/ios/jest-preset');

module.exports = {
  preset: 'jest-expo/ios',
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/device.ts'],
  testTimeout: 120_000,
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest has no XMLHttpRequest for axios's phone build.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: [
    // These ship only as ES modules.
    ...preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', '(.pnpm|@formatjs|intl-messageformat|nanoid|@shopify|color|'),
    ),
    // These ship compiled, and are large.
    '/expo-router/build/',
    '/Renderer/implementations/',
  ],
};
