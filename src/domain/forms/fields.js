// A field parser takes the typed value and returns `{ value }` or `{ error }`, the user's message.
import { formatAmount, MAX_AMOUNT_MINOR, parseMoney } from '../../utils/money.js';
import { formatInteger, MAX_QUANTITY, parseQuantity } from '../../utils/quantity.js';
import { cleanMultilineText, cleanSingleLineText, isBlankText } from '../../utils/text.js';
import { MAX_MULTILINE_LENGTH, MAX_SINGLE_LINE_LENGTH } from '../limits.js';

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

/** Offers those of an ambiguous number's `readings` that `parseNumber` accepts. */
function describeAmbiguity(readings, parseNumber) {
  const validReadings = readings.filter((reading) => !parseNumber(reading).errorCode);
  return validReadings.length === readings.length
    ? `can be read two ways. Write ${validReadings.join(' or ')}.`
    : `has too many decimals. Write ${validReadings[0]} if you mean thousands.`;
}

export function parseQuantityField(text, { label, decimalSeparator }) {
  const parseNumber = (numberText) => parseQuantity(numberText, decimalSeparator);
  const { quantity, errorCode, readings } = parseNumber(text);
  if (!errorCode) return { value: quantity };
  if (readings) return { error: `${label} ${describeAmbiguity(readings, parseNumber)}` };

  const messages = {
    empty: `Enter how many were ${label.toLowerCase()}.`,
    notANumber: `${label} takes digits only, such as 12.`,
    misplacedSeparator: `${label} has a comma, point or space out of place. Use digits only.`,
    notWholeNumber: `${label} takes whole numbers only. For part of a unit, enter the amount as a charge.`,
    tooLarge: `${label} can be ${formatInteger(MAX_QUANTITY, decimalSeparator)} at most.`,
  };
  return { error: messages[errorCode] };
}

/** `messages` replaces the default message of individual error codes. */
export function parseMoneyField(text, options) {
  const { decimalSeparator, currency, maxAmountMinor = MAX_AMOUNT_MINOR, messages } = options;
  const parseNumber = (numberText) => parseMoney(numberText, decimalSeparator, currency);
  const { amountMinor, errorCode, readings } = parseNumber(text);
  if (amountMinor <= maxAmountMinor) return { value: amountMinor };
  if (readings) return { error: `This amount ${describeAmbiguity(readings, parseNumber)}` };

  const formatExample = (exampleMinor) => formatAmount(exampleMinor, decimalSeparator);
  const messageByCode = {
    empty: 'Enter an amount, or 0 if you don’t know it yet.',
    negative: 'An amount can’t be negative.',
    otherCurrency: `Amounts are in ${currency}. Enter the ${currency} amount, in digits only.`,
    notANumber: `Use digits only, such as ${formatExample(25_00)}.`,
    misplacedSeparator: `A comma, point or space is out of place. Write it like ${formatExample(1250_00)}.`,
    tooManyDecimals: 'Use two decimals at most.',
    tooLarge: `The most is ${formatExample(maxAmountMinor)}.`,
    ...messages,
  };
  return { error: messageByCode[errorCode ?? 'tooLarge'] };
}

/** Empty text becomes null; 0 is a value. */
export function parseOptionalMoneyField(text, options) {
  return isBlankText(text) ? { value: null } : parseMoneyField(text, options);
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
