import {
  addCalendarDays,
  convertToCalendarDate,
  convertToDateTime,
} from '../../utils/calendarDate.js';
import { formatAmount } from '../../utils/money.js';
import { canFollowUp, isClosed } from '../status.js';
import { parsePastDateField } from './dateField.js';
import {
  collectResults,
  parseMultilineField,
  parseOptionalMoneyField,
  parseTextField,
} from './fields.js';
import {
  buildFollowUpValues,
  EMPTY_FOLLOW_UP_VALUES,
  parseFollowUpFields,
} from './followUpForm.js';

const FILING_FOLLOW_UP = { text: 'Check claim status', dayCount: 30 };

/** The statuses that are set through the form. */
export const FORM_STATUSES = ['filed', 'acknowledged', 'paid', 'denied'];

/** Every form has the filing date and the carrier's claim number; this says what else it has. */
export function getStatusFormParts(status) {
  return {
    isFilingDateRequired: status === 'filed',
    hasAmount: status === 'paid',
    hasClosingDate: isClosed({ status }),
    hasNote: status !== 'filed',
    hasFollowUp: canFollowUp({ status }),
  };
}

function buildInitialFollowUp(claim, status, today) {
  if (status === claim.status || status === 'acknowledged') return buildFollowUpValues(claim);
  if (status !== 'filed') return EMPTY_FOLLOW_UP_VALUES;
  return {
    nextAction: FILING_FOLLOW_UP.text,
    nextActionDate: addCalendarDays(today, FILING_FOLLOW_UP.dayCount),
  };
}

/** If `status` is the claim's own, the form is a correction and starts from the stored values. */
export function buildStatusValues(claim, status, { today, decimalSeparator }) {
  const { filedAt, closedAt, amountReceivedMinor } = claim;
  const defaultFiledDate = getStatusFormParts(status).isFilingDateRequired ? today : null;
  return {
    amountText:
      amountReceivedMinor === null ? '' : formatAmount(amountReceivedMinor, decimalSeparator),
    filedDate: filedAt ? convertToCalendarDate(filedAt) : defaultFiledDate,
    closedDate: closedAt && status === claim.status ? convertToCalendarDate(closedAt) : today,
    carrierClaimNumber: claim.carrierClaimNumber,
    noteText: '',
    ...buildInitialFollowUp(claim, status, today),
  };
}

/** `options` holds `today`, and `decimalSeparator` and `currency` for the amount. */
export function validateStatusForm(values, status, { today, ...moneyOptions }) {
  const { hasAmount, hasClosingDate, hasFollowUp } = getStatusFormParts(status);
  const { fields, errors } = collectResults({
    ...(hasAmount && { amountText: parseOptionalMoneyField(values.amountText, moneyOptions) }),
    filedDate: parsePastDateField(values.filedDate, today),
    ...(hasClosingDate && { closedDate: parsePastDateField(values.closedDate, today) }),
    carrierClaimNumber: parseTextField(values.carrierClaimNumber),
    noteText: parseMultilineField(values.noteText),
    ...(hasFollowUp && parseFollowUpFields(values)),
  });

  if (fields.filedDate && fields.closedDate < fields.filedDate) {
    errors.closedDate = 'Pick a day on or after the filing date.';
  }
  return { fields, errors };
}

/** Converts the validated fields to the `{ fields, note }` that the `setStatus` action takes. */
export function buildStatusDetails(claim, formFields, now) {
  const {
    amountText: amountReceivedMinor = null,
    filedDate,
    closedDate = null,
    noteText,
    ...fields
  } = formFields;
  return {
    fields: {
      ...fields,
      amountReceivedMinor,
      filedAt: filedDate && convertToDateTime(filedDate, claim.filedAt, now),
      closedAt: closedDate && convertToDateTime(closedDate, claim.closedAt, now),
    },
    note: noteText === '' ? null : { detail: noteText },
  };
}
