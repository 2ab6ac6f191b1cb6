import { pickFields } from '../../utils/records.js';
import { HEADER_FIELD_LABELS } from '../claim.js';
import { calculateDueDate } from '../deadline.js';
import { parseDateField } from './dateField.js';
import { collectResults, parseMultilineField, parseTextField } from './fields.js';
import {
  buildFollowUpValues,
  EMPTY_FOLLOW_UP_VALUES,
  parseFollowUpFields,
} from './followUpForm.js';

const EMPTY_OPTIONAL_VALUES = {
  referenceNumber: '',
  origin: '',
  shipDate: null,
  discoveredDate: null,
  weight: '',
};

/** The fields under "More for the carrier's form". */
export const OPTIONAL_FIELD_NAMES = Object.keys(EMPTY_OPTIONAL_VALUES);

/**
 * These values are also the stored format of the unsaved claim. `suggestedContact` is no field: it
 * is the contact that came with the carrier, which tells it from one that the user typed.
 */
export function buildNewClaimValues(settings, deliveryDate) {
  return {
    type: 'damaged',
    carrier: '',
    proNumber: '',
    bolNumber: '',
    vendor: '',
    deliveryDate,
    dueDate: calculateDueDate(deliveryDate, settings.defaultWindowDays),
    receiver: settings.defaultReceiver,
    location: settings.defaultLocation,
    carrierContact: '',
    suggestedContact: '',
    ...EMPTY_OPTIONAL_VALUES,
    ...EMPTY_FOLLOW_UP_VALUES,
    notes: '',
  };
}

/**
 * Completes a stored `unsavedClaim`, which lacks the values that were added after its version.
 * `findContact(carrier)` supplies a missing `suggestedContact`.
 */
export function restoreClaimValues(unsavedClaim, blankValues, findContact) {
  const values = { ...blankValues, ...unsavedClaim };
  return {
    ...pickFields(values, Object.keys(blankValues)),
    suggestedContact: unsavedClaim.suggestedContact ?? findContact(values.carrier),
  };
}

export function buildClaimValues(claim) {
  return {
    ...pickFields(claim, Object.keys(HEADER_FIELD_LABELS)),
    suggestedContact: claim.carrierContact,
    ...buildFollowUpValues(claim),
    notes: claim.notes,
  };
}

/** The due date follows a new delivery date only while it equals delivery plus `windowDays`. */
export function calculateNextDueDate({ deliveryDate, dueDate }, nextDeliveryDate, windowDays) {
  const isDefault = dueDate === calculateDueDate(deliveryDate, windowDays);
  return isDefault ? calculateDueDate(nextDeliveryDate, windowDays) : dueDate;
}

/** Returns the values that change when the carrier becomes one whose contact is `nextContact`. */
export function buildContactPatch({ carrierContact, suggestedContact }, nextContact) {
  const isTyped = carrierContact.trim() !== '' && carrierContact !== suggestedContact;
  if (isTyped || nextContact === suggestedContact) return {};
  return { carrierContact: nextContact, suggestedContact: nextContact };
}

export function validateNotesForm(values) {
  return collectResults({ notes: parseMultilineField(values.notes) });
}

export function validateClaimForm(values) {
  const { fields, errors } = collectResults({
    type: { value: values.type },
    carrier: parseTextField(values.carrier),
    proNumber: parseTextField(values.proNumber),
    bolNumber: parseTextField(values.bolNumber),
    vendor: parseTextField(values.vendor),
    deliveryDate: parseDateField(values.deliveryDate),
    dueDate: parseDateField(values.dueDate),
    receiver: parseTextField(values.receiver),
    location: parseTextField(values.location),
    carrierContact: parseTextField(values.carrierContact),
    referenceNumber: parseTextField(values.referenceNumber),
    origin: parseTextField(values.origin),
    shipDate: parseDateField(values.shipDate),
    discoveredDate: parseDateField(values.discoveredDate),
    weight: parseTextField(values.weight),
    ...parseFollowUpFields(values),
    notes: parseMultilineField(values.notes),
  });

  if (fields.carrier === '') errors.carrier = 'Enter the carrier.';
  if (fields.proNumber === '' && fields.bolNumber === '') {
    errors.proNumber = 'Enter a PRO or a BOL number.';
    errors.bolNumber = errors.proNumber;
  }

  // A date that is empty or has its own error is not compared.
  const isBefore = (name, otherName) =>
    fields[name] && fields[otherName] && fields[name] < fields[otherName];
  if (isBefore('dueDate', 'deliveryDate')) {
    errors.dueDate = 'Pick a due date on or after the delivery date.';
  }
  if (isBefore('deliveryDate', 'shipDate')) {
    errors.shipDate = 'Pick a ship date on or before the delivery date.';
  }
  if (isBefore('discoveredDate', 'deliveryDate')) {
    errors.discoveredDate = 'Pick a day on or after the delivery date.';
  }
  return { fields, errors };
}
