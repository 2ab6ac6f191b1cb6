const MIN_DATE = '1900-01-01';
const MAX_DATE = '2999-12-31';

/** Parses the value of a date field, which is null while it is empty. */
export function parseDateField(date) {
  const isInRange =
    date === null || (date.length === MAX_DATE.length && date >= MIN_DATE && date <= MAX_DATE);
  return isInRange ? { value: date } : { error: 'Pick a date from 1900 to 2999.' };
}

/** Parses the day of something that has happened. */
export function parsePastDateField(date, today) {
  const result = parseDateField(date);
  return result.value && result.value > today ? { error: 'Pick today or an earlier day.' } : result;
}
