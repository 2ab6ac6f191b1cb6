import { useEffect, useState } from 'react';
import { useActions, useStoreValue } from '../../context/StoreContext.js';

/** Reads a claim's activity, newest first, and again after each write of activity entries. */
export default function useActivity(claimId) {
  const { readActivity } = useActions();
  const activityRevision = useStoreValue((state) => state.activityRevision);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({ status: 'loading', entries: [] });

  // The repository answers in request order, so the last result is always the latest.
  useEffect(() => {
    readActivity(claimId).then(
      (entries) => setResult({ status: 'loaded', entries }),
      () => setResult({ status: 'failed', entries: [] }),
    );
  }, [claimId, readActivity, activityRevision, attemptCount]);

  return { ...result, retryRead: () => setAttemptCount(attemptCount + 1) };
}
