import { parseDateField } from '../../src/domain/forms/dateField.js';
import { formatDate } from '../../src/utils/calendarDate.js';

test.each(['1900-01-01', '2999-12-31', null])('%j is accepted', (date) => {
  expect(parseDateField(date)).toEqual({ value: date });
});

test.each(['0001-01-01', '1899-12-31', '3000-01-01', '9999-12-31', '20000-01-01'])(
  '%j is refused',
  (date) => {
    expect(parseDateField(date)).toEqual({ error: 'Pick a date from 1900 to 2999.' });
  },
);

test('a stored date in the year 1 is not shown as 1901', () => {
  expect(formatDate('0001-03-04')).toBe('Mar 4, 0001');
});
