import {
  buildSuggestionIndex,
  findCarrierContact,
  findClaimWithSamePro,
  selectSuggestions,
} from '../../src/domain/suggestions.js';
import { buildTestClaim, getRelativeDate } from '../support/builders.js';

const claims = [
  { carrier: 'NORTH-LINE freight', deliveryDate: '2026-01-01' },
  { carrier: 'Northline Freight', deliveryDate: '2026-03-01' },
  { carrier: 'Norcoast Lines', deliveryDate: '2026-04-01' },
  { carrier: 'Ridgeway', deliveryDate: '2026-02-01' },
].map(buildTestClaim);
const suggestionIndex = buildSuggestionIndex(claims);

/** Returns the index of one claim a day for each of `carriers`, the last being the latest. */
function buildCarrierIndex(carriers) {
  return buildSuggestionIndex(
    carriers.map((carrier, index) =>
      buildTestClaim({ carrier, deliveryDate: getRelativeDate(index - carriers.length) }),
    ),
  );
}

function listSuggestions(typedText, index = suggestionIndex, fieldName = 'carrier') {
  return selectSuggestions(index, fieldName, typedText).map(({ text }) => text);
}

describe('selectSuggestions', () => {
  test('gives each name once, in its latest spelling, most recent first', () => {
    expect(listSuggestions('')).toEqual(['Norcoast Lines', 'Northline Freight', 'Ridgeway']);
  });

  test('is narrowed by typed text', () => {
    expect(listSuggestions('nort')).toEqual(['Northline Freight']);
  });

  test('ignores punctuation', () => {
    expect(listSuggestions('r&l', buildCarrierIndex(['R+L Carriers']))).toEqual(['R+L Carriers']);
  });

  test('omits the typed value, but not a longer one', () => {
    expect(listSuggestions('UPS', buildCarrierIndex(['UPS Freight', 'UPS']))).toEqual([
      'UPS Freight',
    ]);
  });

  test('puts names that start with the text first', () => {
    const index = buildCarrierIndex(['UPS Freight', 'Group Shipping']);
    expect(listSuggestions('ups', index)).toEqual(['UPS Freight', 'Group Shipping']);
  });

  test('never gives an empty value', () => {
    expect(listSuggestions('', suggestionIndex, 'vendor')).toEqual([]);
  });

  test('gives the latest five values', () => {
    expect(listSuggestions('', buildCarrierIndex([...'ABCDEFG']))).toEqual([...'GFEDC']);
  });

  test('gives nothing without claims', () => {
    expect(listSuggestions('', buildSuggestionIndex([]))).toEqual([]);
  });

  test.each([
    ['', ['Current']],
    ['for', ['Former']],
  ])('with 200 claims since a name was last used, %j gives %j', (typedText, expected) => {
    const index = buildCarrierIndex(['Former', ...Array(200).fill('Current')]);
    expect(listSuggestions(typedText, index)).toEqual(expected);
  });
});

describe('findCarrierContact', () => {
  const contactClaims = [
    { carrier: 'J.B. Hunt', deliveryDate: '2026-02-01', carrierContact: 'New desk' },
    { carrier: 'J.B. Hunt', deliveryDate: '2026-01-01', carrierContact: 'Old desk' },
    { carrier: 'J.B. Hunt', deliveryDate: '2026-03-01', carrierContact: '' },
  ].map(buildTestClaim);
  const index = buildSuggestionIndex(contactClaims);

  test('takes the latest claim that has one, in any spelling of the carrier', () => {
    expect(findCarrierContact(index, 'jb hunt')).toBe('New desk');
  });

  test.each(['J.B.', ''])('finds none for %j', (carrier) => {
    expect(findCarrierContact(index, carrier)).toBe('');
  });

  test('prefers the claim being edited', () => {
    expect(findCarrierContact(index, 'JB Hunt', contactClaims[1])).toBe('Old desk');
  });
});

describe('findClaimWithSamePro', () => {
  const ridgewayClaim = claims[3];

  test.each([
    ['the invisible characters of a paste', 'Ridgeway', '\u200e0482-771936'],
    ['case and punctuation', 'ridge-way ', '0482 771936'],
    ['leading zeros', 'Ridgeway', '482-771936'],
    ['a label', 'Ridgeway', 'PRO # 0482771936'],
  ])('ignores %s', (_name, carrier, proNumber) => {
    expect(findClaimWithSamePro(suggestionIndex, { carrier, proNumber })).toBe(ridgewayClaim);
  });

  test.each([
    ['another carrier', { carrier: 'Bluewater', proNumber: '0482-771936' }],
    ['a part of the number', { carrier: 'Ridgeway', proNumber: '0482-77193' }],
    ['the claim itself', { ...ridgewayClaim, claimId: ridgewayClaim.id }],
  ])('does not match %s', (_name, fields) => {
    expect(findClaimWithSamePro(suggestionIndex, fields)).toBeUndefined();
  });

  test('does not match two claims without a PRO', () => {
    const claim = buildTestClaim({ proNumber: '', bolNumber: '1' });
    expect(findClaimWithSamePro(buildSuggestionIndex([claim]), claim)).toBeUndefined();
  });
});
