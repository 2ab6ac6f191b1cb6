import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/buttons/ActionButton.js';
import ColumnRow from '../../components/layout/ColumnRow.js';
import memoizeShallow from '../../components/memoizeShallow.js';
import { useConfirmation } from '../../context/DialogContext.js';
import { useActions } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useToday } from '../../context/TodayContext.js';
import { formatReference } from '../../domain/claim.js';
import { STATUS_LABELS } from '../../domain/status.js';
import { spacing } from '../../theme/index.js';
import { formatDateTime } from '../../utils/calendarDate.js';
import { joinText, truncateName } from '../../utils/text.js';
import useGuardedAction from '../shared/forms/useGuardedAction.js';

/** The status and the creation time tell a duplicate from its original. */
function buildDeleteDialog(claim, today) {
  const facts = joinText([truncateName(formatReference(claim)), STATUS_LABELS[claim.status]]);
  return {
    icon: 'trash-outline',
    title: `Delete the ${truncateName(claim.carrier)} claim?`,
    message: `${facts}\nCreated ${formatDateTime(claim.createdAt, today)}\n\nIts lines, evidence and activity are deleted too. This can’t be undone.`,
    confirmTitle: 'Delete Claim',
  };
}

function ClaimActions({ claim }) {
  const { id: claimId, archived: isArchived } = claim;
  const today = useToday();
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
    if (!(await requestConfirmation(buildDeleteDialog(claim, today)))) return;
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

export default memoizeShallow(ClaimActions);
