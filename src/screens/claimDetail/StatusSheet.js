import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import FieldMessage from '../../components/fields/FieldMessage.js';
import RadioRow from '../../components/lists/RadioRow.js';
import RowGroup from '../../components/lists/RowGroup.js';
import BottomSheet from '../../components/overlays/BottomSheet.js';
import { useActions, useClaim } from '../../context/StoreContext.js';
import { listBlockers } from '../../domain/readiness.js';
import { PREPARING_STATUSES, STATUS_LABELS } from '../../domain/status.js';
import { colors, spacing } from '../../theme/index.js';
import useSheetAction from '../shared/forms/useSheetAction.js';

const STATUSES_BY_GROUP = {
  Preparing: PREPARING_STATUSES,
  'With the carrier': ['filed', 'acknowledged'],
  Closed: ['paid', 'denied', 'withdrawn'],
};

/** Radio rows and not a picker, which cannot disable an item on iOS. */
export default function StatusSheet({ claimId, onClose }) {
  const claim = useClaim(claimId);
  const { setStatus } = useActions();
  const { runAndClose, errorMessage } = useSheetAction(onClose);
  const blockers = listBlockers(claim);
  const blockersText = `Still missing: ${blockers.join(', ')}`;

  function renderStatus(status) {
    const isBlocked = status === 'ready' && blockers.length > 0;
    return (
      <RadioRow
        key={status}
        title={STATUS_LABELS[status]}
        accessibilityHint={isBlocked ? blockersText : undefined}
        isSelected={status === claim.status}
        disabled={isBlocked}
        onPress={() => runAndClose(() => setStatus(claimId, status))}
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
