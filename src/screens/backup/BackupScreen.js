import ActionButton from '../../components/buttons/ActionButton.js';
import ButtonRow from '../../components/buttons/ButtonRow.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import SectionCard from '../../components/layout/SectionCard.js';
import RowGroup from '../../components/lists/RowGroup.js';
import { useStoreValue } from '../../context/StoreContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import DamageNotice from '../recovery/DamageNotice.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import IconRow from './IconRow.js';
import LastBackupCard from './LastBackupCard.js';
import RestoreSection from './RestoreSection.js';
import TaskProgress from './TaskProgress.js';
import useBackupDelivery from './useBackupDelivery.js';
import useLastBackup from './useLastBackup.js';

export default function BackupScreen() {
  const isDamaged = useStoreValue((state) => state.isDamaged);
  const { formatCount } = useNumberFormat();
  const lastBackup = useLastBackup();
  const { percent, isBusy, saveBackup, shareBackup, cancelBackup } = useBackupDelivery();
  const claimsText =
    lastBackup.claimCount > 1 ? formatCount(lastBackup.claimCount, 'claim') : 'Your claims';

  const footer =
    percent === null ? (
      <ButtonRow>
        <ActionButton
          title="Share Backup"
          icon="share-outline"
          variant="secondary"
          disabled={isBusy}
          onPress={shareBackup}
        />
        <ActionButton
          title="Save Backup"
          icon="save-outline"
          disabled={isBusy}
          onPress={saveBackup}
        />
      </ButtonRow>
    ) : (
      <TaskProgress label="Backing up…" percent={percent} onCancel={cancelBackup} />
    );

  return (
    <StackScreenFrame title="Backup and Restore" footer={footer}>
      <ScrollBody>
        {isDamaged && <DamageNotice />}
        <LastBackupCard lastBackup={lastBackup} />
        <SectionCard isFlush>
          <RowGroup>
            <IconRow
              icon="documents-outline"
              title="One file holds everything"
              text={`${claimsText} with their lines, proof and activity, and your settings.`}
            />
            <IconRow
              icon="phone-portrait-outline"
              title="Keep it off this phone"
              text="If the phone is lost, a file on it is lost too."
            />
            <IconRow
              icon="lock-open-outline"
              title="It has no password"
              text="Anyone with the file can read your records."
            />
          </RowGroup>
        </SectionCard>
        <RestoreSection disabled={isBusy} />
      </ScrollBody>
    </StackScreenFrame>
  );
}
