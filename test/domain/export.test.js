import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { CSV_FORMATS } from '../../src/domain/export.js';
import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import { writeCsvInChunks } from '../../src/store/writeCsvInChunks.js';
import { buildTestClaim, TODAY } from '../support/builders.js';
import { buildExportText, parseExport, restoreText } from '../support/parseExport.js';

const exportClaims = (claims) => buildExportText('claims', claims);
const exportLines = (claims) => buildExportText('lineItems', claims);

const claim = buildTestClaim({ lines: [{}, { resolved: true }] });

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

test('a chunk is bounded by its rows, however many lines its claims have', async () => {
  const largeClaim = buildTestClaim({ lines: Array(200).fill({}) });
  const job = {
    format: CSV_FORMATS.lineItems,
    claims: Array(3).fill(largeClaim),
    settings: DEFAULT_SETTINGS,
    today: TODAY,
  };
  const rowCounts = [];
  await writeCsvInChunks((text) => rowCounts.push(text.match(/\r\n/g).length), job);
  expect(rowCounts).toEqual([1, 200, 200, 200]);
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

  test('round-trips through the claims file', () => {
    const names = [
      ...KEY_NAMES,
      'receiver',
      'location',
      'carrierContact',
      'nextAction',
      'notes',
      'referenceNumber',
      'origin',
      'weight',
      'carrierClaimNumber',
    ];
    fc.assert(
      fc.property(buildTextRecord(names), text, (fields, label) => {
        const evidenceItems = [{ label, state: 'have', reference: label }];
        const adjustments = [{ label, amountMinor: 5 }];
        const [row] = parseExport(
          exportClaims([{ ...claim, ...fields, evidenceItems, adjustments }]),
        );
        expectRoundTrip(row, {
          ...fields,
          adjustments: `${label}: 0.05`,
          evidenceHeld: label,
          evidenceReferences: label && `${label}: ${label}`,
        });
      }),
      { seed: 7, numRuns: 300 },
    );
  });

  test('round-trips through the line items file', () => {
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
