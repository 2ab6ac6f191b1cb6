import { extractIntegerDigits, formatInteger } from './quantity.js';
import { cleanNumericText } from './text.js';

export const MAX_AMOUNT_MINOR = 1_000_000_000_00;

// An explicit list, because any three letters would also accept "12 pcs" as an amount.
const CURRENCY_CODES =
  'aed|ars|aud|brl|cad|chf|clp|cny|cop|czk|dkk|eur|gbp|hkd|huf|idr|ils|inr|jpy|krw|mxn|myr|nok|' +
  'nzd|php|pln|ron|sar|sek|sgd|thb|twd|usd|vnd|zar';
const CURRENCY_LABEL = `(?:(?:${CURRENCY_CODES}) ?\\$?|(?:us|ca|au|nz|mx|hk|[acrs])?\\$|[€£¥₹₩₪₱₫])`;
const CURRENCY_LABEL_PATTERN = new RegExp(`^${CURRENCY_LABEL} ?| ?${CURRENCY_LABEL}$`, 'gi');

/** Splits `text` at its decimal separator; the fraction is empty if it has none. */
function splitAmount(text, decimalSeparator) {
  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (separatorIndex === -1) return { integerText: text, fractionText: '' };

  const separator = text[separatorIndex];
  const isRepeated = text.indexOf(separator) !== separatorIndex;
  const isGrouping = separator !== decimalSeparator && extractIntegerDigits(text) !== null;
  if (isRepeated || isGrouping) return { integerText: text, fractionText: '' };

  return {
    integerText: text.slice(0, separatorIndex) || '0',
    fractionText: text.slice(separatorIndex + 1),
  };
}

/**
 * Parses typed money to integer hundredths, without a fractional intermediate value.
 * `decimalSeparator` decides only whether "1,250" and "1.250" are grouped or have three decimals.
 * Returns `{ amountMinor }`, or `{ errorCode }` with `empty`, `negative`, `notANumber`,
 * `misplacedSeparator`, `tooManyDecimals` or `tooLarge`.
 */
export function parseMoney(text, decimalSeparator = '.') {
  const cleanText = cleanNumericText(text);
  if (cleanText === '') return { errorCode: 'empty' };

  const amountText = cleanText.replace(CURRENCY_LABEL_PATTERN, '');
  if (/^[-−–(]|-$/.test(amountText)) return { errorCode: 'negative' };
  if (/[^\d., '’]/.test(amountText) || !/\d/.test(amountText)) return { errorCode: 'notANumber' };

  const { integerText, fractionText } = splitAmount(amountText, decimalSeparator);
  const integerDigits = extractIntegerDigits(integerText);
  if (integerDigits === null || /\D/.test(fractionText)) return { errorCode: 'misplacedSeparator' };
  if (fractionText.length > 2) return { errorCode: 'tooManyDecimals' };

  const amountMinor = Number(integerDigits + fractionText.padEnd(2, '0'));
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

const prefixByCurrency = new Map();

/** Returns "$" for USD, or the code and a space for a currency without a symbol. */
export function getCurrencyPrefix(currency) {
  if (!prefixByCurrency.has(currency)) {
    const zeroText = new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(0);
    const symbol = zeroText.replace(/[\d.\s]/g, '');
    prefixByCurrency.set(currency, /[A-Z]$/.test(symbol) ? `${symbol} ` : symbol);
  }
  return prefixByCurrency.get(currency);
}

/** Returns "$1,236.00" for 123600 and USD, and "-$1,236.00" for -123600. */
export function formatMoney(amountMinor, currency, decimalSeparator) {
  return formatAmount(amountMinor, decimalSeparator, getCurrencyPrefix(currency));
}
