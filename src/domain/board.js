import { addCalendarDays } from '../utils/calendarDate.js';
import { memoizeByIdentity } from '../utils/records.js';
import { selectFirstItems } from '../utils/selection.js';
import { compareText } from '../utils/text.js';
import { getDeadline } from './deadline.js';
import { isBlockingEvidence } from './evidence.js';
import { isReady } from './readiness.js';
import { hasNextAction, hasRunningDeadline, isActive, isOpen, isWaiting } from './status.js';
import { calculateEstimatedValue, getUnresolvedLines } from './value.js';

const SECTION_ROW_COUNT = 5;

/** Sorts after every date and datetime. */
const NO_DATE = 'none';

/** What the Board needs of one active claim. It is cached, so an edit evaluates only its own claim. */
const getEntry = memoizeByIdentity((claim) => {
  const isClaimOpen = isOpen(claim);
  return {
    claim,
    valueMinor: calculateEstimatedValue(claim),
    isOpen: isClaimOpen,
    isReady: isClaimOpen && isReady(claim),
    isBlocked: isClaimOpen && claim.evidenceItems.some(isBlockingEvidence),
    openLineCount: isClaimOpen ? getUnresolvedLines(claim).length : 0,
    isRunning: hasRunningDeadline(claim),
    isWaiting: isWaiting(claim),
    hasNextAction: hasNextAction(claim),
  };
});

function listEntries(claims) {
  return claims.filter(isActive).map(getEntry);
}

/** Running deadlines come first; then the earliest due date, the higher value and the newer claim. */
function compareByUrgency(left, right) {
  return (
    right.isRunning - left.isRunning ||
    compareText(left.claim.dueDate, right.claim.dueDate) ||
    right.valueMinor - left.valueMinor ||
    compareText(right.claim.createdAt, left.claim.createdAt) ||
    compareText(left.claim.id, right.claim.id)
  );
}

function createDateComparator(fieldName) {
  return (left, right) =>
    compareText(left.claim[fieldName] ?? NO_DATE, right.claim[fieldName] ?? NO_DATE) ||
    compareByUrgency(left, right);
}

const SECTION_RULES = {
  nextAction: {
    isListed: (entry) => entry.hasNextAction,
    compareEntries: createDateComparator('nextActionDate'),
  },
  blocked: { isListed: (entry) => entry.isBlocked, compareEntries: compareByUrgency },
  waiting: {
    isListed: (entry) => entry.isWaiting,
    compareEntries: createDateComparator('filedAt'),
  },
};

function selectSection(entries, sectionKey, rowCount) {
  const { isListed, compareEntries } = SECTION_RULES[sectionKey];
  const listedEntries = entries.filter(isListed);
  return {
    claims: selectFirstItems(listedEntries, rowCount, compareEntries).map(({ claim }) => claim),
    claimCount: listedEntries.length,
    valueMinor: listedEntries.reduce((sum, entry) => sum + entry.valueMinor, 0),
  };
}

/**
 * Returns `{ claims, claimCount, valueMinor }` with every claim of a section, in order.
 * `sectionKey` is `nextAction`, `blocked` or `waiting`.
 */
export function buildBoardSection(claims, sectionKey) {
  return selectSection(listEntries(claims), sectionKey, Infinity);
}

function sumOpenClaims(entries) {
  const totals = { openClaimCount: 0, readyClaimCount: 0, openLineCount: 0, openValueMinor: 0 };
  for (const entry of entries) {
    if (!entry.isOpen) continue;
    totals.openClaimCount += 1;
    if (entry.isReady) totals.readyClaimCount += 1;
    totals.openLineCount += entry.openLineCount;
    totals.openValueMinor += entry.valueMinor;
  }
  return totals;
}

function selectDeadlines(entries, { riskThresholdDays }, today) {
  const lastRiskDate = addCalendarDays(today, riskThresholdDays);
  const runningEntries = entries.filter((entry) => entry.isRunning);
  const [topEntry] = selectFirstItems(runningEntries, 1, compareByUrgency);
  const otherEntries = runningEntries.filter(
    (entry) => entry !== topEntry && entry.claim.dueDate <= lastRiskDate,
  );
  const otherOverdueCount = otherEntries.filter(({ claim }) => claim.dueDate < today).length;
  return {
    topClaim: topEntry?.claim ?? null,
    topDeadline: topEntry ? getDeadline(topEntry.claim, riskThresholdDays, today) : null,
    otherOverdueCount,
    otherAtRiskCount: otherEntries.length - otherOverdueCount,
  };
}

/** Each of `sections` has the shape of buildBoardSection's result, with only its first claims. */
export function buildBoard(claims, settings, today) {
  const entries = listEntries(claims);
  const sections = Object.keys(SECTION_RULES).map((sectionKey) => [
    sectionKey,
    selectSection(entries, sectionKey, SECTION_ROW_COUNT),
  ]);
  return {
    ...selectDeadlines(entries, settings, today),
    ...sumOpenClaims(entries),
    sections: Object.fromEntries(sections),
  };
}
