import { calculateListTotals, selectListedClaims } from '../../src/domain/claimList.js';
import { buildSearchIndex } from '../../src/domain/search.js';
import { buildTestClaim, listCarriers } from '../support/builders.js';

const claims = [
  { carrier: 'Harbor Express', vendor: 'Moss Freight' },
  { carrier: 'Ridgeway', vendor: 'Harbor Freight', status: 'paid', estimatedValueOverrideMinor: 5 },
  {
    carrier: 'Cedar',
    status: 'paid',
    archived: true,
    adjustments: [{ label: 'Fee', amountMinor: 200 }],
  },
].map(buildTestClaim);

const listClaims = (query, filterKey) =>
  listCarriers(selectListedClaims(buildSearchIndex(claims), { query, filterKey }));

test.each([
  ['', 'all', ['Harbor Express', 'Ridgeway']],
  [' \u200b', 'all', ['Harbor Express', 'Ridgeway']],
  ['', 'paid', ['Ridgeway', 'Cedar']],
  ['', 'draft', ['Harbor Express']],
  ['', 'archived', ['Cedar']],
  ['cedar', 'all', ['Cedar']],
  ['cedar', 'draft', []],
])('query %j under filter %s lists %j', (query, filterKey, expected) => {
  expect(listClaims(query, filterKey)).toEqual(expected);
});

test('a paid claim with the whole phrase does not hide a draft with its words', () => {
  expect(listClaims('harbor freight', 'draft')).toEqual(['Harbor Express']);
});

test('the totals count claims and archived claims, and add the estimates', () => {
  expect(calculateListTotals(claims)).toEqual({
    claimCount: 3,
    archivedCount: 1,
    valueMinor: 2205,
  });
});
