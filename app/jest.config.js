const UNTRANSPILED = [
  '(@react-native|react-native)[^/]*',
  '@notifee',
  '@react-navigation',
  '@sentry/react-native',
  'lucide-react-native',
  'uuid',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  setupFilesAfterEnv: ['./test/setup.ts'],
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }] },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
  // Jest's fake clock throws if a faked microtask clears the interval that is about to fire.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  clearMocks: true,
  maxWorkers: 2,
  testTimeout: 120_000,
};
