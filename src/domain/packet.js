import { convertToCalendarDate, formatDate } from '../utils/calendarDate.js';
import { CLAIM_TYPE_LABELS } from './claim.js';
import { describeAge } from './deadline.js';
import { groupEvidenceLabels } from './evidence.js';
import { buildLineItemsSection, buildTotalRow, buildTotalSection } from './packetAmounts.js';
import {
  createFieldRow,
  createListRows,
  createRow,
  createSection,
  formatDocument,
} from './packetDocument.js';
import { isWaiting } from './status.js';

const createDateRow = (label, date) => createFieldRow(label, date && formatDate(date));

function buildHeaderSection(documentName, settings, today) {
  return createSection('Header', [
    [
      createRow(settings.companyName, 'title'),
      createRow(settings.packetHeader),
      createRow(`Freight claim ${documentName}, prepared ${formatDate(today)}`),
    ],
  ]);
}

function buildNumberRows(claim) {
  return [
    createFieldRow('Carrier', claim.carrier),
    createFieldRow('PRO number', claim.proNumber),
    createFieldRow('BOL number', claim.bolNumber),
    createFieldRow('Carrier claim number', claim.carrierClaimNumber),
    createFieldRow('Our reference', claim.referenceNumber),
  ];
}

function buildEvidenceSection(claim) {
  const labels = groupEvidenceLabels(claim);
  return createSection(
    'Evidence',
    [
      createListRows('Held', labels.held),
      createListRows('Missing (required)', labels.missing),
      createListRows('Not included (optional)', labels.notIncluded),
      createListRows('Not applicable', labels.notApplicable),
    ],
    'EVIDENCE',
  );
}

export function buildPacketSections(claim, settings, today) {
  return [
    buildHeaderSection('packet', settings, today),
    createSection('Claim type', [[createFieldRow('Claim type', CLAIM_TYPE_LABELS[claim.type])]]),
    createSection('Shipment', [
      [
        ...buildNumberRows(claim),
        createFieldRow('Vendor', claim.vendor),
        createFieldRow('Shipped from', claim.origin),
      ],
    ]),
    createSection('Dates', [
      [
        createDateRow('Ship date', claim.shipDate),
        createDateRow('Delivery date', claim.deliveryDate),
        createDateRow('Discovered on', claim.discoveredDate),
        createDateRow('Claim due date', claim.dueDate),
      ],
    ]),
    createSection('Receiver and location', [
      [createFieldRow('Received by', claim.receiver), createFieldRow('Location', claim.location)],
    ]),
    createSection('Carrier contact', [[createFieldRow('Carrier contact', claim.carrierContact)]]),
    buildLineItemsSection(claim, settings.currency),
    buildTotalSection(claim, settings.currency),
    buildEvidenceSection(claim),
    createSection('Notes', [[createRow(claim.notes)]], 'NOTES'),
    createSection('Disclaimer', [[createRow(settings.disclaimer)]]),
  ].filter(Boolean);
}

export function buildPacketText(claim, settings, today) {
  return formatDocument(buildPacketSections(claim, settings, today));
}

export function hasFollowUpText(claim) {
  return isWaiting(claim) || claim.status === 'denied';
}

/** The short text that asks the carrier for the status of a filed claim. */
export function buildFollowUpSections(claim, settings, today) {
  const { filedAt } = claim;
  const filingText =
    filedAt && `${formatDate(convertToCalendarDate(filedAt))} (${describeAge(filedAt, today)})`;
  return [
    buildHeaderSection('follow-up', settings, today),
    createSection('Claim numbers', [buildNumberRows(claim)]),
    createSection('Filing date and total', [
      [createFieldRow('Filed on', filingText), buildTotalRow(claim, settings.currency)],
    ]),
    createSection('Request', [[createRow('Please send us the current status of this claim.')]]),
  ];
}
