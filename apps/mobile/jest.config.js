const ES_MODULE_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES})`,
    '/@react-native/babel-preset/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 30_000 };
