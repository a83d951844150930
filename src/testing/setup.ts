import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// A Monday, 10:00 in Berlin. `jest.setSystemTime` moves the clock.
beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-11T09:00:00Z') }));
afterEach(() => jest.clearAllTimers());
