import * as limits from '../../src/domain/limits.js';
import { addCalendarDays, convertToLocalNoon } from '../../src/utils/calendarDate.js';
import { MAX_AMOUNT_MINOR } from '../../src/utils/money.js';
import { MAX_QUANTITY } from '../../src/utils/quantity.js';
import { buildClaim } from './buildClaim.js';
import { buildTypicalSample, SAMPLE_SETTINGS } from './typicalSample.js';

const DEFAULT_EVIDENCE_COUNT = 7;

function fillText(phrase, length = limits.MAX_SINGLE_LINE_LENGTH) {
  return `${''.padEnd(length - 1, `${phrase} `)}.`;
}

/** The lines add up to exactly MAX_AMOUNT_MINOR and include the largest quantity and unit value. */
function buildLimitLines() {
  const lines = Array.from({ length: limits.MAX_LINE_ITEM_COUNT }, (_, index) => ({
    description: fillText(`Line ${index + 1} stainless steel walk-in cooler panel`),
    sku: '7'.repeat(limits.MAX_SINGLE_LINE_LENGTH),
    qtyShipped: MAX_QUANTITY,
    count: 1,
    unitValueMinor: index < 100 ? limits.MAX_UNIT_VALUE_MINOR : 0,
  }));
  lines[lines.length - 1].count = MAX_QUANTITY;
  return lines;
}

function buildLimitAdjustments() {
  return Array.from({ length: limits.MAX_ADJUSTMENT_COUNT }, (_, index) => ({
    label: fillText(`Item ${index + 1} on the repair shop’s invoice`),
    amountMinor: index % 2 === 0 ? limits.MAX_UNIT_VALUE_MINOR : -limits.MAX_UNIT_VALUE_MINOR,
  }));
}

/** Returns an overdue claim that is at every limit at once. */
export function buildLimitClaim(today, generateId) {
  const customEvidence = Array.from(
    { length: limits.MAX_EVIDENCE_ITEM_COUNT - DEFAULT_EVIDENCE_COUNT },
    (_, index) => ({
      label: fillText(`Document ${index + 1} signed by the terminal manager`),
      reference: fillText('Second drawer of the receiving office'),
      required: true,
    }),
  );
  return buildClaim(
    {
      status: 'gathering',
      carrier: fillText('Transcontinental Refrigerated Freight'),
      vendor: fillText('Amalgamated Commercial Kitchen Equipment'),
      proNumber: '4'.repeat(limits.MAX_SINGLE_LINE_LENGTH),
      bolNumber: '9'.repeat(limits.MAX_SINGLE_LINE_LENGTH),
      receiver: fillText('Second shift receiving supervisor'),
      location: fillText('North annex overflow yard'),
      carrierContact: fillText('Regional claims desk, (555) 010-0142'),
      referenceNumber: fillText('PO 55102-000417'),
      origin: fillText('Building 14, Example Industrial Park'),
      weight: fillText('41,200 lb including pallets'),
      carrierClaimNumber: '6'.repeat(limits.MAX_SINGLE_LINE_LENGTH),
      shipDate: addCalendarDays(today, -1504),
      deliveryDate: addCalendarDays(today, -1500),
      discoveredDate: addCalendarDays(today, -1498),
      dueDate: addCalendarDays(today, -1230),
      nextAction: fillText('Call the terminal about the inspection'),
      nextActionDate: addCalendarDays(today, -400),
      notes: fillText('The trailer door was bowed on arrival.', limits.MAX_MULTILINE_LENGTH),
      estimatedValueOverrideMinor: MAX_AMOUNT_MINOR,
      lines: buildLimitLines(),
      adjustments: buildLimitAdjustments(),
      customEvidence,
      missing: customEvidence.map(({ label }) => label),
    },
    generateId,
  );
}

/** The limit claim at three stages, with the longest log entry on each, and the typical sample. */
export function buildExtremeSample(today, generateId) {
  const getTime = (dayOffset) =>
    convertToLocalNoon(addCalendarDays(today, dayOffset)).toISOString();
  const limitClaims = [
    {},
    { status: 'acknowledged', filedAt: getTime(-1100) },
    {
      status: 'paid',
      filedAt: getTime(-1100),
      closedAt: getTime(-1),
      amountReceivedMinor: MAX_AMOUNT_MINOR,
      nextAction: null,
      nextActionDate: null,
    },
  ].map((fields) => ({ ...buildLimitClaim(today, generateId), ...fields }));
  const limitNotes = limitClaims.map(({ id }) => ({
    id: generateId(),
    claimId: id,
    at: getTime(-1),
    kind: 'note',
    detail: fillText('Called the claims desk again.', limits.MAX_MULTILINE_LENGTH),
  }));

  const { claims, noteEntries } = buildTypicalSample(today, generateId);
  return {
    claims: [...limitClaims, ...claims],
    noteEntries: [...limitNotes, ...noteEntries],
    settings: {
      ...SAMPLE_SETTINGS,
      currency: 'CHF',
      companyName: fillText('Sample Supply and Wholesale Distribution'),
      packetHeader: fillText('12 Example Road, Springfield.', limits.MAX_MULTILINE_LENGTH),
      disclaimer: fillText('All values are estimates.', limits.MAX_MULTILINE_LENGTH),
    },
  };
}
