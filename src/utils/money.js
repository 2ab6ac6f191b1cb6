import { getCurrencyPrefix, isCurrencyLabel } from './currency.js';
import { parseDecimal } from './decimal.js';
import { formatInteger } from './quantity.js';
import { cleanNumericText } from './text.js';

export const MAX_AMOUNT_MINOR = 1_000_000_000_00;

const LABELED_NUMBER_PATTERN = /^([^\d.,٫]*)(.*[\d.,٫])?(.*)$/;
// "25,-" is 25.00, and not negative.
const DASH_FRACTION_PATTERN = /(?<=\d[.,])[-–—]{1,2}(?![-–—\d])/;
// Parentheses around the number are the accountant's minus sign.
const LEADING_MINUS_PATTERN = /[-−–—(]/;
const TRAILING_MINUS_PATTERN = /[-−–—]|^ ?\)/;
const CURRENCY_LIKE_PATTERN = /\p{Currency_Symbol}|^[a-z]{3}$/iu;

/** Splits `text` into its number and the labels before and after it; each may be empty. */
function splitLabels(text) {
  const cleanText = cleanNumericText(text).replace(DASH_FRACTION_PATTERN, '00');
  const [, prefix, numberText = '', suffix] = cleanText.match(LABELED_NUMBER_PATTERN);
  return { prefix, numberText, suffix };
}

export function hasMinusSign(text) {
  const { prefix, suffix } = splitLabels(text);
  return LEADING_MINUS_PATTERN.test(prefix) || TRAILING_MINUS_PATTERN.test(suffix);
}

/** Removes a minus sign before or after the number. One between digits stays, and does not parse. */
export function removeMinusSign(text) {
  const { prefix, numberText, suffix } = splitLabels(text);
  return (
    prefix.replace(LEADING_MINUS_PATTERN, '') +
    numberText +
    suffix.replace(TRAILING_MINUS_PATTERN, '')
  );
}

/**
 * Parses typed money to integer hundredths, without a fractional intermediate value. Returns
 * `{ amountMinor }`, or `{ errorCode }` with `negative`, `otherCurrency`, `tooManyDecimals`,
 * `tooLarge` or an error of parseDecimal.
 */
export function parseMoney(text, decimalSeparator = '.', currency = 'USD') {
  if (hasMinusSign(text)) return { errorCode: 'negative' };

  const { prefix, numberText, suffix } = splitLabels(text);
  const labels = [prefix.trim(), suffix.trim()].filter(Boolean);
  const unknownLabel = labels.find((label) => !isCurrencyLabel(label, currency));
  if (unknownLabel) {
    return { errorCode: CURRENCY_LIKE_PATTERN.test(unknownLabel) ? 'otherCurrency' : 'notANumber' };
  }
  if (labels.length > 0 && numberText === '') return { errorCode: 'notANumber' };
  // The point in "Rs.25" may end the abbreviation or start a fraction.
  if (/[a-z]$/i.test(prefix) && numberText.startsWith('.')) {
    return { errorCode: 'misplacedSeparator' };
  }

  const decimal = parseDecimal(numberText, decimalSeparator);
  if (decimal.errorCode) return decimal;
  if (decimal.fractionDigits.length > 2) return { errorCode: 'tooManyDecimals' };

  const amountMinor = Number(decimal.integerDigits + decimal.fractionDigits.padEnd(2, '0'));
  return amountMinor > MAX_AMOUNT_MINOR ? { errorCode: 'tooLarge' } : { amountMinor };
}

function splitMinorUnits(amountMinor) {
  if (!Number.isSafeInteger(amountMinor)) {
    throw new RangeError(`amountMinor must be a safe integer, got ${amountMinor}`);
  }
  const digits = String(Math.abs(amountMinor)).padStart(3, '0');
  return {
    sign: amountMinor < 0 ? '-' : '',
    integer: digits.slice(0, -2),
    fraction: digits.slice(-2),
  };
}

/** Returns "1236.00" for 123600. */
export function formatDecimal(amountMinor) {
  const { sign, integer, fraction } = splitMinorUnits(amountMinor);
  return `${sign}${integer}.${fraction}`;
}

/** Returns "1,236.00" for 123600, or "1.236,00" if `decimalSeparator` is a comma. */
export function formatAmount(amountMinor, decimalSeparator = '.', prefix = '') {
  const { sign, integer, fraction } = splitMinorUnits(amountMinor);
  return sign + prefix + formatInteger(integer, decimalSeparator) + decimalSeparator + fraction;
}

/** Returns "$1,236.00" for 123600 and USD, and "-$1,236.00" for -123600. */
export function formatMoney(amountMinor, currency, decimalSeparator) {
  return formatAmount(amountMinor, decimalSeparator, getCurrencyPrefix(currency));
}

/** Returns the amount that `text` is read as, or `text` itself if it does not parse. */
export function reformatAmountText(text, decimalSeparator, currency) {
  const { amountMinor, errorCode } = parseMoney(text, decimalSeparator, currency);
  return errorCode ? text : formatAmount(amountMinor, decimalSeparator);
}
