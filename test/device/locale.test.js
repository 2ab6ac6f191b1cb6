import { getLocales } from 'expo-localization';
import { getDecimalSeparator } from '../../src/device/locale.js';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['.', '.'],
  [',', ','],
  ['٫', '.'],
  [null, '.'],
])('a phone whose decimal separator is %j uses "%s"', (decimalSeparator, expected) => {
  getLocales.mockReturnValue([{ languageTag: 'en-US', decimalSeparator }]);
  expect(getDecimalSeparator()).toBe(expected);
});
