import { usePreventRemove } from '@react-navigation/native';
import { useToast } from '../../context/ToastContext.js';
import { describeFailure } from './failureMessages.js';
import useCancellableTask from './useCancellableTask.js';

/**
 * `runReplacement(task, successMessage)` runs an action that replaces all records, and resolves to
 * whether it did. The screen cannot be left meanwhile, and success remounts the navigator. Either
 * outcome replaces the toast, so no Undo of a replaced record remains.
 */
export default function useReplacement() {
  const { reportSuccess, reportFailure, dismissToast } = useToast();
  const { percent, runTask } = useCancellableTask();
  usePreventRemove(percent !== null, () => {});

  async function runReplacement(task, successMessage) {
    dismissToast();
    try {
      // The message is inside the task, because success unmounts the screen that runs it.
      await runTask(async (onProgress) => {
        await task(onProgress);
        reportSuccess(successMessage);
      });
      return true;
    } catch (error) {
      reportFailure(describeFailure('Nothing was replaced.', error), error);
      return false;
    }
  }

  return { percent, runReplacement };
}
