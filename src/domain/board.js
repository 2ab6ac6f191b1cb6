import { compareText } from '../utils/text.js';
import { getDeadline } from './deadline.js';
import { isBlockingEvidence } from './evidence.js';
import { sortInBoardOrder } from './ordering.js';
import { isReady } from './readiness.js';
import { hasNextAction, hasRunningDeadline, isActive, isOpen } from './status.js';
import { calculateEstimatedValue, getUnresolvedLines } from './value.js';

const UNDATED_SORT_KEY = '9999-12-31';

function compareByActionDate(left, right) {
  return compareText(
    left.nextActionDate ?? UNDATED_SORT_KEY,
    right.nextActionDate ?? UNDATED_SORT_KEY,
  );
}

/** Filed claims go by their next action, then by the longest wait. */
function compareFiledClaims(left, right) {
  return compareByActionDate(left, right) || compareText(left.filedAt, right.filedAt);
}

export function buildBoard(claims, settings, today) {
  const activeClaims = sortInBoardOrder(claims.filter(isActive));
  const openClaims = activeClaims.filter(isOpen);
  const topClaim = openClaims.find(hasRunningDeadline) ?? null;

  return {
    topClaim,
    topClaimId: topClaim && topClaim.id,
    topDeadline: topClaim && getDeadline(topClaim, settings.riskThresholdDays, today),
    openClaimCount: openClaims.length,
    readyClaimCount: openClaims.filter(isReady).length,
    openLineCount: openClaims.reduce((sum, claim) => sum + getUnresolvedLines(claim).length, 0),
    openValueMinor: openClaims.reduce((sum, claim) => sum + calculateEstimatedValue(claim), 0),
    blockedClaims: openClaims.filter((claim) => claim.evidenceItems.some(isBlockingEvidence)),
    nextActionClaims: openClaims.filter(hasNextAction).sort(compareByActionDate),
    filedClaims: activeClaims.filter(({ status }) => status === 'filed').sort(compareFiledClaims),
  };
}
