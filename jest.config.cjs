const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@notifee',
  '@exodus',
  '@noble',
  '@reduxjs',
  '@redux-saga',
  'redux-saga',
  'react-redux',
  'immer',
  'saxen',
  'uuid',
  'pdfkit',
  'fontkit',
  'restructure',
  'linebreak',
  'png-js',
  'unicode-',
  'dfa',
  'standard-navigation',
];

// These test the app's own rules, on screens and native parts that other files run on both platforms.
const RUN_ONCE = [
  'account',
  'history',
  'reportLists',
  'signedReports',
  'testFormRules',
].map(name => `/${name}\\.test\\.js$`);

const projectFor = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  resolver: 'react-native-reanimated/jest/resolver.js',
  testEnvironment: '<rootDir>/tests/app/phone/environment.cjs',
  setupFilesAfterEnv: ['<rootDir>/tests/app/phone/setUp.js'],
  testMatch: ['<rootDir>/tests/app/*.test.js'],
  testPathIgnorePatterns: platform === 'ios' ? [] : RUN_ONCE,
  transform: {'\\.(m?js|tsx?)$': '<rootDir>/tests/app/phone/transform.cjs'},
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 180_000,
};
