import { NativeModules } from 'react-native';

// The Android date picker looks these up when it is imported.
for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = {};
}

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

beforeEach(() => {
  jest.clearAllMocks();
  // Sunday, 2027-01-10 at 09:41 local time; TODAY in builders.js is this date.
  jest.useFakeTimers({
    now: new Date(2027, 0, 10, 9, 41),
    doNotFake: ['nextTick', 'setImmediate'],
  });
});
