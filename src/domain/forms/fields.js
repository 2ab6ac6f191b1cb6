// A field parser takes the typed value and returns `{ value }` or `{ error }`, the user's message.
import { formatAmount, MAX_AMOUNT_MINOR, parseMoney } from '../../utils/money.js';
import { formatInteger, MAX_QUANTITY, parseQuantity } from '../../utils/quantity.js';
import { cleanMultilineText, cleanSingleLineText } from '../../utils/text.js';
import { MAX_MULTILINE_LENGTH, MAX_SINGLE_LINE_LENGTH } from '../limits.js';

const MONEY_MESSAGES = {
  empty: 'Enter an amount, or 0 if you don’t know it yet.',
  negative: 'An amount can’t be negative.',
  notANumber: 'Use digits only, such as 25.00.',
  misplacedSeparator: 'A comma, point or space is out of place. Write it like 1,250.00.',
  tooManyDecimals: 'Use two decimals at most.',
};

function limitLength(text, maxLength) {
  if (text.length <= maxLength) return { value: text };
  return {
    error: `Use ${formatInteger(maxLength)} characters or fewer. This has ${formatInteger(text.length)}.`,
  };
}

export function parseTextField(text) {
  return limitLength(cleanSingleLineText(text), MAX_SINGLE_LINE_LENGTH);
}

export function parseMultilineField(text) {
  return limitLength(cleanMultilineText(text), MAX_MULTILINE_LENGTH);
}

/** Empty text becomes null. */
export function parseOptionalTextField(text) {
  const result = parseTextField(text);
  return result.value === '' ? { value: null } : result;
}

export function parseQuantityField(text, label) {
  const { quantity, errorCode } = parseQuantity(text);
  if (!errorCode) return { value: quantity };

  const messages = {
    empty: `Enter how many were ${label.toLowerCase()}.`,
    notWholeNumber: `${label} takes whole numbers only.`,
    tooLarge: `${label} can be ${formatInteger(MAX_QUANTITY)} at most.`,
  };
  return { error: messages[errorCode] };
}

/** `messages` replaces the default message of individual error codes. */
export function parseMoneyField(text, options) {
  const { decimalSeparator, maxAmountMinor = MAX_AMOUNT_MINOR, messages = {} } = options;
  const { amountMinor, errorCode } = parseMoney(text, decimalSeparator);
  if (errorCode === 'tooLarge' || amountMinor > maxAmountMinor) {
    return { error: `The most is ${formatAmount(maxAmountMinor)}.` };
  }
  if (errorCode) return { error: messages[errorCode] ?? MONEY_MESSAGES[errorCode] };
  return { value: amountMinor };
}

/** Empty text becomes null; 0 is a value. */
export function parseOptionalMoneyField(text, options) {
  return cleanSingleLineText(text) === '' ? { value: null } : parseMoneyField(text, options);
}

/** Splits an object of parser results into `{ fields, errors }`, both keyed by field name. */
export function collectResults(resultByName) {
  const fields = {};
  const errors = {};
  for (const [name, { value, error }] of Object.entries(resultByName)) {
    if (error) errors[name] = error;
    else fields[name] = value;
  }
  return { fields, errors };
}

export function hasErrors(errors) {
  return Object.keys(errors).length > 0;
}
