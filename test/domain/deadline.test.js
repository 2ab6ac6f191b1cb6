import {
  calculateDaysLeft,
  calculateDueDate,
  countDaysFiledLate,
  describeActionDate,
  describeFilingAge,
  formatCountdown,
  getDeadline,
} from '../../src/domain/deadline.js';
import { getRelativeDate, TODAY } from '../support/builders.js';

function getTestDeadline(daysLeft, status = 'draft') {
  return getDeadline({ status, dueDate: getRelativeDate(daysLeft) }, 14, TODAY);
}

test('the due date crosses the end of daylight saving', () => {
  expect(calculateDueDate('2025-04-01', 270)).toBe('2025-12-27');
});

test('days left cross the start of daylight saving', () => {
  expect(calculateDaysLeft('2025-03-12', '2025-03-07')).toBe(5);
});

test.each([
  [5, '5 days left'],
  [1, '1 day left'],
  [0, 'Due today'],
  [-1, '1 day overdue'],
])('the countdown at %i days reads "%s"', (daysLeft, expected) => {
  expect(formatCountdown(getTestDeadline(daysLeft))).toBe(expected);
});

test.each([
  [-1, 'overdue'],
  [0, 'at_risk'],
  [14, 'at_risk'],
  [15, 'ok'],
])('the risk at %i days is %s', (daysLeft, risk) => {
  expect(getTestDeadline(daysLeft).risk).toBe(risk);
});

test.each(['filed', 'acknowledged', 'paid', 'denied'])(
  'a %s claim has met its deadline',
  (status) => {
    expect(formatCountdown(getTestDeadline(-3, status))).toBe('Deadline met');
  },
);

test('a withdrawn claim has no countdown', () => {
  expect(formatCountdown(getTestDeadline(3, 'withdrawn'))).toBe('');
});

test.each([
  [-2, '2 days late', true],
  [0, 'Today', false],
  [1, 'Tomorrow', false],
  [2, 'In 2 days', false],
])('a next action at %i days reads "%s"', (dayOffset, text, isLate) => {
  expect(
    describeActionDate({ status: 'filed', nextActionDate: getRelativeDate(dayOffset) }, TODAY),
  ).toEqual({ text, isLate });
});

test('the filing age counts local days, not UTC days', () => {
  expect(describeFilingAge('2027-01-10T03:00:00.000Z', TODAY)).toBe('Filed 1 day ago');
});

test('an evening filing on the due date is not late', () => {
  expect(countDaysFiledLate({ dueDate: '2027-01-09', filedAt: '2027-01-10T03:00:00.000Z' })).toBe(
    0,
  );
});
