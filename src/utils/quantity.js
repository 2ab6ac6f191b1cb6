import { cleanNumericText } from './text.js';

export const MAX_QUANTITY = 999_999;

const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*$/;
const ZERO_FRACTION_PATTERN = /[.,]0{0,2}$/;

/** Returns the digits of a plain or correctly grouped integer, or null for any other text. */
export function extractIntegerDigits(text) {
  if (/^\d+$/.test(text)) return text;
  return GROUPED_INTEGER_PATTERN.test(text) ? text.replace(/\D/g, '') : null;
}

/** Returns `{ quantity }`, or `{ errorCode }` with `empty`, `notWholeNumber` or `tooLarge`. */
export function parseQuantity(text) {
  const cleanText = cleanNumericText(text);
  if (cleanText === '') return { errorCode: 'empty' };

  const digits = extractIntegerDigits(cleanText.replace(ZERO_FRACTION_PATTERN, ''));
  if (digits === null) return { errorCode: 'notWholeNumber' };

  const quantity = Number(digits);
  return quantity > MAX_QUANTITY ? { errorCode: 'tooLarge' } : { quantity };
}

/** Groups the digits with the mark that is not `decimalSeparator`. */
export function formatInteger(integer, decimalSeparator = '.') {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, decimalSeparator === ',' ? '.' : ',');
}

/** Returns "1 claim" or "1,200 claims" for `noun` "claim". */
export function formatCount(count, noun) {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}
