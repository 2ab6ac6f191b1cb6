import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { buildClaimsCsv, buildLineItemsCsv, CSV_FORMATS } from '../../src/domain/export.js';
import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import { writeCsvInChunks } from '../../src/store/writeCsvInChunks.js';
import { buildTestClaim, NOW, TODAY } from '../support/builders.js';
import { parseExport, restoreText } from '../support/parseExport.js';

const exportClaims = (claims) => buildClaimsCsv(claims, DEFAULT_SETTINGS, TODAY);
const exportLines = (claims) => buildLineItemsCsv(claims, DEFAULT_SETTINGS);

const claim = buildTestClaim({
  nextActionDate: '2027-01-12',
  estimatedValueOverrideMinor: 5,
  updatedAt: NOW,
  missing: ['Photos taken'],
  customEvidence: [{ label: 'Seal log', required: false, state: 'na', reference: 'Binder' }],
  lines: [
    { condition: 'short', qtyShipped: 10, count: 3, unitValueMinor: 41200 },
    { resolved: true },
  ],
});

const KEY_CELLS = {
  claim_id: claim.id,
  carrier: 'Northline Freight',
  pro_number: '0482-771936',
  bol_number: '',
  vendor: '',
  type: 'damaged',
  status: 'draft',
  archived: 'false',
  delivery_date: '2027-01-04',
  due_date: '2027-10-01',
};

test('a claim row holds every stored and derived field', () => {
  expect(parseExport(exportClaims([claim]))).toEqual([
    {
      ...KEY_CELLS,
      days_left: '264',
      deadline_risk: 'ok',
      open: 'true',
      ready: 'false',
      estimated_value: '0.05',
      lines_subtotal: '1236.00',
      estimated_value_override: '0.05',
      currency: 'USD',
      line_count: '2',
      unresolved_line_count: '1',
      receiver: '',
      location: '',
      carrier_contact: '',
      next_action: '',
      next_action_date: '2027-01-12',
      notes: '',
      evidence_held:
        'Signed delivery receipt with exception noted; Bill of lading; Commercial invoice',
      evidence_missing: 'Photos taken',
      evidence_not_included: 'Inspection report; Packing list; Repair or salvage estimate',
      evidence_not_applicable: 'Seal log',
      evidence_references: 'Seal log: Binder',
      created_at: claim.createdAt,
      updated_at: NOW,
      filed_at: '',
    },
  ]);
});

test('a line row holds the claim keys and every line field', () => {
  expect(parseExport(exportLines([claim]))[0]).toEqual({
    ...KEY_CELLS,
    line_id: claim.lineItems[0].id,
    line_number: '1',
    description: 'Carton',
    sku: '',
    condition: 'short',
    qty_shipped: '10',
    qty_received: '7',
    qty_rejected: '0',
    qty_affected: '3',
    unit_value: '412.00',
    line_value: '1236.00',
    currency: 'USD',
    resolved: 'false',
  });
});

test('resolved lines are exported too', () => {
  expect(parseExport(exportLines([claim])).map((row) => row.resolved)).toEqual(['false', 'true']);
});

describe.each([
  ['claims', exportClaims],
  ['lineItems', exportLines],
])('the %s file', (formatKey, buildCsv) => {
  test('has a byte order mark and CRLF line ends', () => {
    expect(buildCsv([claim])).toMatch(/^\ufeffclaim_id,([^\r\n]+\r\n)+$/);
  });

  test('is the same when built in chunks', async () => {
    const claims = Array.from({ length: 250 }, () => buildTestClaim());
    const chunks = [];
    const job = {
      format: CSV_FORMATS[formatKey],
      claims,
      settings: DEFAULT_SETTINGS,
      today: TODAY,
    };
    await writeCsvInChunks((text) => chunks.push(text), job);
    expect(chunks.join('')).toBe(buildCsv(claims));
  });

  test('has each of its columns in docs/csv.md', () => {
    const manual = readFileSync('docs/csv.md', 'utf8');
    const columns = Object.keys(parseExport(buildCsv([claim]))[0]);
    expect(columns.filter((column) => !manual.includes(`\`${column}\``))).toEqual([]);
  });
});

describe('any text in any field', () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...'=+-@\'",;\t\r\n 019.:/%Eñ') }),
  );
  const buildTextRecord = (names) =>
    fc.record(Object.fromEntries(names.map((name) => [name, text])));
  const convertToHeader = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  const KEY_NAMES = ['carrier', 'proNumber', 'bolNumber', 'vendor'];

  function expectRoundTrip(row, fields) {
    for (const [name, expected] of Object.entries(fields)) {
      expect(row[convertToHeader(name)]).not.toMatch(/^[=+\-@\t\r]/);
      expect(restoreText(row[convertToHeader(name)])).toBe(expected);
    }
  }

  test('comes back from the claims file', () => {
    const names = [...KEY_NAMES, 'receiver', 'location', 'carrierContact', 'nextAction', 'notes'];
    fc.assert(
      fc.property(buildTextRecord(names), text, (fields, label) => {
        const evidenceItems = [{ label, state: 'have', reference: label }];
        const [row] = parseExport(exportClaims([{ ...claim, ...fields, evidenceItems }]));
        expectRoundTrip(row, {
          ...fields,
          evidenceHeld: label,
          evidenceReferences: label && `${label}: ${label}`,
        });
      }),
      { seed: 7, numRuns: 300 },
    );
  });

  test('comes back from the line items file', () => {
    fc.assert(
      fc.property(
        buildTextRecord(KEY_NAMES),
        buildTextRecord(['description', 'sku']),
        (fields, line) => {
          const [row] = parseExport(exportLines([buildTestClaim({ ...fields, lines: [line] })]));
          expectRoundTrip(row, { ...fields, ...line });
        },
      ),
      { seed: 8, numRuns: 300 },
    );
  });
});
