import { buildClaim, buildLine } from '../../dev/samples/buildClaim.js';
import { isClosed } from '../../src/domain/status.js';
import { addCalendarDays } from '../../src/utils/calendarDate.js';

export { buildLine };

export const TODAY = '2027-01-10';
export const NOW = '2027-01-10T15:41:00.000Z';

export const HEADER_FIELDS = {
  type: 'damaged',
  carrier: 'Northline Freight',
  proNumber: '0482-771936',
  bolNumber: '',
  vendor: '',
  deliveryDate: '2027-01-04',
  dueDate: '2027-10-01',
  receiver: '',
  location: '',
  carrierContact: '',
};

export function createIdGenerator(prefix) {
  let count = 0;
  return () => `${prefix}-${String((count += 1)).padStart(6, '0')}`;
}

export const generateTestId = createIdGenerator('built');

export function getRelativeDate(dayOffset) {
  return addCalendarDays(TODAY, dayOffset);
}

/** Returns a draft that satisfies the Ready rule, with one 10.00 line, unless `fields` differ. */
export function buildTestClaim(fields = {}) {
  const filedAt = fields.status === 'filed' ? NOW : null;
  const closedAt = isClosed(fields) ? NOW : null;
  return buildClaim(
    { ...HEADER_FIELDS, lines: [{}], filedAt, closedAt, ...fields },
    generateTestId,
  );
}

export function findEvidence(claim, label) {
  return claim.evidenceItems.find((item) => item.label === label);
}

export function listCarriers(claims) {
  return claims.map(({ carrier }) => carrier);
}
