import {
  addCalendarDays,
  convertToCalendarDate,
  countCalendarDays,
  formatDate,
} from '../utils/calendarDate.js';
import { formatCount } from '../utils/quantity.js';
import { canFollowUp, isPreparing } from './status.js';

export function calculateDueDate(deliveryDate, windowDays) {
  return addCalendarDays(deliveryDate, windowDays);
}

export function calculateDaysLeft(dueDate, today) {
  return countCalendarDays(today, dueDate);
}

/**
 * Returns `{ risk, daysLeft }`. `risk` is `overdue`, `at_risk` or `ok` before filing, `met` after
 * it, and `none` for a withdrawn claim; `daysLeft` is null for the last two.
 */
export function getDeadline(claim, riskThresholdDays, today) {
  if (claim.status === 'withdrawn') return { risk: 'none', daysLeft: null };
  if (!isPreparing(claim)) return { risk: 'met', daysLeft: null };

  const daysLeft = calculateDaysLeft(claim.dueDate, today);
  if (daysLeft < 0) return { risk: 'overdue', daysLeft };
  return { risk: daysLeft <= riskThresholdDays ? 'at_risk' : 'ok', daysLeft };
}

export function formatCountdown({ risk, daysLeft }) {
  if (risk === 'none') return '';
  if (risk === 'met') return 'Deadline met';
  if (daysLeft === 0) return 'Due today';
  return `${formatCount(Math.abs(daysLeft), 'day')} ${daysLeft < 0 ? 'overdue' : 'left'}`;
}

/** Returns `{ text, isLate }` for the claim's next action, which may have no date. */
export function describeActionDate(claim, today) {
  if (!claim.nextActionDate) return { text: 'No date', isLate: false };
  if (!canFollowUp(claim)) return { text: formatDate(claim.nextActionDate), isLate: false };

  const daysLeft = calculateDaysLeft(claim.nextActionDate, today);
  if (daysLeft < 0) return { text: `${formatCount(-daysLeft, 'day')} late`, isLate: true };
  return { text: ['Today', 'Tomorrow'][daysLeft] ?? `In ${daysLeft} days`, isLate: false };
}

/** Returns "today" or "34 days ago" for an ISO datetime. */
export function describeAge(dateTime, today) {
  const dayCount = countCalendarDays(convertToCalendarDate(dateTime), today);
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} ago` : 'today';
}

export function describeFilingAge(filedAt, today) {
  return filedAt ? `Filed ${describeAge(filedAt, today)}` : 'No filing date';
}

/** Returns the days by which the filing date is after the due date, or 0 if it is not or is unknown. */
export function countDaysFiledLate({ filedAt, dueDate }) {
  return filedAt ? Math.max(0, countCalendarDays(dueDate, convertToCalendarDate(filedAt))) : 0;
}
