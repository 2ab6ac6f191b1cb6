import { useConfirmation } from '../../context/DialogContext.js';
import { useActions } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import useGuardedAction from '../shared/forms/useGuardedAction.js';
import { describeFailure } from './failureMessages.js';
import useCancellableTask from './useCancellableTask.js';

// The share sheet does not report whether the file was sent.
const ARRIVAL_DIALOG = {
  icon: 'share-outline',
  title: 'Did the file arrive?',
  message: 'Dockslip can’t tell. It counts as a backup only if you can see it where you sent it.',
  confirmTitle: 'Yes',
  cancelTitle: 'No',
  isDestructive: false,
};

/** Saves or shares a backup. Leaving the screen cancels it. */
export default function useBackupDelivery() {
  const actions = useActions();
  const requestConfirmation = useConfirmation();
  const { reportSuccess, reportFailure } = useToast();
  const { percent, runTask, cancelTask } = useCancellableTask();
  const { runAction, isBusy } = useGuardedAction((error) =>
    reportFailure(describeFailure('No backup was made.', error), error),
  );

  function recordBackup(backup, successMessage) {
    return actions.recordBackup(backup).then(
      () => reportSuccess(successMessage),
      (error) => reportFailure('The backup is complete, but its date couldn’t be stored.', error),
    );
  }

  async function saveToDirectory() {
    const directoryUri = await actions.pickBackupDirectory();
    if (!directoryUri) return;
    const backup = await runTask((onProgress) => actions.saveBackup(directoryUri, onProgress));
    if (backup) await recordBackup(backup, 'Backup saved and checked');
  }

  async function shareAndAsk() {
    const backup = await runTask(actions.prepareBackup);
    if (!backup) return;
    await actions.shareBackup(backup);
    if (await requestConfirmation(ARRIVAL_DIALOG)) {
      await recordBackup(backup, 'Backup date updated');
    }
  }

  return {
    percent,
    isBusy,
    cancelBackup: cancelTask,
    saveBackup: () => runAction(saveToDirectory),
    shareBackup: () => runAction(shareAndAsk),
  };
}
