import { useEffect, useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext.js';
import { useActions } from '../../context/StoreContext.js';
import { describeRefusal } from './failureMessages.js';
import useCancellableTask from './useCancellableTask.js';

/**
 * Runs `inspect(onProgress)` on mounting and whenever it changes, and returns its `result` or its
 * `error`; both are undefined while it runs. Leaving the screen cancels it and removes its files.
 */
export default function useInspection(inspect) {
  const { logError } = useDependencies();
  const { removeUnusedFiles } = useActions();
  const { percent, runTask } = useCancellableTask();
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    const storeOutcome = (fields) => setOutcome({ ...fields, inspect, attemptCount });
    runTask(inspect).then(
      (result) => result && storeOutcome({ result }),
      (error) => {
        // A refusal is an answer and not a failure, but only the log can name an invalid record.
        if (!describeRefusal(error) || error.code === 'invalidRecord') logError(error);
        storeOutcome({ error });
      },
    );
  }, [inspect, attemptCount, runTask, logError]);

  useEffect(
    () => () => {
      removeUnusedFiles();
    },
    [removeUnusedFiles],
  );

  const isCurrent = outcome.inspect === inspect && outcome.attemptCount === attemptCount;
  const { result, error } = isCurrent ? outcome : {};
  return { percent, result, error, retryInspection: () => setAttemptCount(attemptCount + 1) };
}
