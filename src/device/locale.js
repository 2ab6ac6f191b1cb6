import { getLocales } from 'expo-localization';

/**
 * Returns ',' or '.', from the phone's number format, which can differ from its language's. The
 * Arabic separator (U+066B) maps to '.', because screens show Western digits.
 */
export function getDecimalSeparator() {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}
