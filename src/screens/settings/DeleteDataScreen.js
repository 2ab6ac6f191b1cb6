import { useForm, useWatch } from 'react-hook-form';
import ActionButton from '../../components/buttons/ActionButton.js';
import NoticeBanner from '../../components/feedback/NoticeBanner.js';
import FormTextField, { IDENTIFIER_INPUT_PROPS } from '../../components/fields/FormTextField.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import SectionCard from '../../components/layout/SectionCard.js';
import { useDependencies } from '../../context/DependenciesContext.js';
import { useActions } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { DELETE_CONFIRMATION_WORD, isDeleteConfirmed } from '../../domain/forms/settingsForm.js';
import useGuardedAction from '../shared/forms/useGuardedAction.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';

export default function DeleteDataScreen({ navigation }) {
  const { exportFiles } = useDependencies();
  const { deleteAllData } = useActions();
  const { reportSuccess, reportFailure } = useToast();
  const form = useForm({ defaultValues: { confirmation: '' } });
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });
  const { runAction, isBusy } = useGuardedAction(() =>
    reportFailure('Couldn’t delete. Your records are unchanged. Try again.'),
  );

  // The files go first: they are only copies, so a failure at either step leaves every record.
  async function deleteEverything() {
    await exportFiles.removeFiles();
    await deleteAllData();
    reportSuccess('All data deleted');
    navigation.popTo('Tabs', { screen: 'Board' });
  }

  return (
    <StackScreenFrame
      title="Delete all data"
      footer={
        <ActionButton
          title="Delete Everything"
          icon="trash-outline"
          variant="danger"
          disabled={!isDeleteConfirmed(confirmation)}
          isBusy={isBusy}
          onPress={() => runAction(deleteEverything)}
        />
      }
    >
      <ScrollBody>
        <NoticeBanner
          tone="danger"
          title="This can’t be undone."
          message="Every claim, with its lines, evidence and activity, is removed from this phone. So are your settings and the last exported file."
          actionTitle="Export CSV First"
          onAction={() => navigation.navigate('Export')}
        />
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
