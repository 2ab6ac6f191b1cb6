import { selectListedClaims } from '../../src/domain/claimList.js';
import { sortClaims } from '../../src/domain/ordering.js';
import { buildSearchIndex, searchClaims } from '../../src/domain/search.js';
import { buildTestClaim, getRelativeDate, listCarriers } from '../support/builders.js';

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

describe('searchClaims', () => {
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
  ['', 'all', ['Northline', 'Ridgeway']],
  ['', 'paid', ['Ridgeway']],
  ['', 'draft', ['Northline']],
  ['', 'archived', ['Großmann']],
  ['dock', 'all', ['Großmann']],
  ['dock', 'paid', []],
])('query %j under filter %s lists %j', (query, filterKey, expected) => {
  expect(listCarriers(selectListedClaims(searchIndex, { query, filterKey }))).toEqual(expected);
});

test.each([
  ['dueDate', ['Overdue', 'Later', 'Paid']],
  ['value', ['Paid', 'Overdue', 'Later']],
  ['createdAt', ['Later', 'Paid', 'Overdue']],
])('sorting by %s gives %j', (sortKey, expected) => {
  const claims = [
    {
      carrier: 'Paid',
      status: 'paid',
      deliveryDate: '2026-02-01',
      dueDate: getRelativeDate(-90),
      lines: [{ count: 9 }],
    },
    { carrier: 'Later', deliveryDate: '2026-03-01', dueDate: getRelativeDate(30) },
    {
      carrier: 'Overdue',
      deliveryDate: '2026-01-01',
      dueDate: getRelativeDate(-1),
      lines: [{ count: 5 }],
    },
  ].map(buildTestClaim);
  expect(listCarriers(sortClaims(claims, sortKey))).toEqual(expected);
});

test('claims without a running deadline sort by latest due date', () => {
  const claims = [
    { carrier: 'Old', status: 'paid', dueDate: '2025-01-01' },
    { carrier: 'Recent', archived: true, dueDate: '2026-01-01' },
  ].map(buildTestClaim);
  expect(listCarriers(sortClaims(claims, 'dueDate'))).toEqual(['Recent', 'Old']);
});
