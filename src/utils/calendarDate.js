// A calendar date is a "YYYY-MM-DD" string in the phone's local time. Such strings sort by date.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';

/** Returns local noon of `calendarDate`, an hour that no daylight saving transition skips. */
export function convertToLocalNoon(calendarDate) {
  const [year, month, day] = calendarDate.split('-').map(Number);
  const date = new Date(2000, 0, 1, 12);
  // The constructor would read the years 0 to 99 as 1900 to 1999.
  date.setFullYear(year, month - 1, day);
  return date;
}

/** Returns the local calendar date of `dateTime`, a Date or an ISO datetime string. */
export function convertToCalendarDate(dateTime) {
  return formatISO(dateTime, { representation: 'date' });
}

/**
 * Returns the ISO datetime to store for a picked day: the first of `knownDateTimes` that is on that
 * day, otherwise its local noon. Callers pass the stored value, which may be null, and the time now.
 */
export function convertToDateTime(calendarDate, ...knownDateTimes) {
  return (
    knownDateTimes.find(
      (dateTime) => dateTime && convertToCalendarDate(dateTime) === calendarDate,
    ) ?? convertToLocalNoon(calendarDate).toISOString()
  );
}

export function addCalendarDays(calendarDate, dayCount) {
  return convertToCalendarDate(addDays(convertToLocalNoon(calendarDate), dayCount));
}

/** Negative if `endDate` precedes `startDate`. */
export function countCalendarDays(startDate, endDate) {
  return differenceInCalendarDays(convertToLocalNoon(endDate), convertToLocalNoon(startDate));
}

/** `pattern` is a date-fns format string; the default gives "Jan 15, 2027". */
export function formatDate(calendarDate, pattern = 'MMM d, yyyy') {
  return format(convertToLocalNoon(calendarDate), pattern);
}

/** Omits the year if it is the year of `today`. */
export function formatShortDate(calendarDate, today) {
  const isCurrentYear = calendarDate.slice(0, 4) === today.slice(0, 4);
  return isCurrentYear ? formatDate(calendarDate, 'MMM d') : formatDate(calendarDate);
}

export function formatDateTime(isoDateTime, today) {
  const dateText = formatShortDate(convertToCalendarDate(isoDateTime), today);
  return `${dateText}, ${format(isoDateTime, 'h:mm a')}`;
}
