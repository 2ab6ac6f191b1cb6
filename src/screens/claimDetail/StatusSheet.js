import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import FieldMessage from '../../components/fields/FieldMessage.js';
import RadioRow from '../../components/lists/RadioRow.js';
import RowGroup from '../../components/lists/RowGroup.js';
import BottomSheet from '../../components/overlays/BottomSheet.js';
import { useClaim } from '../../context/StoreContext.js';
import { FORM_STATUSES } from '../../domain/forms/statusForm.js';
import { listBlockers } from '../../domain/readiness.js';
import {
  CLOSED_STATUSES,
  PREPARING_STATUSES,
  STATUS_LABELS,
  WAITING_STATUSES,
} from '../../domain/status.js';
import { colors, spacing } from '../../theme/index.js';
import { yieldToEventLoop } from '../../utils/async.js';
import useStatusChange from '../shared/claims/useStatusChange.js';
import useSheetAction from '../shared/forms/useSheetAction.js';

const STATUSES_BY_GROUP = {
  Preparing: PREPARING_STATUSES,
  'With the carrier': WAITING_STATUSES,
  Closed: CLOSED_STATUSES,
};

/** Radio rows and not a picker, which cannot disable an item on iOS. */
export default function StatusSheet({ claimId, onClose }) {
  const claim = useClaim(claimId);
  const navigation = useNavigation();
  const changeStatus = useStatusChange();
  const { runAndClose, errorMessage } = useSheetAction(onClose);
  const blockers = listBlockers(claim);
  const blockersText = `Still missing: ${blockers.join(', ')}`;

  /** iOS presents one thing at a time, so the form opens once the sheet has closed. */
  async function openForm(status) {
    onClose();
    await yieldToEventLoop();
    navigation.navigate('StatusForm', { claimId, status });
  }

  function renderStatus(status) {
    const hasForm = FORM_STATUSES.includes(status);
    const isBlocked = status === 'ready' && blockers.length > 0;
    return (
      <RadioRow
        key={status}
        title={STATUS_LABELS[status]}
        accessibilityHint={isBlocked ? blockersText : undefined}
        isSelected={status === claim.status}
        disabled={isBlocked}
        hasChevron={hasForm}
        onPress={() =>
          hasForm ? openForm(status) : runAndClose(() => changeStatus(claimId, status))
        }
      >
        {isBlocked && (
          <AppText variant="caption" color={colors.warning} numberOfLines={8}>
            {blockersText}
          </AppText>
        )}
      </RadioRow>
    );
  }

  return (
    <BottomSheet
      title="Status"
      isFlush
      footer={errorMessage && <FieldMessage message={errorMessage} />}
      onClose={onClose}
    >
      {Object.entries(STATUSES_BY_GROUP).map(([title, statuses]) => (
        <View key={title}>
          <AppText variant="overline" style={styles.groupTitle}>
            {title}
          </AppText>
          <RowGroup role="radiogroup" aria-label={title}>
            {statuses.map(renderStatus)}
          </RowGroup>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  groupTitle: { paddingHorizontal: spacing.lg },
});
