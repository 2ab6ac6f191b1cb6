import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import { addCalendarDays, convertToLocalNoon } from '../../src/utils/calendarDate.js';
import { buildClaim } from './buildClaim.js';
import { FEATURED_CLAIMS } from './featuredClaims.js';
import { ROUTINE_CLAIMS } from './routineClaims.js';

export const SAMPLE_SETTINGS = {
  ...DEFAULT_SETTINGS,
  companyName: 'Sample Supply Co.',
  packetHeader: '12 Example Road, Springfield\n(555) 010-0100',
  defaultReceiver: 'Sample Clerk',
  defaultLocation: 'Dock 3',
};

/** Returns a time from 8:00 to 14:59 on `calendarDate`, which varies with the integer `variant`. */
function getWorkingTime(calendarDate, variant) {
  const date = convertToLocalNoon(calendarDate);
  date.setHours(8, (Math.abs(variant) * 47) % 420);
  return date.toISOString();
}

/**
 * Each `…Day` field of `description` is an offset from `today`, and `log` holds the private log as
 * `[dayOffset, text]` pairs. Returns `{ claim, noteEntries }`.
 */
function buildDatedClaim(description, today, generateId) {
  const {
    deliveryDay,
    shipDay,
    discoveredDay,
    filedDay,
    closedDay,
    nextActionDay,
    log = [],
    ...fields
  } = description;
  const getDate = (offset) => (Number.isInteger(offset) ? addCalendarDays(today, offset) : null);
  const getTime = (offset) => getDate(offset) && getWorkingTime(getDate(offset), offset);

  const createdDay = discoveredDay ?? deliveryDay;
  const eventDays = [createdDay, filedDay, closedDay, ...log.map(([offset]) => offset)];
  const claim = buildClaim(
    {
      receiver: SAMPLE_SETTINGS.defaultReceiver,
      location: SAMPLE_SETTINGS.defaultLocation,
      deliveryDate: getDate(deliveryDay),
      dueDate: getDate(deliveryDay + SAMPLE_SETTINGS.defaultWindowDays),
      shipDate: getDate(shipDay),
      discoveredDate: getDate(discoveredDay),
      nextActionDate: getDate(nextActionDay),
      createdAt: getTime(createdDay),
      updatedAt: getTime(Math.max(...eventDays.filter(Number.isInteger))),
      filedAt: getTime(filedDay),
      closedAt: getTime(closedDay),
      ...fields,
    },
    generateId,
  );
  const noteEntries = log.map(([offset, detail]) => ({
    id: generateId(),
    claimId: claim.id,
    at: getTime(offset),
    kind: 'note',
    detail,
  }));
  return { claim, noteEntries };
}

/**
 * Forty claims over the 14 months up to `today`. One is delivered and one is paid on `today`, so
 * that every period of the Summary has figures on any date.
 */
export function buildTypicalSample(today, generateId) {
  const results = [...FEATURED_CLAIMS, ...ROUTINE_CLAIMS].map((description) =>
    buildDatedClaim(description, today, generateId),
  );
  return {
    claims: results.map(({ claim }) => claim),
    noteEntries: results.flatMap(({ noteEntries }) => noteEntries),
    settings: SAMPLE_SETTINGS,
  };
}
