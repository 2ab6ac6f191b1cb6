import { createActivityEntry, describeEdits } from './activity.js';
import { hasClaimChanged } from './claim.js';
import { applyPhotoRequirement } from './evidence.js';
import { isReady } from './readiness.js';
import { STATUS_LABELS } from './status.js';

function listEvents(previousClaim, claim, context) {
  if (!previousClaim) return [{ kind: 'edit', detail: 'Claim created' }];

  // The photo requirement follows from other edits, so it is no edit of its own.
  const details = describeEdits(applyPhotoRequirement(previousClaim, claim), claim, context);
  const events = details.map((detail) => ({ kind: 'edit', detail }));
  if (previousClaim.status === claim.status) return events;

  const detail = `${STATUS_LABELS[previousClaim.status]} to ${STATUS_LABELS[claim.status]}`;
  return [...events, { kind: 'status', detail }];
}

/**
 * Applies the rules that follow from any change: the photo requirement, the fallback from Ready to
 * Gathering, `updatedAt` and the activity log. `previousClaim` is null for a new claim.
 * Returns `{ claim, activityEntries }`, where `claim` is `previousClaim` if no record differs.
 */
export function reconcileClaim(previousClaim, changedClaim, context) {
  const claim = { ...applyPhotoRequirement(changedClaim), updatedAt: context.now };
  if (claim.status === 'ready' && !isReady(claim)) claim.status = 'gathering';
  if (previousClaim && !hasClaimChanged(previousClaim, claim)) {
    return { claim: previousClaim, activityEntries: [] };
  }

  const events = listEvents(previousClaim, claim, context);
  return {
    claim,
    activityEntries: events.map((event) => createActivityEntry(claim.id, event, context)),
  };
}
