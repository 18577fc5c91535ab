import fc from 'fast-check';

fc.configureGlobal({ seed: 2027, numRuns: 50 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
