import { execFileSync } from 'node:child_process';
import { convertToCalendarDate, formatDateTime } from '../../src/utils/calendarDate.js';

test('the suite runs in a zone with daylight saving', () => {
  expect(new Date(2025, 0).getTimezoneOffset() - new Date(2025, 6).getTimezoneOffset()).toBe(60);
});

test('a date picked at 19:30 stays that date', () => {
  expect(convertToCalendarDate(new Date(2025, 2, 3, 19, 30))).toBe('2025-03-03');
});

test.each([
  ['2027-01-07T02:14:00.000Z', 'Jan 6, 8:14 PM'],
  ['2026-04-20T14:32:00.000Z', 'Apr 20, 2026, 9:32 AM'],
])('%s is shown in local time as %s', (isoDateTime, expected) => {
  expect(formatDateTime(isoDateTime, '2027-01-10')).toBe(expected);
});

// A process cannot change its zone under Jest, so the property runs in a child process.
test.each([
  'America/Chicago',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Europe/London',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
])('day arithmetic in %s equals UTC day arithmetic', (timeZone) => {
  const output = execFileSync(
    process.execPath,
    ['--no-warnings', 'test/support/checkDayArithmetic.mjs'],
    { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );
  expect(JSON.parse(output)).toEqual({ counterexample: null, numRuns: 2000 });
});
