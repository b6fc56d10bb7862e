export default {
  displayName: 'domain',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/src/**/*.test.ts'],
  transform: { '\\.[jt]s$': ['ts-jest', { tsconfig: '<rootDir>/tsconfig.jest.json' }] },
  // These ship only as ES modules.
  transformIgnorePatterns: ['node_modules/(?!fast-check|pure-rand)'],
};
