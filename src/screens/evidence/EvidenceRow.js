import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/buttons/IconButton.js';
import AppText from '../../components/display/AppText.js';
import Icon from '../../components/display/Icon.js';
import ListRow from '../../components/lists/ListRow.js';
import { useActions } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { EVIDENCE_STATE_LABELS, isBlockingEvidence } from '../../domain/evidence.js';
import { colors, spacing } from '../../theme/index.js';
import { joinText } from '../../utils/text.js';
import EvidenceSheet from './EvidenceSheet.js';

const ICON_BY_STATE = {
  have: { name: 'checkmark-circle', color: colors.success },
  missing: { name: 'ellipse-outline', color: colors.placeholder },
  na: { name: 'remove-circle', color: colors.placeholder },
};

function describeState(item) {
  if (isBlockingEvidence(item)) return 'Required · Missing';
  return item.state === 'missing' ? '' : EVIDENCE_STATE_LABELS[item.state];
}

function EvidenceRow({ item }) {
  const { toggleEvidenceItem } = useActions();
  const { trackWrite } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const detail = joinText([describeState(item), item.reference]);
  const isBlocking = isBlockingEvidence(item);

  return (
    <View style={styles.row}>
      <ListRow
        role="checkbox"
        aria-checked={item.state === 'have'}
        accessibilityHint={detail}
        leading={<Icon size={28} {...ICON_BY_STATE[item.state]} />}
        title={item.label}
        label={item.label}
        onPress={() => trackWrite(toggleEvidenceItem(item.claimId, item.id))}
        style={styles.toggle}
      >
        {detail !== '' && (
          <AppText
            variant={isBlocking ? 'captionStrong' : 'caption'}
            color={isBlocking && colors.warning}
            numberOfLines={2}
          >
            {detail}
          </AppText>
        )}
      </ListRow>
      <IconButton
        icon="ellipsis-horizontal"
        size={20}
        label={`Options for ${item.label}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.menu}
      />
      {isSheetOpen && (
        <EvidenceSheet claimId={item.claimId} item={item} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

export default memo(EvidenceRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  toggle: { flex: 1, paddingRight: 0 },
  menu: { marginRight: spacing.xs },
});
