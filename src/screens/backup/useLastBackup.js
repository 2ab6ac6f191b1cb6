import { useMemo } from 'react';
import { useStoreValue } from '../../context/StoreContext.js';
import { useToday } from '../../context/TodayContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { countChangedClaims, isBackupDue } from '../../domain/backupReminder.js';
import { describeAge } from '../../domain/deadline.js';

/** Counts again only when `claims` changes, so that an edit does not count the history. */
function useChangedCount(claims, lastBackupAt) {
  return useMemo(
    () => (lastBackupAt ? countChangedClaims(claims, lastBackupAt) : 0),
    [claims, lastBackupAt],
  );
}

/**
 * Describes the last backup. `changeText` is null without one, and `claimCount` until the history
 * is loaded.
 */
export default function useLastBackup() {
  const backupState = useStoreValue((state) => state.backupState);
  const activeClaims = useStoreValue((state) => state.activeClaims);
  const historyClaims = useStoreValue((state) => state.historyClaims);
  const isComplete = useStoreValue((state) => state.historyStatus === 'loaded');
  const { formatCount } = useNumberFormat();
  const today = useToday();
  const { lastBackupAt, firstChangeAt } = backupState;
  const changedCount =
    useChangedCount(activeClaims, lastBackupAt) + useChangedCount(historyClaims, lastBackupAt);

  function describeChanges() {
    if (!firstChangeAt) return 'No changes since';
    // A deletion or a setting changes no stored claim.
    if (!isComplete || changedCount === 0) return 'Records changed since';
    return `${formatCount(changedCount, 'claim')} changed since`;
  }

  return {
    backupState,
    isDue: isBackupDue(backupState, [activeClaims, historyClaims], today),
    claimCount: isComplete ? activeClaims.length + historyClaims.length : null,
    summaryText: lastBackupAt ? `Last backup ${describeAge(lastBackupAt, today)}` : 'No backup yet',
    changeText: lastBackupAt && describeChanges(),
  };
}
