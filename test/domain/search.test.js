import * as fc from 'fast-check';
import { buildSearchIndex, searchClaims } from '../../src/domain/search.js';
import { buildTestClaim, listCarriers } from '../support/builders.js';

const listPrefixes = (text) => [...text].map((_, index) => text.slice(0, index + 1));

function isFound(query, fields) {
  const claim = buildTestClaim({ carrier: 'Z', proNumber: '', lines: [], ...fields });
  return searchClaims(buildSearchIndex([claim]), query).length === 1;
}

describe('among several claims', () => {
  const searchIndex = buildSearchIndex(
    [
      { carrier: 'Northline', proNumber: '0482-771936', vendor: 'Peña Supply' },
      {
        carrier: 'Ridgeway',
        proNumber: '',
        bolNumber: 'AB 55.209',
        vendor: "O'Neil 100% Wool",
        status: 'paid',
      },
      { carrier: 'Großmann', proNumber: '100', vendor: 'Dock_Works', archived: true },
    ].map(buildTestClaim),
  );

  test.each([
    ['0482771936', 'Northline'],
    ['0482 771', 'Northline'],
    ['0482–771936', 'Northline'],
    ['PRO# 0482-771936', 'Northline'],
    ['\u202a0482-771936\u202c', 'Northline'],
    ['north\u200bline', 'Northline'],
    ['pena', 'Northline'],
    ['PEÑA', 'Northline'],
    ['pen\u0303a', 'Northline'],
    ['  northline  ', 'Northline'],
    ['pena north', 'Northline'],
    ['ab55209', 'Ridgeway'],
    ['o’neil', 'Ridgeway'],
    ['%', 'Ridgeway'],
    ['100%', 'Ridgeway'],
    ['_', 'Großmann'],
    ['grossmann', 'Großmann'],
  ])('%j finds only %s', (query, carrier) => {
    expect(listCarriers(searchClaims(searchIndex, query))).toEqual([carrier]);
  });

  test.each(['-', 'n_rth', 'n%e', '.*', 'pro', 'northline wool'])('%j finds nothing', (query) => {
    expect(searchClaims(searchIndex, query)).toEqual([]);
  });

  test('a blank query finds every claim', () => {
    expect(searchClaims(searchIndex, ' ')).toHaveLength(3);
  });
});

test.each([
  ['carrier', { carrier: 'AX-77' }],
  ['vendor', { vendor: 'AX-77' }],
  ['PRO', { proNumber: 'AX-77' }],
  ['BOL', { bolNumber: 'AX-77' }],
  ['carrier’s claim number', { carrierClaimNumber: 'AX-77' }],
  ['reference', { referenceNumber: 'AX-77' }],
  ['line description', { lines: [{}, { description: 'AX-77' }] }],
  ['SKU', { lines: [{}, { sku: 'AX-77' }] }],
  ['notes', { notes: 'First line\nAX-77' }],
])('the %s is searched', (_name, fields) => {
  expect(isFound('ax-77', fields)).toBe(true);
});

test.each(['receiver', 'location', 'carrierContact', 'origin', 'nextAction'])(
  '%s is not searched',
  (fieldName) => {
    expect(isFound('ax-77', { [fieldName]: 'AX-77' })).toBe(false);
  },
);

const NAME_EXAMPLES = [
  ['JB Hunt', 'J.B. Hunt'],
  ['JB Hunt', 'J. B. Hunt'],
  ['J.B. Hunt', 'JB Hunt'],
  ['jbhunt', 'J.B. Hunt'],
  ['oreilly', "O'Reilly"],
  ['R&L', 'R+L Carriers'],
  ['R + L', 'R+L Carriers'],
  ['R and L Carriers', 'R+L Carriers'],
  ['RL Carriers', 'R+L Carriers'],
  ['R&L', 'RL Carriers'],
  ['R&L', 'R. & L. Carriers'],
  ['AT&T', 'AT & T'],
  ['Tri-State', 'Tri State'],
  ['tristate', 'Acme Tri State'],
  ['Tile and Stone', 'Alder Tile & Stone'],
  ['Stone & Tile', 'Alder Tile and Stone'],
  ['Anderson', 'Anderson'],
  ['Pro Freight', 'Pro Freight'],
  ['Pro 1 Freight', 'Pro 1 Freight'],
  ['Bolt', 'Bolt Express'],
  ['顺丰', '顺丰速运'],
];

test.each(NAME_EXAMPLES)('%j finds the carrier %j on every keystroke', (query, carrier) => {
  expect(listPrefixes(query).filter((prefix) => !isFound(prefix, { carrier }))).toEqual([]);
});

test.each([
  ['07200000017', { proNumber: '7200000017' }],
  ['7200000017', { proNumber: '07200000017' }],
  ['00 7200 000017', { proNumber: '7211000017', bolNumber: '7200000017' }],
  ['771936', { proNumber: '0482-771936' }],
  ['PRO # 0482771936', { proNumber: '0482-771936' }],
  ['PRO No. 0482-771936', { proNumber: '0482-771936' }],
  ['PRO number: 0482-771936', { proNumber: '0482-771936' }],
  ['PRO0482771936', { proNumber: '0482-771936' }],
  ['PRO 0482 771 936', { proNumber: '482771936' }],
  ['0482771936', { proNumber: 'PRO 482771936' }],
  ['B/L 88104527', { bolNumber: '88104527' }],
  ['BOL AB 55.209', { bolNumber: 'AB-55209' }],
  ['Our reference: PO 55102', { referenceNumber: '55102' }],
  ['Carrier claim number: CV-20417', { carrierClaimNumber: 'CV20417' }],
  ['SKU wh5040', { lines: [{ sku: 'WH-5040' }] }],
  ['northline PRO 0482 heater', { carrier: 'Northline', proNumber: '0482', notes: 'Heater' }],
  ['PRO 0482 BOL 8810', { proNumber: '0482-771936', bolNumber: '88104527' }],
  ['heater and sink', { lines: [{ description: 'Sink' }, { description: 'Heater' }] }],
  ['water-heater', { notes: 'The water heater leaks' }],
  ['R&L', { notes: 'Interlined with R+L.' }],
])('%j finds %j', (query, fields) => {
  expect(isFound(query, fields)).toBe(true);
});

test('a labeled number is found from its first digit on', () => {
  const queries = listPrefixes('0482-771936').map((prefix) => `PRO # ${prefix}`);
  expect(queries.filter((query) => !isFound(query, { proNumber: '0482771936' }))).toEqual([]);
});

test.each([
  ['R&L', { carrier: 'Harbor Lighting' }],
  ['R + L', { carrier: 'Marlow Freight' }],
  ['R and L', { carrier: 'Paper and Lighting' }],
  ['R&L', { lines: [{ sku: 'CTRL-5' }] }],
  ['A&B', { carrier: 'ABF Freight' }],
  ['ups', { vendor: 'Group Supply' }],
  ['007', { proNumber: '1172' }],
  ['1234', { proNumber: '9912', bolNumber: '3499' }],
  ['PRO 24', { notes: '24 cartons' }],
  ['Bolt', { bolNumber: 'T-55' }],
  ['PRO number:', { proNumber: '0482-771936' }],
])('%j does not find %j', (query, fields) => {
  expect(isFound(query, fields)).toBe(false);
});

describe('for generated claims and queries', () => {
  const WORDS = [
    'harbor',
    'Freight',
    'R&L',
    'and',
    'Pro',
    'PRO#',
    '0',
    '07',
    '72',
    'RL',
    '7-20',
    'J.B.',
    '-',
    'é',
  ];
  const text = fc
    .array(fc.constantFrom(...WORDS), { maxLength: 3 })
    .map((words) => words.join(' '));
  const claims = fc.array(
    fc.record({ carrier: text, vendor: text, proNumber: text, notes: text }).map(buildTestClaim),
    { maxLength: 6 },
  );
  const searchAlone = (claim, query) => searchClaims(buildSearchIndex([claim]), query);

  test('a match depends on no other claim and no earlier query', () => {
    fc.assert(
      fc.property(claims, fc.array(text, { minLength: 1, maxLength: 3 }), (allClaims, queries) => {
        const searchIndex = buildSearchIndex(allClaims);
        for (const query of queries.flatMap(listPrefixes)) {
          const expected = allClaims.flatMap((claim) => searchAlone(claim, query));
          expect(searchClaims(searchIndex, query)).toEqual(expected);
        }
      }),
      { seed: 11, numRuns: 200 },
    );
  });

  test.each(['carrier', 'proNumber', 'notes'])('any %s finds its own claim', (fieldName) => {
    const anyText = fc.oneof(text, fc.string(), fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(anyText, (value) => isFound(`${value} x1`, { [fieldName]: `${value} x1` })),
      { seed: 12, numRuns: 500 },
    );
  });
});
