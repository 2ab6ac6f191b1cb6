// Checks day arithmetic in this process's time zone against UTC, and prints the result as JSON.
import * as fc from 'fast-check';
import { calculateDaysLeft, calculateDueDate } from '../../src/domain/deadline.js';

const formatUtcDay = (dayIndex) =>
  new Date(Date.UTC(2015, 0, 1 + dayIndex)).toISOString().slice(0, 10);

const { counterexample, numRuns } = fc.check(
  fc.property(fc.nat(8000), fc.nat(3650), (startIndex, dayCount) => {
    const [startDate, endDate] = [startIndex, startIndex + dayCount].map(formatUtcDay);
    return (
      calculateDueDate(startDate, dayCount) === endDate &&
      calculateDaysLeft(endDate, startDate) === dayCount
    );
  }),
  { seed: 5, numRuns: 2000 },
);
console.log(JSON.stringify({ counterexample, numRuns }));
