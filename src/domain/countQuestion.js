// The question that Save asks about a line that records units which it does not count.
import { findChangedFields, removeRecord } from '../utils/records.js';
import { QUANTITY_NAMES } from './lineItems.js';
import { findOmittedUnits, findUncountedUnits, listPartnerLines } from './uncountedUnits.js';
import {
  calculateItemizedValue,
  calculateLineValue,
  countAffectedUnits,
  listCountedUnits,
} from './value.js';

function isCountEdited(line, savedLine) {
  if (!savedLine) return true;
  return findChangedFields(savedLine, line, ['condition', ...QUANTITY_NAMES]).length > 0;
}

/** Returns the question's `kind` and the `condition` of the units in question, or null. */
function findOmission(line, savedLine) {
  const omittedUnits = findOmittedUnits(line);
  if (!omittedUnits) {
    const isNothingCounted = countAffectedUnits(line) === 0 && line.qtyReceived > 0;
    return isNothingCounted ? { kind: 'noneCounted', condition: line.condition } : null;
  }
  if (line.condition === 'short') return { kind: 'alsoDamaged', condition: 'damaged' };
  // The user has answered already, by turning off the saved line's switch.
  if (savedLine?.includesShortage) return null;
  return { kind: line.qtyRejected > 0 ? 'alsoMissing' : 'onlyMissing', condition: 'short' };
}

/** Returns the question about a partner that counts units which the edit has taken off `savedLine`. */
function findObsoletePartner(line, savedLine, otherLineItems) {
  const condition = savedLine && findOmittedUnits(savedLine)?.condition;
  const hasPartner = condition && listPartnerLines(line, condition, otherLineItems).length > 0;
  return hasPartner && !findOmittedUnits(line) ? { kind: 'obsoletePartner', condition } : null;
}

/** Returns the changes with which `line` counts all of its units. */
function buildCorrection(kind, line, partnerLines) {
  if (kind === 'obsoletePartner') return {};
  if (kind === 'noneCounted') return { qtyRejected: line.qtyReceived };
  if (kind === 'onlyMissing') return { condition: 'short' };
  if (kind === 'alsoMissing') return { includesShortage: true };
  return { condition: partnerLines[0]?.condition ?? 'damaged', includesShortage: true };
}

/** Whether `line` counts every condition that `partner` counts. */
function canReplace(line, partner) {
  const listConditions = (lineItem) => listCountedUnits(lineItem).map(({ condition }) => condition);
  return listConditions(partner).every((condition) => listConditions(line).includes(condition));
}

/**
 * `line` holds validated form fields, and `savedLine` is undefined for a new line. Returns null if
 * there is nothing to ask, or `{ kind, partnerLines, isSettled, choices }`, with the primary choice
 * first. `isSettled` means that resolved lines cover the units in question.
 *
 * A choice is `{ isCorrection, fields, removedIds, valueMinor }`. Its value is the line's, or the
 * claim's itemized value if there are `partnerLines`, which the correction replaces.
 */
export function buildCountQuestion(claim, line, savedLine) {
  if (line.resolved || !isCountEdited(line, savedLine)) return null;
  const otherLineItems = removeRecord(claim.lineItems, savedLine?.id);
  const omission =
    findObsoletePartner(line, savedLine, otherLineItems) ?? findOmission(line, savedLine);
  if (!omission) return null;

  const partnerLines = listPartnerLines(line, omission.condition, otherLineItems);

  function buildChoice(isCorrection, fields, removedLines) {
    const lineItems = [...otherLineItems.filter((other) => !removedLines.includes(other)), fields];
    const valueMinor =
      partnerLines.length > 0
        ? calculateItemizedValue({ ...claim, lineItems })
        : calculateLineValue(fields);
    return { isCorrection, fields, removedIds: removedLines.map(({ id }) => id), valueMinor };
  }

  const correctedLine = { ...line, ...buildCorrection(omission.kind, line, partnerLines) };
  const correction = buildChoice(true, correctedLine, partnerLines);
  const asEntered = buildChoice(false, line, []);
  const isLossless =
    omission.kind === 'obsoletePartner' ||
    partnerLines.every((partner) => canReplace(correctedLine, partner));
  const isSettled =
    partnerLines.length === 0 &&
    Boolean(findOmittedUnits(line)) &&
    !findUncountedUnits(line, otherLineItems);
  return {
    kind: omission.kind,
    partnerLines,
    isSettled,
    choices: isLossless && !isSettled ? [correction, asEntered] : [asEntered, correction],
  };
}
