import { CSV_FORMATS } from '../../src/domain/export.js';
import { buildTestClaim } from '../support/builders.js';
import { buildExportText, parseExport } from '../support/parseExport.js';

const RELEASED_KEY_HEADERS =
  '\ufeffclaim_id,carrier,pro_number,bol_number,vendor,type,status,archived,delivery_date,due_date,';
const RELEASED_HEADERS = {
  claims:
    RELEASED_KEY_HEADERS +
    'days_left,deadline_risk,open,ready,estimated_value,lines_subtotal,estimated_value_override,' +
    'currency,line_count,unresolved_line_count,receiver,location,carrier_contact,next_action,' +
    'next_action_date,notes,evidence_held,evidence_missing,evidence_not_included,' +
    'evidence_not_applicable,evidence_references,created_at,updated_at,filed_at,',
  lineItems:
    RELEASED_KEY_HEADERS +
    'line_id,line_number,description,sku,condition,qty_shipped,qty_received,qty_rejected,' +
    'qty_affected,unit_value,line_value,currency,resolved,',
};

// Values differ from column to column, so that a swap changes a row.
const FULL_FIELDS = {
  bolNumber: '88104527',
  vendor: 'Quarry Fixtures',
  type: 'disputed',
  status: 'paid',
  archived: true,
  receiver: 'Dana Ortiz',
  location: 'Dock 3',
  carrierContact: 'Claims desk',
  nextAction: 'Call back',
  nextActionDate: '2027-01-12',
  notes: 'Wrap torn',
  referenceNumber: 'PO 55102',
  origin: 'Dayton, OH',
  shipDate: '2026-12-30',
  discoveredDate: '2027-01-05',
  weight: '310 lb',
  carrierClaimNumber: 'NL-20417',
  estimatedValueOverrideMinor: 90_000,
  amountReceivedMinor: 62_000,
  createdAt: '2027-01-04T18:00:00.000Z',
  updatedAt: '2027-01-09T19:00:00.000Z',
  filedAt: new Date(2027, 0, 6, 23, 30).toISOString(),
  closedAt: new Date(2027, 0, 8, 0, 30).toISOString(),
  missing: ['Commercial invoice'],
  customEvidence: [{ label: 'Seal log', required: false, state: 'na', reference: 'Binder' }],
  adjustments: [
    { label: 'Freight charges', amountMinor: 16_648 },
    { label: 'Salvage', amountMinor: -20_000 },
  ],
  lines: [
    {
      description: 'Water heater',
      sku: 'WH-50',
      condition: 'rejected',
      qtyShipped: 12,
      qtyReceived: 9,
      qtyRejected: 2,
      unitValueMinor: 52_000,
      includesShortage: true,
    },
    { resolved: true },
  ],
};
const fullClaim = buildTestClaim(FULL_FIELDS);

const KEY_CELLS = {
  claim_id: fullClaim.id,
  carrier: 'Northline Freight',
  pro_number: '0482-771936',
  bol_number: '88104527',
  vendor: 'Quarry Fixtures',
  type: 'disputed',
  status: 'paid',
  archived: 'true',
  delivery_date: '2027-01-04',
  due_date: '2027-10-01',
};

const exportRow = (formatKey, claim) => parseExport(buildExportText(formatKey, [claim]))[0];

test.each(Object.entries(RELEASED_HEADERS))(
  'the %s header starts with the columns of version 1.0',
  (formatKey, releasedHeader) => {
    expect(CSV_FORMATS[formatKey].header.slice(0, releasedHeader.length)).toBe(releasedHeader);
  },
);

test('a claim row holds every stored and derived field', () => {
  expect(exportRow('claims', fullClaim)).toEqual({
    ...KEY_CELLS,
    days_left: '',
    deadline_risk: 'met',
    open: 'false',
    ready: 'false',
    estimated_value: '900.00',
    lines_subtotal: '2600.00',
    estimated_value_override: '900.00',
    currency: 'USD',
    line_count: '2',
    unresolved_line_count: '1',
    receiver: 'Dana Ortiz',
    location: 'Dock 3',
    carrier_contact: 'Claims desk',
    next_action: 'Call back',
    next_action_date: '2027-01-12',
    notes: 'Wrap torn',
    evidence_held: 'Signed delivery receipt with exception noted; Bill of lading; Photos taken',
    evidence_missing: 'Commercial invoice',
    evidence_not_included: 'Inspection report; Packing list; Repair or salvage estimate',
    evidence_not_applicable: 'Seal log',
    evidence_references: 'Seal log: Binder',
    created_at: '2027-01-04T18:00:00.000Z',
    updated_at: '2027-01-09T19:00:00.000Z',
    filed_at: FULL_FIELDS.filedAt,
    reference_number: 'PO 55102',
    origin: 'Dayton, OH',
    ship_date: '2026-12-30',
    discovered_date: '2027-01-05',
    weight: '310 lb',
    carrier_claim_number: 'NL-20417',
    filed_date: '2027-01-06',
    closed_date: '2027-01-08',
    amount_received: '620.00',
    adjustments_total: '-33.52',
    adjustments: 'Freight charges: 166.48; Salvage: -200.00',
  });
});

test('a line row holds the claim keys and every line field', () => {
  expect(exportRow('lineItems', fullClaim)).toEqual({
    ...KEY_CELLS,
    line_id: fullClaim.lineItems[0].id,
    line_number: '1',
    description: 'Water heater',
    sku: 'WH-50',
    condition: 'rejected',
    qty_shipped: '12',
    qty_received: '9',
    qty_rejected: '2',
    qty_affected: '5',
    unit_value: '520.00',
    line_value: '2600.00',
    currency: 'USD',
    resolved: 'false',
    includes_shortage: 'true',
  });
});

test('a blocked draft is open and not ready, and has a countdown', () => {
  expect(exportRow('claims', buildTestClaim({ lines: [] }))).toMatchObject({
    open: 'true',
    ready: 'false',
    days_left: '264',
    deadline_risk: 'ok',
  });
});

test('without an override, estimated_value includes the adjustments', () => {
  const claim = { ...fullClaim, estimatedValueOverrideMinor: null };
  expect(exportRow('claims', claim)).toMatchObject({
    estimated_value: '2566.48',
    estimated_value_override: '',
  });
});

test.each([
  [null, ''],
  [0, '0.00'],
])('amountReceivedMinor %j is exported as %j', (amountReceivedMinor, expected) => {
  expect(exportRow('claims', { ...fullClaim, amountReceivedMinor }).amount_received).toBe(expected);
});

test('a claim that is not filed has no filing or closing date', () => {
  expect(exportRow('claims', buildTestClaim())).toMatchObject({
    filed_at: '',
    filed_date: '',
    closed_date: '',
  });
});
