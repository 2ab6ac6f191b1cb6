import { usePreventRemove } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import IconTile from '../../components/display/IconTile.js';
import NoticeBanner from '../../components/feedback/NoticeBanner.js';
import FormTextField, { IDENTIFIER_INPUT_PROPS } from '../../components/fields/FormTextField.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import SectionCard from '../../components/layout/SectionCard.js';
import ListRow from '../../components/lists/ListRow.js';
import { useActions } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { DELETE_CONFIRMATION_WORD, isDeleteConfirmed } from '../../domain/forms/settingsForm.js';
import { joinText } from '../../utils/text.js';
import useLastBackup from '../backup/useLastBackup.js';
import useGuardedAction from '../shared/forms/useGuardedAction.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';

export default function DeleteDataScreen({ navigation }) {
  const { deleteAllFiles, deleteAllData } = useActions();
  const { reportSuccess, reportFailure } = useToast();
  const { summaryText, changeText } = useLastBackup();
  const form = useForm({ defaultValues: { confirmation: '' } });
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });
  const { runAction, isBusy } = useGuardedAction((error) =>
    reportFailure(
      'Couldn’t delete. Your claims are unchanged, but undo copies may be gone. Try again.',
      error,
    ),
  );
  usePreventRemove(isBusy, () => {});

  // The files go first, so that a failure at either step leaves every record.
  async function deleteEverything() {
    Keyboard.dismiss();
    await deleteAllFiles();
    await deleteAllData();
    reportSuccess('All data deleted');
  }

  const backupText = joinText([summaryText, changeText]);
  return (
    <StackScreenFrame
      title="Delete all data"
      footer={
        <ActionButton
          title="Delete Everything"
          icon="trash-outline"
          variant="danger"
          disabled={!isBusy && !isDeleteConfirmed(confirmation)}
          isBusy={isBusy}
          onPress={() => runAction(deleteEverything)}
        />
      }
    >
      <ScrollBody>
        <NoticeBanner
          tone="danger"
          title="This can’t be undone."
          message="Every claim, setting, undo copy and damaged file is removed from this phone. Backups that you saved or sent are kept."
        />
        <SectionCard isFlush>
          <ListRow
            leading={<IconTile name="shield-checkmark-outline" />}
            title="Back Up First"
            subtitle={backupText}
            label={`Back Up First, ${backupText}`}
            hasChevron
            disabled={isBusy}
            onPress={() => navigation.navigate('Backup')}
          />
        </SectionCard>
        <SectionCard>
          <FormTextField
            form={form}
            name="confirmation"
            label={`Type ${DELETE_CONFIRMATION_WORD} to confirm`}
            {...IDENTIFIER_INPUT_PROPS}
          />
        </SectionCard>
      </ScrollBody>
    </StackScreenFrame>
  );
}
