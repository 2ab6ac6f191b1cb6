import { useNavigation } from '@react-navigation/native';
import { useDependencies } from '../../context/DependenciesContext.js';
import { useActions, useSettings } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useToday } from '../../context/TodayContext.js';
import { getExportFileName } from '../../domain/export.js';
import { writeCsvInChunks } from '../../store/writeCsvInChunks.js';
import useGuardedAction from '../shared/forms/useGuardedAction.js';

const EXPORT_EVENT = { kind: 'exported', detail: 'CSV exported' };

/** Shows no success message, because the share sheet resolves even if it is cancelled. */
export default function useCsvExport() {
  const navigation = useNavigation();
  const { exportFiles } = useDependencies();
  const { logActivity } = useActions();
  const { reportFailure } = useToast();
  const settings = useSettings();
  const today = useToday();
  const { runAction, isBusy } = useGuardedAction();

  // Leaving the screen cancels the export. It must stop writing: the next export reuses its URI.
  const isCancelled = () => !navigation.isFocused();

  /** Resolves to the file's URI, or to null after a failure or a cancellation. */
  async function writeFile(format, claims) {
    try {
      const uri = await exportFiles.createFile(getExportFileName(format, today));
      const appendText = (text) => exportFiles.appendText(uri, text);
      await writeCsvInChunks(appendText, { format, claims, settings, today, isCancelled });
      return isCancelled() ? null : uri;
    } catch (error) {
      reportFailure('Couldn’t write the file. Check free storage, then try again.', error);
      return null;
    }
  }

  /** Resolves to whether the share sheet opened. */
  async function shareFile(uri) {
    try {
      await exportFiles.shareFile(uri);
      return true;
    } catch (error) {
      reportFailure('Couldn’t open the share sheet. Try again.', error);
      return false;
    }
  }

  async function logExport(claims) {
    const claimIds = claims.map(({ id }) => id);
    try {
      await logActivity(claimIds, EXPORT_EVENT);
    } catch (error) {
      reportFailure('Couldn’t add this to the activity log. The file isn’t affected.', error);
    }
  }

  async function exportCsv(format, claims) {
    const uri = await writeFile(format, claims);
    const hasOpenedSheet = uri !== null && (await shareFile(uri));
    if (hasOpenedSheet) await logExport(claims);
  }

  return {
    exportCsv: (format, claims) => runAction(() => exportCsv(format, claims)),
    isExporting: isBusy,
  };
}
