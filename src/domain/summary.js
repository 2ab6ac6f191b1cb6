import { startOfDay } from 'date-fns/startOfDay';
import { addCalendarDays, convertToLocalNoon } from '../utils/calendarDate.js';
import { compareText } from '../utils/text.js';
import { getClaimKeys } from './claimKeys.js';
import { getNameKey } from './matching.js';
import { isClosed, isWaiting } from './status.js';

/** The last day since filing of each age group but the oldest. */
const AGE_LIMIT_DAYS = [30, 60, 120];

const NO_PAYMENTS = { paidCount: 0, unrecordedCount: 0, receivedMinor: 0 };
const SUMMED_FIELD_NAMES = ['claimCount', 'valueMinor', ...Object.keys(NO_PAYMENTS)];

/**
 * Returns the timestamp at which the local day `dayOffset` days after `calendarDate` begins. Stored
 * datetimes are compared with it, which is far cheaper than converting each to a local date.
 */
function getDayStartTime(calendarDate, dayOffset) {
  return startOfDay(convertToLocalNoon(addCalendarDays(calendarDate, dayOffset))).getTime();
}

function createTotal() {
  return { claimCount: 0, valueMinor: 0 };
}

function addValue(total, valueMinor) {
  total.claimCount += 1;
  total.valueMinor += valueMinor;
}

function addPayment(total, { amountReceivedMinor }) {
  total.paidCount += 1;
  if (amountReceivedMinor === null) total.unrecordedCount += 1;
  else total.receivedMinor += amountReceivedMinor;
}

/** `ageGroups` follow AGE_LIMIT_DAYS; then come the older claims, and those with no filing date. */
function createOutstandingAccumulator(today) {
  const startTimes = [...AGE_LIMIT_DAYS.map((days) => getDayStartTime(today, -days)), -Infinity];
  const preparing = createTotal();
  const waiting = createTotal();
  const datedGroups = startTimes.map(createTotal);
  const undatedGroup = createTotal();

  function getAgeGroup({ filedAt }) {
    if (!filedAt) return undatedGroup;
    const filedTime = Date.parse(filedAt);
    return datedGroups[startTimes.findIndex((startTime) => filedTime >= startTime)];
  }

  return {
    addClaim(claim, valueMinor) {
      if (claim.archived) return;
      if (isWaiting(claim)) {
        addValue(waiting, valueMinor);
        addValue(getAgeGroup(claim), valueMinor);
      } else addValue(preparing, valueMinor);
    },
    getResult: () => ({ preparing, waiting, ageGroups: [...datedGroups, undatedGroup] }),
  };
}

/** `valueMinor` is the estimate of the claims whose outcome is known: denied, or paid with an amount. */
function createClosedAccumulator({ startDate, endDate }) {
  const startTime = startDate && getDayStartTime(startDate, 0);
  const endTime = endDate && getDayStartTime(endDate, 1);
  const closed = { ...NO_PAYMENTS, deniedCount: 0, withdrawnCount: 0, valueMinor: 0 };

  function isClosedInPeriod({ closedAt }) {
    const closedTime = Date.parse(closedAt);
    return closedTime >= startTime && closedTime < endTime;
  }

  return {
    addClaim(claim, valueMinor) {
      if (startDate && !isClosedInPeriod(claim)) return;
      if (claim.status === 'paid') addPayment(closed, claim);
      else if (claim.status === 'denied') closed.deniedCount += 1;
      else closed.withdrawnCount += 1;

      const isOutcomeKnown = claim.status === 'denied' || claim.amountReceivedMinor !== null;
      if (isOutcomeKnown) closed.valueMinor += valueMinor;
    },
    getResult: () => closed,
  };
}

/** Merges the rows of one carrier's spellings into that of its most used spelling. */
function mergeSpellings(rows) {
  const rowByKey = new Map();
  rows.sort(
    (left, right) => right.claimCount - left.claimCount || compareText(left.carrier, right.carrier),
  );
  for (const row of rows) {
    const key = getNameKey(row.carrier);
    const mainRow = rowByKey.get(key);
    if (mainRow) SUMMED_FIELD_NAMES.forEach((name) => (mainRow[name] += row[name]));
    else rowByKey.set(key, row);
  }
  return [...rowByKey.values()];
}

function createCarrierAccumulator({ startDate, endDate }) {
  // Keyed by the exact text, so that getNameKey runs once a spelling and not once a claim.
  const rowBySpelling = new Map();

  return {
    addClaim(claim, valueMinor) {
      const { carrier, status, deliveryDate } = claim;
      if (status === 'withdrawn') return;
      if (startDate && (deliveryDate < startDate || deliveryDate > endDate)) return;
      let row = rowBySpelling.get(carrier);
      if (!row) {
        row = { carrier, ...createTotal(), ...NO_PAYMENTS };
        rowBySpelling.set(carrier, row);
      }
      addValue(row, valueMinor);
      if (status === 'paid') addPayment(row, claim);
    },
    getResult: () =>
      mergeSpellings([...rowBySpelling.values()]).sort(
        (left, right) =>
          right.valueMinor - left.valueMinor || compareText(left.carrier, right.carrier),
      ),
  };
}

/**
 * `period` is `{ startDate, endDate }`: inclusive local dates, or both null for all time. It limits
 * `closed` and `carriers`; the other figures are as of `today`.
 */
export function buildSummary(claims, period, today) {
  const outstanding = createOutstandingAccumulator(today);
  const closed = createClosedAccumulator(period);
  const carriers = createCarrierAccumulator(period);
  for (const claim of claims) {
    const { valueMinor } = getClaimKeys(claim);
    (isClosed(claim) ? closed : outstanding).addClaim(claim, valueMinor);
    carriers.addClaim(claim, valueMinor);
  }
  return { ...outstanding.getResult(), closed: closed.getResult(), carriers: carriers.getResult() };
}

/** Whether a paid claim of `total`, which is `closed` or a carrier's row, has an amount received. */
export function hasRecordedPayment({ paidCount, unrecordedCount }) {
  return paidCount > unrecordedCount;
}

/** Returns the amount received as a whole percentage of its estimate, or null if there is none. */
export function calculateReceivedPercent(closed) {
  if (closed.valueMinor === 0 || !hasRecordedPayment(closed)) return null;
  return Math.round((closed.receivedMinor / closed.valueMinor) * 100);
}
