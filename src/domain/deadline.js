import {
  addCalendarDays,
  convertToCalendarDate,
  countCalendarDays,
} from '../utils/calendarDate.js';
import { formatCount } from '../utils/quantity.js';
import { isPreparing } from './status.js';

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

/** Returns `{ text, isLate }` for a next action date, which may be null. */
export function describeActionDate(nextActionDate, today) {
  if (!nextActionDate) return { text: 'No date', isLate: false };

  const daysLeft = calculateDaysLeft(nextActionDate, today);
  if (daysLeft < 0) return { text: `${formatCount(-daysLeft, 'day')} late`, isLate: true };
  return { text: ['Today', 'Tomorrow'][daysLeft] ?? `In ${daysLeft} days`, isLate: false };
}

export function describeFilingAge(filedAt, today) {
  const dayCount = countCalendarDays(convertToCalendarDate(filedAt), today);
  return dayCount > 0 ? `Filed ${formatCount(dayCount, 'day')} ago` : 'Filed today';
}
