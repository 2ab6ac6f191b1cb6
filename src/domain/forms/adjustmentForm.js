import { formatAmount, removeMinusSign } from '../../utils/money.js';
import { normalizeText } from '../../utils/text.js';
import { hasExcessCredit, hasOverride } from '../value.js';
import { collectResults, parseMoneyField, parseTextField } from './fields.js';

export const DIRECTION_LABELS = { add: 'Add to estimate', subtract: 'Subtract' };
export const SUGGESTED_LABELS = ['Freight charges', 'Repair', 'Salvage', 'Discount'];

const CREDIT_LABEL_PATTERN = /\b(salvage|discount)\b/;

export const NEW_ADJUSTMENT_VALUES = {
  label: '',
  direction: 'add',
  isDirectionCustom: false,
  amountText: '',
};

function getLabelDirection(label) {
  return CREDIT_LABEL_PATTERN.test(normalizeText(label)) ? 'subtract' : 'add';
}

export function buildAdjustmentValues({ label, amountMinor }, decimalSeparator) {
  const direction = amountMinor < 0 ? 'subtract' : 'add';
  return {
    label,
    direction,
    isDirectionCustom: direction !== getLabelDirection(label),
    amountText: formatAmount(Math.abs(amountMinor), decimalSeparator),
  };
}

/** The direction follows the label until the user chooses one. */
export function deriveDirection({ label, direction, isDirectionCustom }) {
  return isDirectionCustom ? direction : getLabelDirection(label);
}

/** Returns why the estimate of `claim` is not its lines plus its adjustments, or null. */
export function findAmountWarning(claim) {
  if (hasOverride(claim)) return 'The estimate is set by hand, so this amount does not change it.';
  return hasExcessCredit(claim) ? 'Credits are more than the rest. The estimate stays at 0.' : null;
}

/** `direction` alone gives the sign, so a minus sign typed with Subtract does not negate it twice. */
export function validateAdjustmentForm(values, { decimalSeparator, currency }) {
  const { fields, errors } = collectResults({
    label: parseTextField(values.label),
    amountText: parseMoneyField(removeMinusSign(values.amountText), {
      decimalSeparator,
      currency,
      messages: { empty: 'Enter the amount.' },
    }),
  });
  const { label, amountText: magnitudeMinor } = fields;
  if (label === '') errors.label = 'Enter what it is for, or tap one below.';
  if (magnitudeMinor === 0) errors.amountText = 'Enter an amount above 0.';

  const amountMinor = values.direction === 'subtract' ? -magnitudeMinor : magnitudeMinor;
  return { fields: { label, amountMinor }, errors };
}
