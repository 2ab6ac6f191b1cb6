export const DRAFT_DEBOUNCE_MS = 400;

/** Persists the form values of an unsaved new claim, so that they survive the app being killed. */
export function createDraftActions({ store, repository, enqueueAction }) {
  let pendingWrite = null;

  function cancelDraftWrite() {
    clearTimeout(pendingWrite?.timer);
    pendingWrite = null;
  }

  function writeDraft(draft) {
    cancelDraftWrite();
    return enqueueAction(async () => {
      await repository.writeDraft(draft);
      store.setState({ draft });
    });
  }

  /** Never rejects: the form still holds the input, and the next keystroke retries the write. */
  async function flushDraftWrite() {
    if (pendingWrite) await writeDraft(pendingWrite.draft).catch(() => {});
  }

  return {
    cancelDraftWrite,
    flushDraftWrite,
    discardDraft: () => writeDraft(null),

    /** A null `draft` schedules the deletion of the stored one. */
    scheduleDraftWrite(draft) {
      cancelDraftWrite();
      pendingWrite = { draft, timer: setTimeout(flushDraftWrite, DRAFT_DEBOUNCE_MS) };
    },
  };
}
