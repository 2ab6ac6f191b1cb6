import { getLineName } from '../../src/domain/lineItems.js';
import { isClosed, STATUS_LABELS } from '../../src/domain/status.js';

const MINUTE_MS = 60_000;
const ACKNOWLEDGMENT_DELAY_MINUTES = 15 * 24 * 60 + 75;

function addMinutes(dateTime, minuteCount) {
  return new Date(Date.parse(dateTime) + minuteCount * MINUTE_MS).toISOString();
}

function listEntryEvents(claim) {
  const heldItems = claim.evidenceItems.filter(({ state }) => state === 'have');
  const details = [
    'Claim created',
    ...claim.lineItems.map((lineItem) => `Line added: ${getLineName(lineItem)}`),
    ...heldItems.map(({ label }) => `${label}: Have`),
  ];
  return details.map((detail, index) => ({
    kind: 'edit',
    detail,
    at: addMinutes(claim.createdAt, Math.min(index * 2, 30)),
  }));
}

/** Returns the statuses that the claim has had after Draft, as `[status, at]` pairs. */
function listStatusChanges({ status, createdAt, filedAt, closedAt, carrierClaimNumber }) {
  const preparedAt = addMinutes(createdAt, 35);
  if (!filedAt) return status === 'draft' ? [] : [[status, closedAt ?? preparedAt]];

  const acknowledgedAt = addMinutes(filedAt, ACKNOWLEDGMENT_DELAY_MINUTES);
  return [
    ['ready', preparedAt],
    ['filed', filedAt],
    carrierClaimNumber && ['acknowledged', acknowledgedAt],
    isClosed({ status }) && [status, closedAt],
  ].filter(Boolean);
}

function listStatusEvents(claim) {
  const changes = listStatusChanges(claim);
  return changes.map(([status, at], index) => {
    const previousStatus = index === 0 ? 'draft' : changes[index - 1][0];
    const detail = `${STATUS_LABELS[previousStatus]} to ${STATUS_LABELS[status]}`;
    return { kind: 'status', detail, at };
  });
}

/** Returns the app's own entries for `claim`, repeated or cut to `entryCount` if that is given. */
export function buildSampleActivity(claim, entryCount) {
  const events = [...listEntryEvents(claim), ...listStatusEvents(claim)];
  if (claim.filedAt) {
    events.push({
      kind: 'packetCopied',
      detail: 'Packet copied',
      at: addMinutes(claim.filedAt, -6),
    });
  }
  return Array.from({ length: entryCount ?? events.length }, (_, index) => ({
    ...events[index % events.length],
    id: `${claim.id}-${index}`,
    claimId: claim.id,
  }));
}
