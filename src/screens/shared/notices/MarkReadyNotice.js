import NoticeBanner from '../../../components/feedback/NoticeBanner.js';
import { useToast } from '../../../context/ToastContext.js';
import useStatusChange from '../claims/useStatusChange.js';

export default function MarkReadyNotice({ claimId }) {
  const changeStatus = useStatusChange();
  const { trackWrite } = useToast();
  return (
    <NoticeBanner
      tone="success"
      title="Everything required is in hand."
      actionTitle="Mark as Ready"
      onAction={() => trackWrite(changeStatus(claimId, 'ready'))}
    />
  );
}
