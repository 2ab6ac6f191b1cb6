import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import ActionButton from '../../components/buttons/ActionButton.js';
import ColumnRow from '../../components/layout/ColumnRow.js';
import { useConfirmation } from '../../context/DialogContext.js';
import { useActions } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { spacing } from '../../theme/index.js';
import useGuardedAction from '../shared/forms/useGuardedAction.js';

const DELETE_DIALOG = {
  icon: 'trash-outline',
  title: 'Delete this claim?',
  message: 'Its lines, evidence and activity are deleted too. This can’t be undone.',
  confirmTitle: 'Delete Claim',
};

function ClaimActions({ claimId, isArchived }) {
  const navigation = useNavigation();
  const { duplicateClaim, updateClaim, deleteClaim } = useActions();
  const { reportSuccess } = useToast();
  const requestConfirmation = useConfirmation();
  const { runAction } = useGuardedAction();

  /** The copy's detail screen replaces this one, below the editor. */
  async function duplicateAndEdit() {
    const params = { claimId: (await duplicateClaim(claimId)).id };
    reportSuccess('Copy saved as a draft');
    navigation.reset({
      index: 2,
      routes: [
        navigation.getState().routes[0],
        { name: 'ClaimDetail', params },
        { name: 'EditClaim', params },
      ],
    });
  }

  async function toggleArchived() {
    await updateClaim(claimId, { archived: !isArchived });
    reportSuccess(isArchived ? 'Claim unarchived' : 'Claim archived');
  }

  async function confirmAndDelete() {
    if (!(await requestConfirmation(DELETE_DIALOG))) return;
    await deleteClaim(claimId);
    reportSuccess('Claim deleted');
    navigation.goBack();
  }

  return (
    <ColumnRow minColumnWidth={100} gap={spacing.sm}>
      <ActionButton
        title="Duplicate"
        variant="secondary"
        onPress={() => runAction(duplicateAndEdit)}
      />
      <ActionButton
        title={isArchived ? 'Unarchive' : 'Archive'}
        variant="secondary"
        onPress={() => runAction(toggleArchived)}
      />
      <ActionButton
        title="Delete"
        variant="dangerOutline"
        onPress={() => runAction(confirmAndDelete)}
      />
    </ColumnRow>
  );
}

export default memo(ClaimActions);
