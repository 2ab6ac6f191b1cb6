import NoticeBanner from '../../components/feedback/NoticeBanner.js';
import { useActions } from '../../context/StoreContext.js';

export default function DamageNotice() {
  const { openRecovery } = useActions();
  return (
    <NoticeBanner
      tone="danger"
      title="The records file is damaged."
      message="Some records may be missing. Recover the rest, so that you can back up again."
      actionTitle="Recover"
      onAction={openRecovery}
    />
  );
}
