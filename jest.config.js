// Set before the workers start. In this zone, local and UTC dates differ until 05:30.
process.env.TZ = 'Asia/Kolkata';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'p-timeout',
  'standard-navigation',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/{src,test}/**/*.test?(.${platform}).{ts,tsx}`],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/emptyModule.js',
    '^~/(.*)$': '<rootDir>/src/$1',
    '^~test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
});

/** @type {import('jest').Config} */
module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a cold run transforms all of React Native.
  testTimeout: 180_000,
  collectCoverageFrom: ['src/**/*.{ts,tsx}', '!**/*.d.ts'],
  coverageReporters: ['text-summary', 'html'],
  coverageThreshold: { global: { lines: 95, branches: 90 } },
};
