import { parseDecimal } from './decimal.js';

export const MAX_QUANTITY = 999_999;

/**
 * Returns `{ quantity }`, or `{ errorCode }` with `notWholeNumber`, `tooLarge` or an error of
 * parseDecimal.
 */
export function parseQuantity(text, decimalSeparator = '.') {
  const decimal = parseDecimal(text, decimalSeparator);
  if (decimal.errorCode) return decimal;
  if (decimal.fractionDigits !== '') return { errorCode: 'notWholeNumber' };

  const quantity = Number(decimal.integerDigits);
  return quantity > MAX_QUANTITY ? { errorCode: 'tooLarge' } : { quantity };
}

/**
 * Returns the quantity that `text` is read as, or `text` itself if it does not parse. It is not
 * grouped, because deleting the last digit of "2,000" would give 2.
 */
export function reformatQuantityText(text, decimalSeparator) {
  const { quantity, errorCode } = parseQuantity(text, decimalSeparator);
  return errorCode ? text : String(quantity);
}

/** Groups the digits with the mark that is not `decimalSeparator`. */
export function formatInteger(integer, decimalSeparator = '.') {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, decimalSeparator === ',' ? '.' : ',');
}

/** Returns "1 claim" or "1,200 claims" for `noun` "claim". */
export function formatCount(count, noun, decimalSeparator) {
  return `${formatInteger(count, decimalSeparator)} ${noun}${count === 1 ? '' : 's'}`;
}
