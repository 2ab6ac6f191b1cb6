import { formatAmount } from '../../utils/money.js';
import { hasOverride } from '../value.js';
import { collectResults, parseMoneyField } from './fields.js';

export function buildOverrideValues(claim, decimalSeparator) {
  return {
    estimatedValueOverrideMinor: hasOverride(claim)
      ? formatAmount(claim.estimatedValueOverrideMinor, decimalSeparator)
      : '',
  };
}

/** Empty text removes the override; 0 is a value. */
export function validateOverrideForm({ estimatedValueOverrideMinor: text }, decimalSeparator) {
  return collectResults({
    estimatedValueOverrideMinor:
      text.trim() === '' ? { value: null } : parseMoneyField(text, { decimalSeparator }),
  });
}
