import { endOfMonth } from 'date-fns/endOfMonth';
import {
  addCalendarDays,
  convertToCalendarDate,
  convertToLocalNoon,
  formatDate,
} from '../utils/calendarDate.js';

export const PERIOD_LABELS = {
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
  lastYear: 'Last year',
  allTime: 'All time',
};

/** Any other period is nearly empty on some days, as this year is in January. */
export const DEFAULT_PERIOD_KEY = 'allTime';

function getMonthOf(calendarDate) {
  return {
    startDate: `${calendarDate.slice(0, 7)}-01`,
    endDate: convertToCalendarDate(endOfMonth(convertToLocalNoon(calendarDate))),
    name: formatDate(calendarDate, 'MMMM yyyy'),
  };
}

function getYearOf(calendarDate) {
  const year = calendarDate.slice(0, 4);
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31`, name: year };
}

function getDayBefore({ startDate }) {
  return addCalendarDays(startDate, -1);
}

const GETTER_BY_PERIOD_KEY = {
  thisMonth: getMonthOf,
  lastMonth: (today) => getMonthOf(getDayBefore(getMonthOf(today))),
  thisYear: getYearOf,
  lastYear: (today) => getYearOf(getDayBefore(getYearOf(today))),
  allTime: () => ({ startDate: null, endDate: null, name: null }),
};

/**
 * Returns `{ startDate, endDate, name }` for a key of PERIOD_LABELS. The dates are inclusive, and
 * `name` is such as "January 2027" or "2026". All three are null for all time.
 */
export function getPeriod(periodKey, today) {
  return GETTER_BY_PERIOD_KEY[periodKey](today);
}
