import { convertToCalendarDate, formatDate } from '../utils/calendarDate.js';
import { formatAmount } from '../utils/money.js';
import { diffRecords, findChangedFields } from '../utils/records.js';
import { joinText } from '../utils/text.js';
import { getAdjustmentKindLabel } from './adjustments.js';
import { getNextActionText, HEADER_FIELD_LABELS } from './claim.js';
import { EVIDENCE_STATE_LABELS } from './evidence.js';
import { getLineName } from './lineItems.js';
import { hasNextAction } from './status.js';
import { hasOverride } from './value.js';

export const ACTIVITY_KINDS = ['status', 'edit', 'packetCopied', 'exported', 'note'];

const EDITED_FIELD_LABELS = { ...HEADER_FIELD_LABELS, notes: 'notes' };

/** An event without `at` happens now, and one without `id` is new. */
export function createActivityEntry(claimId, event, { now, generateId }) {
  const { id = generateId(), at = now, kind, detail } = event;
  return { id, claimId, at, kind, detail };
}

function describeNextAction(claim) {
  const dateText = claim.nextActionDate && formatDate(claim.nextActionDate);
  return joinText([getNextActionText(claim), dateText], ', ');
}

function describeNextActionChange(previousClaim, claim) {
  if (hasNextAction(claim)) return `Next action: ${describeNextAction(claim)}`;
  return `Next action cleared (was ${describeNextAction(previousClaim)})`;
}

function describeOverride(claim, decimalSeparator) {
  if (!hasOverride(claim)) return 'Estimate no longer set by hand';
  return `Estimate set by hand to ${formatAmount(claim.estimatedValueOverrideMinor, decimalSeparator)}`;
}

/** Names the replaced value too, because nothing else keeps it. Either text may be empty. */
function describeValueChange(label, previousText, text) {
  if (previousText === text) return null;
  const description = text ? `${label}: ${text}` : `${label} cleared`;
  return previousText ? `${description} (was ${previousText})` : description;
}

function describeOutcomeChanges(previousClaim, claim, { now, decimalSeparator }) {
  const formatDay = (dateTime) => dateTime && formatDate(convertToCalendarDate(dateTime));
  const formatReceived = ({ amountReceivedMinor }) =>
    amountReceivedMinor === null ? null : formatAmount(amountReceivedMinor, decimalSeparator);

  /** The status entry already records a date that the status change first sets to today. */
  function describeDate(label, name) {
    const [previousText, text] = [formatDay(previousClaim[name]), formatDay(claim[name])];
    const isImplied =
      previousClaim.status !== claim.status && !previousText && text === formatDay(now);
    return !isImplied && describeValueChange(label, previousText, text);
  }

  return [
    describeValueChange(
      'Carrier’s claim number',
      previousClaim.carrierClaimNumber,
      claim.carrierClaimNumber,
    ),
    describeDate('Filing date', 'filedAt'),
    describeDate('Closing date', 'closedAt'),
    describeValueChange('Amount received', formatReceived(previousClaim), formatReceived(claim)),
  ];
}

function describeFieldEdits(previousClaim, claim, context) {
  const hasChanged = (...names) => findChangedFields(previousClaim, claim, names).length > 0;
  const editedNames = findChangedFields(previousClaim, claim, Object.keys(EDITED_FIELD_LABELS));
  const editedLabels = editedNames.map((name) => EDITED_FIELD_LABELS[name]);
  return [
    editedLabels.length > 0 && `Edited ${editedLabels.join(', ')}`,
    ...describeOutcomeChanges(previousClaim, claim, context),
    hasChanged('nextAction', 'nextActionDate') && describeNextActionChange(previousClaim, claim),
    hasChanged('estimatedValueOverrideMinor') && describeOverride(claim, context.decimalSeparator),
    hasChanged('archived') && (claim.archived ? 'Archived' : 'Unarchived'),
  ];
}

function hasChangeBesides(fieldName, { previous, current }) {
  return findChangedFields(previous, current).some((name) => name !== fieldName);
}

function describeLineUpdate(pair) {
  const { previous, current } = pair;
  const name = getLineName(current);
  return [
    hasChangeBesides('resolved', pair) && `Line edited: ${name}`,
    previous.resolved !== current.resolved &&
      `Line ${current.resolved ? 'resolved' : 'reopened'}: ${name}`,
  ];
}

function describeEvidenceUpdate(pair) {
  const { previous, current } = pair;
  const previousName = previous.label === current.label ? '' : ` (was ${previous.label})`;
  return [
    hasChangeBesides('state', pair) && `Evidence edited: ${current.label}${previousName}`,
    previous.state !== current.state && `${current.label}: ${EVIDENCE_STATE_LABELS[current.state]}`,
  ];
}

/** Returns the activity details of the edits between two versions of a claim, status excluded. */
export function describeEdits(previousClaim, claim, context) {
  const lines = diffRecords(previousClaim.lineItems, claim.lineItems);
  const adjustments = diffRecords(previousClaim.adjustments, claim.adjustments);
  const evidence = diffRecords(previousClaim.evidenceItems, claim.evidenceItems);

  function describeAdjustment(verb, adjustment) {
    const amountText = formatAmount(Math.abs(adjustment.amountMinor), context.decimalSeparator);
    return `${getAdjustmentKindLabel(adjustment)} ${verb}: ${adjustment.label}, ${amountText}`;
  }

  return [
    ...describeFieldEdits(previousClaim, claim, context),
    ...lines.added.map((lineItem) => `Line added: ${getLineName(lineItem)}`),
    ...lines.updated.flatMap(describeLineUpdate),
    ...lines.removed.map((lineItem) => `Line deleted: ${getLineName(lineItem)}`),
    ...adjustments.added.map((adjustment) => describeAdjustment('added', adjustment)),
    ...adjustments.updated.map(({ current }) => describeAdjustment('edited', current)),
    ...adjustments.removed.map((adjustment) => describeAdjustment('deleted', adjustment)),
    ...evidence.added.map(({ label }) => `Evidence added: ${label}`),
    ...evidence.updated.flatMap(describeEvidenceUpdate),
    ...evidence.removed.map(({ label }) => `Evidence removed: ${label}`),
  ].filter(Boolean);
}
