import { formatInteger, parseQuantity } from '../../utils/quantity.js';
import { cleanSingleLineText } from '../../utils/text.js';
import { collectResults, parseMultilineField, parseTextField } from './fields.js';

export const DELETE_CONFIRMATION_WORD = 'DELETE';

function createDayCountParser(minimum, maximum) {
  return (text, decimalSeparator) => {
    const { quantity } = parseQuantity(text.replace(/days?\s*$/i, ''), decimalSeparator);
    if (quantity >= minimum && quantity <= maximum) return { value: quantity };

    const maximumText = formatInteger(maximum, decimalSeparator);
    return { error: `Enter a whole number of days from ${minimum} to ${maximumText}.` };
  };
}

function parseCurrencyField(text) {
  const code = cleanSingleLineText(text);
  if (/^[a-z]{3}$/i.test(code)) return { value: code.toUpperCase() };
  return { error: 'Enter a three-letter code, such as USD, CAD or EUR.' };
}

const PARSER_BY_SETTING = {
  defaultWindowDays: createDayCountParser(1, 3650),
  riskThresholdDays: createDayCountParser(0, 365),
  currency: parseCurrencyField,
  companyName: parseTextField,
  packetHeader: parseMultilineField,
  defaultReceiver: parseTextField,
  defaultLocation: parseTextField,
  disclaimer: parseMultilineField,
};

export function buildSettingsValues(settings, names) {
  return Object.fromEntries(names.map((name) => [name, String(settings[name])]));
}

/** `values` maps any subset of the setting names to typed text. */
export function validateSettingsForm(values, decimalSeparator) {
  const results = Object.entries(values).map(([name, text]) => [
    name,
    PARSER_BY_SETTING[name](text, decimalSeparator),
  ]);
  return collectResults(Object.fromEntries(results));
}

export function isDeleteConfirmed(text) {
  return cleanSingleLineText(text).toUpperCase() === DELETE_CONFIRMATION_WORD;
}
