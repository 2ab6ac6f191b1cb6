import { getPeriod } from '../../src/domain/periods.js';

test.each([
  ['thisMonth', '2027-01-10', '2027-01-01', '2027-01-31', 'January 2027'],
  ['thisMonth', '2028-02-01', '2028-02-01', '2028-02-29', 'February 2028'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31', 'December 2026'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28', 'February 2027'],
  ['thisYear', '2027-01-01', '2027-01-01', '2027-12-31', '2027'],
  ['lastYear', '2027-12-31', '2026-01-01', '2026-12-31', '2026'],
  ['allTime', '2027-01-10', null, null, null],
])('%s on %s runs from %s to %s', (periodKey, today, startDate, endDate, name) => {
  expect(getPeriod(periodKey, today)).toEqual({ startDate, endDate, name });
});
