import { addCalendarDays } from '../../utils/calendarDate.js';
import { CLAIM_TYPE_LABELS } from '../claim.js';
import { buildNewClaimValues } from './claimForm.js';

function isReadableValue(name, value) {
  if (typeof value !== 'string') return false;
  if (name === 'type') return Object.keys(CLAIM_TYPE_LABELS).includes(value);
  if (!name.endsWith('Date')) return true;
  // Adding no days changes a day that does not exist, such as February 30.
  return /^\d{4}-\d\d-\d\d$/.test(value) && addCalendarDays(value, 0) === value;
}

/**
 * Returns complete form values for a stored `unsavedClaim`. A value that it lacks, as one from an
 * earlier version does, or that has the wrong type, is that of a new claim. `findContact(carrier)`
 * supplies `suggestedContact` in that case.
 */
export function restoreClaimValues(unsavedClaim, { settings, today, findContact }) {
  const readValue = (name, defaultValue) =>
    isReadableValue(name, unsavedClaim[name]) ? unsavedClaim[name] : defaultValue;

  const defaultValues = {
    ...buildNewClaimValues(settings, readValue('deliveryDate', today)),
    suggestedContact: findContact(readValue('carrier', '')),
  };
  return Object.fromEntries(
    Object.entries(defaultValues).map(([name, value]) => [name, readValue(name, value)]),
  );
}
