import { formatAmount } from '../../utils/money.js';
import { hasOverride } from '../value.js';
import { collectResults, parseOptionalMoneyField } from './fields.js';

export function buildOverrideValues(claim, decimalSeparator) {
  return {
    overrideText: hasOverride(claim)
      ? formatAmount(claim.estimatedValueOverrideMinor, decimalSeparator)
      : '',
  };
}

/** Empty text removes the override; 0 is a value. */
export function validateOverrideForm({ overrideText }, { decimalSeparator, currency }) {
  const { fields, errors } = collectResults({
    overrideText: parseOptionalMoneyField(overrideText, { decimalSeparator, currency }),
  });
  return { fields: { estimatedValueOverrideMinor: fields.overrideText }, errors };
}
