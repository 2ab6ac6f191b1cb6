export const UNSAVED_CLAIM_WRITE_DELAY_MS = 500;

/** Persists the form values of an unsaved new claim, so that they survive the app being killed. */
export function createUnsavedClaimActions({ store, repository, enqueueAction, logError }) {
  let pendingWrite = null;

  function cancelUnsavedClaimWrite() {
    clearTimeout(pendingWrite?.timer);
    pendingWrite = null;
  }

  function writeUnsavedClaim(unsavedClaim) {
    cancelUnsavedClaimWrite();
    return enqueueAction(async () => {
      await repository.writeUnsavedClaim(unsavedClaim);
      store.setState({ unsavedClaim });
    });
  }

  /** Never rejects: the form still holds the input, and the next keystroke retries the write. */
  async function flushUnsavedClaimWrite() {
    if (pendingWrite) await writeUnsavedClaim(pendingWrite.unsavedClaim).catch(logError);
  }

  return {
    cancelUnsavedClaimWrite,
    flushUnsavedClaimWrite,
    discardUnsavedClaim: () => writeUnsavedClaim(null),

    /**
     * A later call replaces the values but keeps the timer, so that steady typing cannot postpone
     * the write. A null `unsavedClaim` schedules the deletion of the stored one.
     */
    scheduleUnsavedClaimWrite(unsavedClaim) {
      const timer =
        pendingWrite?.timer ?? setTimeout(flushUnsavedClaimWrite, UNSAVED_CLAIM_WRITE_DELAY_MS);
      pendingWrite = { unsavedClaim, timer };
    },
  };
}
