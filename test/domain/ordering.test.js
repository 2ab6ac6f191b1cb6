import * as fc from 'fast-check';
import { SORT_LABELS, sortClaims } from '../../src/domain/ordering.js';
import { buildTestClaim, getRelativeDate, listCarriers } from '../support/builders.js';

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

test('claims with one due date sort by higher value', () => {
  const claims = [
    { carrier: 'Low', lines: [{ count: 1 }] },
    { carrier: 'High', lines: [{ count: 2 }] },
  ].map(buildTestClaim);
  expect(listCarriers(sortClaims(claims, 'dueDate'))).toEqual(['High', 'Low']);
});

test('claims with one value sort newest first', () => {
  const claims = [
    { carrier: 'Old', deliveryDate: '2026-01-01' },
    { carrier: 'New', deliveryDate: '2026-02-01' },
  ].map(buildTestClaim);
  expect(listCarriers(sortClaims(claims, 'value'))).toEqual(['New', 'Old']);
});

test.each(Object.keys(SORT_LABELS))(
  'the %s order does not depend on the input order',
  (sortKey) => {
    const claims = Array.from({ length: 24 }, (_, index) =>
      buildTestClaim({ dueDate: getRelativeDate(index % 2), lines: [{ count: index % 3 }] }),
    );
    const expected = sortClaims(claims, sortKey);
    fc.assert(
      fc.property(fc.shuffledSubarray(claims, { minLength: claims.length }), (shuffledClaims) => {
        expect(sortClaims(shuffledClaims, sortKey)).toEqual(expected);
      }),
      { seed: 3, numRuns: 20 },
    );
  },
);
