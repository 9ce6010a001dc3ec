const NEEDS_TRANSFORM =
  'react-native|@react-native|expo|@expo|standard-navigation|@shopify|@wuba|echarts|zrender|sonner-native|@exodus';

const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFiles: ['@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/native-modules.js'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${NEEDS_TRANSFORM}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [phone('ios'), phone('android')],
  testTimeout: 600_000,
  // One for each platform, also on two cores.
  maxWorkers: 2,
  // As on a phone, the app is ended in mid-work, and may leave a request's timer running.
  forceExit: true,
};
