// The rules that a stored record must meet for the screens and the sums to be right. Loading,
// restore and recovery all apply them. They accept whatever any released version could save, so the
// stricter checks of the forms are not here, and they use no clock or time zone.
import { MAX_AMOUNT_MINOR } from '../utils/money.js';
import { MAX_QUANTITY } from '../utils/quantity.js';
import { ACTIVITY_KINDS } from './activity.js';
import { CLAIM_TYPE_LABELS } from './claim.js';
import { createDefaultEvidence, EVIDENCE_STATE_LABELS } from './evidence.js';
import { MAX_UNIT_VALUE_MINOR } from './limits.js';
import { CONDITION_LABELS, isLineTotalOverLimit } from './lineItems.js';
import { isClosed, STATUS_LABELS } from './status.js';

// The year has no range. February 29 passes in any year, and is displayed as March 1 if need be.
const MONTH_DAY_SOURCE =
  '(?:(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d)|(?:0[13-9]|1[0-2])-30|(?:0[13578]|1[02])-31)';
const TIME_SOURCE = '(?:[01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d(?:\\.\\d{3})?';
const DATE_PATTERN = new RegExp(`^\\d{4,5}-${MONTH_DAY_SOURCE}$`);
const DATE_TIME_PATTERN = new RegExp(`^\\d{4}-${MONTH_DAY_SOURCE}T${TIME_SOURCE}Z$`);

const DEFAULT_EVIDENCE_LABELS = createDefaultEvidence('', () => '').map(({ label }) => label);

const isText = (value) => typeof value === 'string';
const isBoolean = (value) => typeof value === 'boolean';
const isDate = (value) => DATE_PATTERN.test(value);
export const isDateTime = (value) => DATE_TIME_PATTERN.test(value);
const isIntegerWithin = (value, minimum, maximum) =>
  Number.isInteger(value) && value >= minimum && value <= maximum;
const isAmount = (value) => isIntegerWithin(value, 0, MAX_AMOUNT_MINOR);
const allowNull = (isValid) => (value) => value === null || isValid(value);

function allowKeys(labelByKey) {
  const keys = Object.keys(labelByKey);
  return (value) => keys.includes(value);
}

/** Returns a function that gives the name of a record's first invalid field, or null. */
function createFieldValidator(checkByField) {
  const checks = Object.entries(checkByField).map(([name, isValid]) => ({ name, isValid }));
  return (record) =>
    checks.find(({ name, isValid }) => !isValid(record[name], record))?.name ?? null;
}

const isCondition = allowKeys(CONDITION_LABELS);
const isEvidenceState = allowKeys(EVIDENCE_STATE_LABELS);

export const CHECK_BY_CHILD_ARRAY = {
  lineItems: (lineItem) =>
    isCondition(lineItem.condition) &&
    isIntegerWithin(lineItem.qtyShipped, 0, MAX_QUANTITY) &&
    isIntegerWithin(lineItem.qtyReceived, 0, lineItem.qtyShipped) &&
    isIntegerWithin(lineItem.qtyRejected, 0, lineItem.qtyReceived) &&
    isIntegerWithin(lineItem.unitValueMinor, 0, MAX_UNIT_VALUE_MINOR) &&
    isBoolean(lineItem.resolved) &&
    isBoolean(lineItem.includesShortage) &&
    !(lineItem.includesShortage && lineItem.condition === 'short'),
  evidenceItems: ({ state, required }) => isEvidenceState(state) && isBoolean(required),
  adjustments: ({ amountMinor }) => isAmount(Math.abs(amountMinor)),
};

function hasDefaultEvidence(evidenceItems) {
  return DEFAULT_EVIDENCE_LABELS.every((label) =>
    evidenceItems.some((item) => item.label === label),
  );
}

/** Text fields need no check: the tables are STRICT, and any text can be shown. */
export const findInvalidClaimField = createFieldValidator({
  id: Boolean,
  type: allowKeys(CLAIM_TYPE_LABELS),
  status: allowKeys(STATUS_LABELS),
  archived: isBoolean,
  deliveryDate: isDate,
  dueDate: isDate,
  shipDate: allowNull(isDate),
  discoveredDate: allowNull(isDate),
  nextActionDate: allowNull(isDate),
  createdAt: isDateTime,
  updatedAt: isDateTime,
  filedAt: allowNull(isDateTime),
  closedAt: (value, claim) => (isClosed(claim) ? isDateTime(value) : value === null),
  estimatedValueOverrideMinor: allowNull(isAmount),
  amountReceivedMinor: (value, { status }) =>
    value === null || (status === 'paid' && isAmount(value)),
  lineItems: (items) => items.every(CHECK_BY_CHILD_ARRAY.lineItems) && !isLineTotalOverLimit(items),
  evidenceItems: (items) =>
    items.every(CHECK_BY_CHILD_ARRAY.evidenceItems) && hasDefaultEvidence(items),
  adjustments: (items) => items.every(CHECK_BY_CHILD_ARRAY.adjustments),
});

export const findInvalidActivityField = createFieldValidator({
  at: isDateTime,
  kind: (kind) => ACTIVITY_KINDS.includes(kind),
});

export const findInvalidSettingsField = createFieldValidator({
  defaultWindowDays: (dayCount) => isIntegerWithin(dayCount, 1, 3650),
  riskThresholdDays: (dayCount) => isIntegerWithin(dayCount, 0, 365),
  currency: (code) => /^[A-Z]{3}$/.test(code),
});

export const findInvalidBackupStateField = createFieldValidator({
  lastBackupAt: allowNull(isDateTime),
  firstChangeAt: allowNull(isDateTime),
  reminderDismissedAt: allowNull(isDateTime),
});

function isFormValue(name, value) {
  if (name === 'type') return allowKeys(CLAIM_TYPE_LABELS)(value);
  if (name === 'deliveryDate' || name === 'dueDate') return isDate(value);
  if (name.endsWith('Date')) return allowNull(isDate)(value);
  return /^is[A-Z]/.test(name) ? isBoolean(value) : isText(value);
}

/** The unsaved claim is the claim form's values, of which an older version stored fewer. */
export function findInvalidUnsavedClaimField(values) {
  if (typeof values !== 'object' || Array.isArray(values)) return 'values';
  return Object.keys(values).find((name) => !isFormValue(name, values[name])) ?? null;
}
