import {
  collectEarlierValues,
  findClaimWithSamePro,
  selectSuggestions,
} from '../../src/domain/suggestions.js';
import { buildTestClaim } from '../support/builders.js';

const claims = [
  { carrier: 'NORTHLINE freight', deliveryDate: '2026-01-01' },
  { carrier: 'Northline Freight', deliveryDate: '2026-03-01' },
  { carrier: 'Norcoast Lines', deliveryDate: '2026-04-01' },
  { carrier: 'Ridgeway', deliveryDate: '2026-02-01' },
].map(buildTestClaim);

function listSuggestions(typedText, fieldName = 'carrier') {
  return selectSuggestions(collectEarlierValues(claims, fieldName), typedText).map(
    ({ text }) => text,
  );
}

test('each name is suggested once, in its latest spelling, most recent first', () => {
  expect(listSuggestions('')).toEqual(['Norcoast Lines', 'Northline Freight', 'Ridgeway']);
});

test('typed text narrows the suggestions', () => {
  expect(listSuggestions('nort')).toEqual(['Northline Freight']);
});

test('a complete value gets no suggestion', () => {
  expect(listSuggestions('Ridgeway')).toEqual([]);
});

test('an empty value is never suggested', () => {
  expect(listSuggestions('', 'vendor')).toEqual([]);
});

describe('findClaimWithSamePro', () => {
  const ridgewayClaim = claims[3];

  test('ignores the invisible characters of a paste', () => {
    const fields = { carrier: 'Ridgeway', proNumber: '\u200e0482-771936' };
    expect(findClaimWithSamePro(claims, fields)).toBe(ridgewayClaim);
  });

  test('ignores case and punctuation', () => {
    expect(findClaimWithSamePro(claims, { carrier: 'ridgeway ', proNumber: '0482 771936' })).toBe(
      ridgewayClaim,
    );
  });

  test.each([
    ['another carrier', { carrier: 'Bluewater', proNumber: '0482-771936' }],
    ['a missing leading zero', { carrier: 'Ridgeway', proNumber: '482-771936' }],
    ['the claim itself', { ...ridgewayClaim, claimId: ridgewayClaim.id }],
  ])('does not match %s', (_name, fields) => {
    expect(findClaimWithSamePro(claims, fields)).toBeUndefined();
  });

  test('does not match two claims without a PRO', () => {
    const claim = buildTestClaim({ proNumber: '', bolNumber: '1' });
    expect(findClaimWithSamePro([claim], claim)).toBeUndefined();
  });
});

test('at most five values are suggested', () => {
  const manyClaims = [...'ABCDEFG'].map((carrier) => buildTestClaim({ carrier }));
  expect(selectSuggestions(collectEarlierValues(manyClaims, 'carrier'), '')).toHaveLength(5);
});
