import { cleanNumericText } from './text.js';

const ARABIC_DECIMAL_SEPARATOR_PATTERN = /٫/g;
const ARABIC_GROUP_SEPARATOR_PATTERN = /٬/g;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*$/;
const INDIAN_GROUPED_INTEGER_PATTERN = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;

function isGroupedInteger(text) {
  return GROUPED_INTEGER_PATTERN.test(text) || INDIAN_GROUPED_INTEGER_PATTERN.test(text);
}

function extractDigits(text) {
  return text.replace(/\D/g, '');
}

function trimTrailingZeros(digits) {
  return digits.slice(0, [...digits].findLastIndex((digit) => digit !== '0') + 1);
}

/** Returns the two unambiguous spellings of a number such as "1.250": "1.25" and "1250". */
function listReadings(integerDigits, separator, fractionText) {
  const fractionDigits = trimTrailingZeros(fractionText);
  const decimalText = fractionDigits ? integerDigits + separator + fractionDigits : integerDigits;
  return [decimalText, integerDigits + fractionText];
}

/**
 * Parses a typed non-negative number to `{ integerDigits, fractionDigits }`, without the fraction's
 * trailing zeros. Otherwise returns `{ errorCode }` with `empty`, `notANumber`, `misplacedSeparator`,
 * or `ambiguous` and its `readings`.
 *
 * Either a point or a comma may start the fraction. `decimalSeparator` decides only a single mark
 * that could also be grouping: "2.000" is ambiguous if it is that mark, and 2000 if it is not.
 */
export function parseDecimal(typedText, decimalSeparator) {
  const text = cleanNumericText(typedText)
    .replace(ARABIC_DECIMAL_SEPARATOR_PATTERN, decimalSeparator)
    .replace(ARABIC_GROUP_SEPARATOR_PATTERN, ' ');
  if (text === '') return { errorCode: 'empty' };
  if (/[^\d., '’]/.test(text) || !/\d/.test(text)) return { errorCode: 'notANumber' };

  if (isGroupedInteger(text)) {
    const parts = text.split(decimalSeparator);
    if (parts.length !== 2) return { integerDigits: extractDigits(text), fractionDigits: '' };
    return { errorCode: 'ambiguous', readings: listReadings(parts[0], decimalSeparator, parts[1]) };
  }

  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const integerText = separatorIndex === -1 ? text : text.slice(0, separatorIndex);
  const fractionText = text.slice(integerText.length + 1);
  const isIntegerValid =
    /^\d*$/.test(integerText) ||
    (isGroupedInteger(integerText) && !integerText.includes(text[separatorIndex]));
  if (!isIntegerValid || /\D/.test(fractionText)) return { errorCode: 'misplacedSeparator' };

  return {
    integerDigits: extractDigits(integerText) || '0',
    fractionDigits: trimTrailingZeros(fractionText),
  };
}
