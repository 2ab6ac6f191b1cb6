import { createActivityEntry, describeEdits } from './activity.js';
import { applyPhotoRequirement } from './evidence.js';
import { isReady } from './readiness.js';
import { STATUS_LABELS } from './status.js';

/**
 * Applies the rules that follow from any change: the photo requirement, the fallback from Ready to
 * Gathering, `updatedAt` and the activity log. `previousClaim` is null for a new claim.
 * Returns `{ claim, activityEntries }`; no entries means that nothing changed.
 */
export function reconcileClaim(previousClaim, changedClaim, { now, generateId }) {
  const claim = { ...applyPhotoRequirement(changedClaim), updatedAt: now };
  const isDemoted = claim.status === 'ready' && !isReady(claim);
  if (isDemoted) claim.status = 'gathering';

  const details = previousClaim ? describeEdits(previousClaim, changedClaim) : ['Claim created'];
  const events = details.map((detail) => ({ kind: 'edit', detail }));
  if (previousClaim && previousClaim.status !== claim.status) {
    const detail = `${STATUS_LABELS[previousClaim.status]} to ${STATUS_LABELS[claim.status]}`;
    events.push({ kind: 'status', detail });
  }

  return {
    claim: events.length > 0 ? claim : previousClaim,
    activityEntries: events.map((event) =>
      createActivityEntry(claim.id, event, { now, generateId }),
    ),
  };
}
