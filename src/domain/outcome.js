import { convertToCalendarDate } from '../utils/calendarDate.js';
import { isClosed, isPreparing, STATUS_LABELS } from './status.js';

/** Compares what was received with the estimate. `formatMoney` formats the difference. */
export function describeReceivedAmount(receivedMinor, estimateMinor, formatMoney) {
  if (receivedMinor === estimateMinor) return 'Paid in full';
  const direction = receivedMinor < estimateMinor ? 'under' : 'over';
  return `${formatMoney(Math.abs(estimateMinor - receivedMinor))} ${direction} the estimate`;
}

/** Returns the three stages of a claim, each a `{ label, isReached, date }`; `date` may be null. */
export function listStages(claim) {
  const getDate = (dateTime) => dateTime && convertToCalendarDate(dateTime);
  const isFiled = claim.status === 'withdrawn' ? claim.filedAt !== null : !isPreparing(claim);
  return [
    { label: 'Delivered', isReached: true, date: claim.deliveryDate },
    { label: 'Filed', isReached: isFiled, date: getDate(claim.filedAt) },
    {
      label: isClosed(claim) ? STATUS_LABELS[claim.status] : 'Closed',
      isReached: isClosed(claim),
      date: getDate(claim.closedAt),
    },
  ];
}
