import { useCallback, useEffect, useRef, useState } from 'react';

class CancellationError extends Error {}

/**
 * `runTask(task)` resolves as `task(onProgress)` does, and `percent` is null unless it is running.
 * After `cancelTask()`, another run or unmounting, `onProgress` throws and `runTask` resolves to null.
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
        const result = await task(onProgress);
        onProgress(1);
        return result;
      } catch (error) {
        if (error instanceof CancellationError) return null;
        throw error;
      } finally {
        if (currentTaskRef.current === onProgress) cancelTask();
      }
    },
    [cancelTask],
  );

  return { percent, runTask, cancelTask };
}
