import { formatAmount } from '../../utils/money.js';
import { formatInteger } from '../../utils/quantity.js';
import { isBlankText } from '../../utils/text.js';
import { MAX_UNIT_VALUE_MINOR } from '../limits.js';
import { isLineTotalOverLimit } from '../lineItems.js';
import { RULE_MESSAGES } from '../ruleError.js';
import {
  collectResults,
  parseMoneyField,
  parseOptionalTextField,
  parseQuantityField,
  parseTextField,
} from './fields.js';

export const QUANTITY_NAMES = ['qtyShipped', 'qtyReceived', 'qtyRejected'];
const UNIT_VALUE_MESSAGES = {
  tooManyDecimals: 'Use two decimals at most. Enter a per-case price, or the amount as a charge.',
};

export function buildNewLineValues(claim) {
  return {
    description: '',
    sku: '',
    condition: claim.type === 'disputed' ? 'damaged' : claim.type,
    qtyShipped: '',
    qtyReceived: '',
    isReceivedCustom: false,
    qtyRejected: '',
    unitValueText: '',
    resolved: false,
  };
}

export function buildLineValues(lineItem, decimalSeparator) {
  return {
    description: lineItem.description,
    sku: lineItem.sku ?? '',
    condition: lineItem.condition,
    qtyShipped: String(lineItem.qtyShipped),
    qtyReceived: String(lineItem.qtyReceived),
    isReceivedCustom: lineItem.qtyReceived !== lineItem.qtyShipped,
    qtyRejected: String(lineItem.qtyRejected),
    unitValueText: formatAmount(lineItem.unitValueMinor, decimalSeparator),
    resolved: lineItem.resolved,
  };
}

/** Until the user edits it, Received follows Shipped, except on a short line. */
export function deriveReceivedText({ condition, qtyShipped, qtyReceived, isReceivedCustom }) {
  if (isReceivedCustom) return qtyReceived;
  return condition === 'short' ? '' : qtyShipped;
}

export function hasValidQuantities(errors) {
  return QUANTITY_NAMES.every((name) => !errors[name]);
}

export function hasValidAmounts(errors) {
  return hasValidQuantities(errors) && !errors.unitValueText;
}

/** An unparsed quantity is undefined, so each comparison with it is false. */
function validateQuantities({ condition, qtyShipped, qtyReceived, qtyRejected }) {
  const errors = {};
  if (qtyReceived > qtyShipped) {
    errors.qtyReceived = `Received can’t be more than the ${formatInteger(qtyShipped)} shipped.`;
  } else if (condition === 'short' && qtyReceived >= qtyShipped) {
    errors.qtyReceived = 'On a short line, Received must be less than Shipped.';
  }
  if (qtyRejected > qtyReceived) {
    errors.qtyRejected = `Rejected can’t be more than the ${formatInteger(qtyReceived)} received.`;
  }
  return errors;
}

export function validateLineForm(values, { decimalSeparator, currency, otherLineItems }) {
  const parseCount = (text, label) => parseQuantityField(text, { label, decimalSeparator });
  const {
    fields: { unitValueText: unitValueMinor, ...parsedFields },
    errors,
  } = collectResults({
    description: parseTextField(values.description),
    sku: parseOptionalTextField(values.sku),
    condition: { value: values.condition },
    qtyShipped: parseCount(values.qtyShipped, 'Shipped'),
    qtyReceived: parseCount(values.qtyReceived, 'Received'),
    qtyRejected: parseCount(isBlankText(values.qtyRejected) ? '0' : values.qtyRejected, 'Rejected'),
    unitValueText: parseMoneyField(values.unitValueText, {
      decimalSeparator,
      currency,
      maxAmountMinor: MAX_UNIT_VALUE_MINOR,
      messages: UNIT_VALUE_MESSAGES,
    }),
    resolved: { value: values.resolved },
  });
  const fields = { ...parsedFields, unitValueMinor };

  if (fields.description === '' && fields.sku === null) {
    errors.description = 'Enter a description or a SKU.';
  }
  Object.assign(errors, validateQuantities(fields));
  if (hasValidAmounts(errors) && isLineTotalOverLimit([...otherLineItems, fields])) {
    errors.unitValueText = RULE_MESSAGES.lineTotalLimit;
  }
  return { fields, errors };
}
