import { formatAmount } from '../../utils/money.js';
import { formatInteger, parseQuantity, reformatQuantityText } from '../../utils/quantity.js';
import { isBlankText } from '../../utils/text.js';
import { MAX_UNIT_VALUE_MINOR } from '../limits.js';
import { isLineTotalOverLimit, QUANTITY_NAMES } from '../lineItems.js';
import { RULE_MESSAGES } from '../ruleError.js';
import { listPartnerLines } from '../uncountedUnits.js';
import { countMissingUnits } from '../value.js';
import {
  collectResults,
  parseMoneyField,
  parseOptionalTextField,
  parseQuantityField,
  parseTextField,
} from './fields.js';

const UNIT_VALUE_MESSAGES = {
  empty: 'Enter the unit value, or 0 if you don’t know it yet.',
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
    includesShortage: false,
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
    isReceivedCustom: true,
    qtyRejected: String(lineItem.qtyRejected),
    unitValueText: formatAmount(lineItem.unitValueMinor, decimalSeparator),
    includesShortage: lineItem.includesShortage,
    resolved: lineItem.resolved,
  };
}

/** In a new line that is not short, Received follows Shipped until the user edits it. */
export function deriveReceivedText(values, decimalSeparator) {
  if (values.isReceivedCustom) return values.qtyReceived;
  return values.condition === 'short'
    ? ''
    : reformatQuantityText(values.qtyShipped, decimalSeparator);
}

/**
 * Returns the quantity texts with which every unit that arrived is rejected. Received 0 is how a
 * refused delivery is often entered, so it becomes Shipped; any other shortage is kept.
 */
export function buildAllRejectedValues(values, decimalSeparator) {
  const shippedCount = parseQuantity(values.qtyShipped, decimalSeparator).quantity;
  const receivedCount = parseQuantity(values.qtyReceived, decimalSeparator).quantity;
  const text = String(receivedCount ? Math.min(receivedCount, shippedCount) : shippedCount);
  return { qtyReceived: text, qtyRejected: text };
}

/** Returns the first message that keeps the line's value from being computed, or undefined. */
export function findValueError(errors) {
  return [...QUANTITY_NAMES, 'unitValueText'].map((name) => errors[name]).find(Boolean);
}

/** An unparsed quantity is undefined, so each comparison with it is false. */
function validateQuantities({ condition, qtyShipped, qtyReceived, qtyRejected }, decimalSeparator) {
  const formatQuantity = (quantity) => formatInteger(quantity, decimalSeparator);
  const errors = {};
  if (qtyReceived > qtyShipped) {
    errors.qtyReceived = `Received can’t be more than the ${formatQuantity(qtyShipped)} shipped.`;
  } else if (condition === 'short' && qtyReceived >= qtyShipped) {
    errors.qtyReceived = 'On a short line, Received must be less than Shipped.';
  }
  if (qtyRejected > qtyReceived) {
    errors.qtyRejected = `Rejected can’t be more than the ${formatQuantity(qtyReceived)} received.`;
  }
  return errors;
}

/** Whether `includesShortage` has any effect on `line`. It is true while a quantity is unparsed. */
export function canIncludeShortage(line) {
  return line.condition !== 'short' && countMissingUnits(line) !== 0;
}

/** A new line gets a question instead. Beside a partner, the switch would count units twice. */
export function hasShortageSwitch(savedLine, otherLineItems) {
  if (!savedLine || !canIncludeShortage(savedLine)) return false;
  return (
    savedLine.includesShortage || listPartnerLines(savedLine, 'short', otherLineItems).length === 0
  );
}

export function validateLineForm(values, { decimalSeparator, currency, otherLineItems }) {
  const parseCount = (text, label) => parseQuantityField(text, { label, decimalSeparator });
  const { fields: parsedValues, errors } = collectResults({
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
  const { unitValueText: unitValueMinor, ...line } = parsedValues;
  const includesShortage = values.includesShortage && canIncludeShortage(line);
  const fields = { ...line, unitValueMinor, includesShortage };

  if (fields.description === '' && fields.sku === null) {
    errors.description = 'Enter a description or a SKU.';
  }
  // Received only repeats Shipped, so correcting Shipped corrects both.
  if (errors.qtyShipped && !values.isReceivedCustom && values.condition !== 'short') {
    delete errors.qtyReceived;
  }
  Object.assign(errors, validateQuantities(fields, decimalSeparator));
  if (!findValueError(errors) && isLineTotalOverLimit([...otherLineItems, fields])) {
    errors.unitValueText = RULE_MESSAGES.lineTotalLimit;
  }
  return { fields, errors };
}
