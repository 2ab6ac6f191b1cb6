// A version is the `{ id, updatedAt }` of a claim.

export function summarizeVersions(versions) {
  const times = versions.map(({ updatedAt }) => updatedAt);
  return {
    claimCount: versions.length,
    lastChangeAt: times.reduce((latest, time) => (time > latest ? time : latest), times[0] ?? null),
  };
}

/** Counts those of `versions` that `otherVersions` lacks, or holds from an earlier time. */
export function countNewerVersions(versions, otherVersions) {
  const otherTimeById = new Map(otherVersions.map(({ id, updatedAt }) => [id, updatedAt]));
  return versions.filter(({ id, updatedAt }) => updatedAt > (otherTimeById.get(id) ?? '')).length;
}
