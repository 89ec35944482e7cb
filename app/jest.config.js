const preset = require('jest-expo/ios/jest-preset');

module.exports = {
  preset: 'jest-expo/ios',
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/device.ts'],
  testTimeout: 120_000,
  // The query cache sets timers two weeks ahead.
  forceExit: true,
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest has no XMLHttpRequest for axios's phone build.
    '^axios$': require.resolve('axios'),
  },
  // These ship only as ES modules.
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(.pnpm|', '(.pnpm|@formatjs|intl-messageformat|nanoid|@shopify|color|'),
  ),
};
