import { useEffect, useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext.js';
import { useActions, useStoreValue } from '../../context/StoreContext.js';

/**
 * Reads a claim's activity, newest first, and again after each write of activity entries. `status`
 * is `loading`, `loaded`, `failed` or `damaged`.
 */
export default function useActivity(claimId) {
  const { logError } = useDependencies();
  const { readActivity } = useActions();
  const activityRevision = useStoreValue((state) => state.activityRevision);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({ status: 'loading', entries: [] });

  // The repository answers in request order, so the last result is always the latest.
  useEffect(() => {
    readActivity(claimId).then(
      (entries) => setResult({ status: 'loaded', entries }),
      (error) => {
        logError(error);
        setResult({ status: error.code === 'corrupt' ? 'damaged' : 'failed', entries: [] });
      },
    );
  }, [claimId, readActivity, logError, activityRevision, attemptCount]);

  return { ...result, retryRead: () => setAttemptCount(attemptCount + 1) };
}
