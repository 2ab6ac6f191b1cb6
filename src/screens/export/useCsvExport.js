import { useNavigation } from '@react-navigation/native';
import { useDependencies } from '../../context/DependenciesContext.js';
import { useActions, useSettings } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useToday } from '../../context/TodayContext.js';
import { getExportFileName } from '../../domain/export.js';
import { writeCsvInChunks } from '../../store/writeCsvInChunks.js';
import useGuardedAction from '../shared/forms/useGuardedAction.js';

// The share sheet does not report a cancellation, so the entry says "exported" and never "sent".
const EXPORT_EVENT = { kind: 'exported', detail: 'CSV exported' };

export default function useCsvExport() {
  const navigation = useNavigation();
  const { exportFiles } = useDependencies();
  const { logActivity } = useActions();
  const { reportSuccess, reportFailure } = useToast();
  const settings = useSettings();
  const today = useToday();
  const { runAction, isBusy } = useGuardedAction();

  // Leaving the screen cancels the export. It must stop writing: the next export reuses its URI.
  const isCancelled = () => !navigation.isFocused();

  async function writeAndShare(format, claims) {
    let failureMessage = 'Couldn’t write the file. Nothing was exported.';
    try {
      const uri = await exportFiles.createFile(getExportFileName(format, today));
      const appendText = (text) => exportFiles.appendText(uri, text);
      await writeCsvInChunks(appendText, { format, claims, settings, today, isCancelled });
      if (isCancelled()) return;

      failureMessage = 'Couldn’t open the share sheet. Nothing was exported.';
      await exportFiles.shareFile(uri);

      failureMessage = 'CSV exported, but it couldn’t be added to the activity log.';
      await logActivity(
        claims.map(({ id }) => id),
        EXPORT_EVENT,
      );
      reportSuccess(EXPORT_EVENT.detail);
    } catch {
      reportFailure(failureMessage);
    }
  }

  return {
    exportCsv: (format, claims) => runAction(() => writeAndShare(format, claims)),
    isExporting: isBusy,
  };
}
