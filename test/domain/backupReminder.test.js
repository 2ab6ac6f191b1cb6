import {
  EMPTY_BACKUP_STATE,
  isBackupDue,
  isReminderDismissed,
} from '../../src/domain/backupReminder.js';
import { convertToLocalNoon } from '../../src/utils/calendarDate.js';
import { getRelativeDate, TODAY } from '../support/builders.js';

const getPastTime = (dayCount) => convertToLocalNoon(getRelativeDate(-dayCount)).toISOString();
const buildClaims = (count, dayCount) => Array(count).fill({ createdAt: getPastTime(dayCount) });

test.each([
  [0, 0, false],
  [4, 13, false],
  [5, 0, true],
  [1, 14, true],
])('with no backup, %i claims created %i days ago: due is %s', (count, dayCount, expected) => {
  expect(isBackupDue(EMPTY_BACKUP_STATE, [buildClaims(count, dayCount), []], TODAY)).toBe(expected);
});

test('history claims count towards the five', () => {
  expect(isBackupDue(EMPTY_BACKUP_STATE, [buildClaims(2, 0), buildClaims(3, 0)], TODAY)).toBe(true);
});

test.each([
  [null, false],
  [getPastTime(13), false],
  [getPastTime(14), true],
])('after an old backup, with a first change at %s: due is %s', (firstChangeAt, expected) => {
  const backupState = { lastBackupAt: getPastTime(400), firstChangeAt };
  expect(isBackupDue(backupState, [buildClaims(9, 500)], TODAY)).toBe(expected);
});

test.each([
  [0, true],
  [6, true],
  [7, false],
  [-30, false],
])('Later, %i days ago: dismissed is %s', (dayCount, expected) => {
  expect(isReminderDismissed({ reminderDismissedAt: getPastTime(dayCount) }, TODAY)).toBe(expected);
});
