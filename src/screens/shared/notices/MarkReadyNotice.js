import NoticeBanner from '../../../components/feedback/NoticeBanner.js';
import { useActions } from '../../../context/StoreContext.js';
import { useToast } from '../../../context/ToastContext.js';

export default function MarkReadyNotice({ claimId }) {
  const { setStatus } = useActions();
  const { trackWrite } = useToast();
  return (
    <NoticeBanner
      tone="success"
      title="Everything required is in hand."
      actionTitle="Mark as Ready"
      onAction={() => trackWrite(setStatus(claimId, 'ready'))}
    />
  );
}
