import { pickFields } from '../../utils/records.js';
import { HEADER_FIELD_LABELS } from '../claim.js';
import { calculateDueDate } from '../deadline.js';
import {
  collectResults,
  parseMultilineField,
  parseOptionalTextField,
  parseTextField,
} from './fields.js';

// These values are also the stored format of the unsaved claim: keep older values readable.
export function buildNewClaimValues(settings, today) {
  return {
    type: 'damaged',
    carrier: '',
    proNumber: '',
    bolNumber: '',
    vendor: '',
    deliveryDate: today,
    dueDate: calculateDueDate(today, settings.defaultWindowDays),
    isDueDateCustom: false,
    receiver: settings.defaultReceiver,
    location: settings.defaultLocation,
    carrierContact: '',
    nextAction: '',
    nextActionDate: null,
    notes: '',
  };
}

export function buildClaimValues(claim, settings) {
  const defaultDueDate = calculateDueDate(claim.deliveryDate, settings.defaultWindowDays);
  return {
    ...pickFields(claim, Object.keys(HEADER_FIELD_LABELS)),
    isDueDateCustom: claim.dueDate !== defaultDueDate,
    nextAction: claim.nextAction ?? '',
    nextActionDate: claim.nextActionDate,
    notes: claim.notes,
  };
}

export function validateClaimForm(values) {
  const { fields, errors } = collectResults({
    type: { value: values.type },
    carrier: parseTextField(values.carrier),
    proNumber: parseTextField(values.proNumber),
    bolNumber: parseTextField(values.bolNumber),
    vendor: parseTextField(values.vendor),
    deliveryDate: { value: values.deliveryDate },
    dueDate: { value: values.dueDate },
    receiver: parseTextField(values.receiver),
    location: parseTextField(values.location),
    carrierContact: parseTextField(values.carrierContact),
    nextAction: parseOptionalTextField(values.nextAction),
    nextActionDate: { value: values.nextActionDate },
    notes: parseMultilineField(values.notes),
  });

  if (fields.carrier === '') errors.carrier = 'Enter the carrier.';
  if (fields.proNumber === '' && fields.bolNumber === '') {
    errors.proNumber = 'Enter a PRO or a BOL number.';
    errors.bolNumber = errors.proNumber;
  }
  if (fields.dueDate < fields.deliveryDate) {
    errors.dueDate = 'Pick a due date on or after the delivery date.';
  }
  return { fields, errors };
}
