import { convertToCalendarDate, countCalendarDays } from '../utils/calendarDate.js';

const MAX_UNSAVED_CHANGE_DAYS = 14;
const MAX_CLAIMS_WITHOUT_BACKUP = 5;
const DISMISSAL_DAYS = 7;

/** `firstChangeAt` is the time of the first change after `lastBackupAt`. */
export const EMPTY_BACKUP_STATE = {
  lastBackupAt: null,
  firstChangeAt: null,
  reminderDismissedAt: null,
};

function countDaysSince(dateTime, today) {
  return countCalendarDays(convertToCalendarDate(dateTime), today);
}

export function countChangedClaims(claims, lastBackupAt) {
  return claims.reduce((count, { updatedAt }) => count + Number(updatedAt > lastBackupAt), 0);
}

/** `claimArrays` together hold every claim. With no backup yet, the oldest is the first change. */
export function isBackupDue({ lastBackupAt, firstChangeAt }, claimArrays, today) {
  const isOld = (dateTime) => countDaysSince(dateTime, today) >= MAX_UNSAVED_CHANGE_DAYS;
  if (lastBackupAt) return firstChangeAt !== null && isOld(firstChangeAt);

  const claimCount = claimArrays.reduce((count, claims) => count + claims.length, 0);
  return (
    claimCount >= MAX_CLAIMS_WITHOUT_BACKUP ||
    claimArrays.flat().some(({ createdAt }) => isOld(createdAt))
  );
}

/** A dismissal that lies in the future, after the clock was set back, hides nothing. */
export function isReminderDismissed({ reminderDismissedAt }, today) {
  if (!reminderDismissedAt) return false;
  const dayCount = countDaysSince(reminderDismissedAt, today);
  return dayCount >= 0 && dayCount < DISMISSAL_DAYS;
}
