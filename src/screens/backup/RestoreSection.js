import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import TitledSection from '../../components/layout/TitledSection.js';
import RowGroup from '../../components/lists/RowGroup.js';
import { useActions } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import useDamagedFileSharing from '../recovery/useDamagedFileSharing.js';
import formatBackupTime from './formatBackupTime.js';
import IconRow from './IconRow.js';
import useRestorePicker from './useRestorePicker.js';

/** The list changes only when all records are replaced, which remounts every screen. */
function useKeptFiles() {
  const { listKeptFiles } = useActions();
  const { reportFailure } = useToast();
  const [keptFiles, setKeptFiles] = useState({ undoCopies: [], damagedFiles: [] });
  useEffect(() => {
    listKeptFiles().then(setKeptFiles, (error) =>
      reportFailure('Couldn’t list the earlier restores. Open this screen again.', error),
    );
  }, [listKeptFiles, reportFailure]);
  return keptFiles;
}

export default function RestoreSection({ disabled }) {
  const navigation = useNavigation();
  const pickAndRestore = useRestorePicker();
  const shareDamagedFile = useDamagedFileSharing();
  const { undoCopies, damagedFiles } = useKeptFiles();
  return (
    <TitledSection title="New phone, or lost records?" isFlush>
      <RowGroup>
        <IconRow
          icon="download-outline"
          title="Restore from Backup"
          text="Shows what is in the file before anything changes."
          disabled={disabled}
          onPress={pickAndRestore}
        />
        {undoCopies.map((file) => (
          <IconRow
            key={file.uri}
            icon="arrow-undo-outline"
            title="Undo Restore"
            text={`Back to before the restore of ${formatBackupTime(file.createdAt)}.`}
            disabled={disabled}
            onPress={() => navigation.navigate('Restore', { file })}
          />
        ))}
        {damagedFiles.map(({ name, createdAt }) => (
          <IconRow
            key={name}
            icon="share-outline"
            title="Share the Damaged File"
            text={`Set aside on ${formatBackupTime(createdAt)}.`}
            disabled={disabled}
            onPress={() => shareDamagedFile(name)}
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}
