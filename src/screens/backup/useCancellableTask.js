import { useCallback, useEffect, useRef, useState } from 'react';

class CancellationError extends Error {}

/**
 * `runTask(task)` calls `task(onProgress)`, and `percent` is null unless it is running. After
 * `cancelTask()`, another run or unmounting, `onProgress` throws, and `runTask` then resolves.
 */
export default function useCancellableTask() {
  const [percent, setPercent] = useState(null);
  const currentTaskRef = useRef(null);

  const cancelTask = useCallback(() => {
    currentTaskRef.current = null;
    setPercent(null);
  }, []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback(
    async (task) => {
      function onProgress(fraction) {
        if (currentTaskRef.current !== onProgress) throw new CancellationError();
        setPercent(Math.floor(fraction * 100));
      }

      currentTaskRef.current = onProgress;
      setPercent(0);
      try {
        await task(onProgress);
      } catch (error) {
        if (!(error instanceof CancellationError)) throw error;
      } finally {
        if (currentTaskRef.current === onProgress) cancelTask();
      }
    },
    [cancelTask],
  );

  return { percent, runTask, cancelTask };
}
