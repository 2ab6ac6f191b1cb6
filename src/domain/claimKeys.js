import { memoizeByIdentity } from '../utils/records.js';
import { getNameKey, getNumberKey } from './matching.js';
import { hasRunningDeadline } from './status.js';
import { calculateEstimatedValue } from './value.js';

/** Returns the cached values by which `claim` is sorted, grouped, compared and totaled. */
export const getClaimKeys = memoizeByIdentity((claim) => ({
  claim,
  id: claim.id,
  valueMinor: calculateEstimatedValue(claim),
  carrierKey: getNameKey(claim.carrier),
  proKey: getNumberKey(claim.proNumber),
  isRunning: hasRunningDeadline(claim),
  dueTime: Date.parse(claim.dueDate),
  createdTime: Date.parse(claim.createdAt),
}));
