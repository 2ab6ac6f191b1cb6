import NoticeBanner from '../../../components/feedback/NoticeBanner.js';
import { useActions, useStoreValue } from '../../../context/StoreContext.js';

/** Says that closed and archived claims are not available yet. `consequence` says what that means. */
export default function HistoryNotice({ consequence }) {
  const historyStatus = useStoreValue((state) => state.historyStatus);
  const isDamaged = useStoreValue((state) => state.isDamaged);
  const { loadHistory, openRecovery } = useActions();

  if (historyStatus === 'loaded') return null;
  if (historyStatus === 'loading') {
    return (
      <NoticeBanner
        tone="info"
        icon="hourglass-outline"
        title="Loading closed and archived claims…"
        message={consequence}
      />
    );
  }
  return (
    <NoticeBanner
      tone="danger"
      title={
        isDamaged
          ? 'Some closed or archived claims are damaged.'
          : 'Couldn’t read closed and archived claims.'
      }
      message={consequence}
      actionTitle={isDamaged ? 'Recover' : 'Try Again'}
      onAction={isDamaged ? openRecovery : loadHistory}
    />
  );
}
