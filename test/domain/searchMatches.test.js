import { listHiddenMatches } from '../../src/domain/searchMatches.js';
import { buildTestClaim } from '../support/builders.js';

/** Returns each match as "Label: text", with its bold parts in brackets. */
function describeMatches(query, fields) {
  return listHiddenMatches(buildTestClaim(fields), query).map(({ label, segments }) => {
    const parts = segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text));
    return `${label}: ${parts.join('')}`;
  });
}

test.each([
  ['heater', { lines: [{ description: 'Water heater, 50 gal' }] }, 'Line: Water [heater], 50 gal'],
  ['HEAT', { notes: 'Both\nheater cartons' }, 'Notes: Both [heat]er cartons'],
  ['wet torn', { notes: 'Torn and wet' }, 'Notes: [Torn] and [wet]'],
  ['wrap rap', { notes: 'Shrink wrap' }, 'Notes: Shrink [wrap]'],
  ['grossmann', { notes: 'Peña’s “Großmann” crate' }, 'Notes: Peña’s “[Großmann]” crate'],
  ['r+l', { notes: 'Moved by R&L today' }, 'Notes: Moved by [R&L] today'],
  ['wh50', { lines: [{ sku: 'WH-5040' }] }, 'SKU: [WH-50]40'],
  ['B/L 88104527', { bolNumber: '8810 4527' }, 'BOL: [8810 4527]'],
  ['0055102', { referenceNumber: 'PO 55102' }, 'Your reference: PO [55102]'],
  ['cv20417', { carrierClaimNumber: 'CV-20417' }, 'Carrier’s claim number: [CV-20417]'],
  ['northline wet', { notes: 'Northline left it wet' }, 'Notes: Northline left it [wet]'],
])('%j in %j shows %j', (query, fields, expected) => {
  expect(describeMatches(query, fields)).toEqual([expected]);
});

test.each([
  ['', { notes: 'Wet' }],
  ['northline', { notes: 'Northline called' }],
  ['PRO 0482', { notes: 'See PRO 0482' }],
  ['8810', { proNumber: '', bolNumber: '88104527' }],
])('%j shows no field of %j, because the row has the match', (query, fields) => {
  expect(describeMatches(query, fields)).toEqual([]);
});

test('words that are in different fields show each field', () => {
  expect(describeMatches('sink wet', { lines: [{ description: 'Sink' }], notes: 'Wet' })).toEqual([
    'Line: [Sink]',
    'Notes: [Wet]',
  ]);
});

test('a long note is cut to whole words around the match', () => {
  const filler = 'pallet '.repeat(500);
  const [match] = describeMatches('heater', { notes: `${filler}heater ${filler}` });
  expect(match).toMatch(/^Notes: …pallet pallet \[heater\]( pallet){11}…$/);
});
