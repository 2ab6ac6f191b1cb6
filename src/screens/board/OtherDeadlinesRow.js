import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../components/display/AppText.js';
import ListRow from '../../components/lists/ListRow.js';
import { useActions } from '../../context/StoreContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { DEFAULT_LIST_OPTIONS } from '../../domain/claimList.js';
import { colors, sizes } from '../../theme/index.js';
import { joinText } from '../../utils/text.js';

/** Counts the overdue and at-risk claims behind the top one, and opens them in the Claims tab. */
export default function OtherDeadlinesRow({ overdueCount, atRiskCount }) {
  const navigation = useNavigation();
  const { setListOptions } = useActions();
  const { formatCount, formatQuantity } = useNumberFormat();

  const hasOverdue = overdueCount > 0;
  const text = hasOverdue
    ? joinText(
        [
          `${formatCount(overdueCount, 'more claim')} overdue`,
          atRiskCount > 0 && `${formatQuantity(atRiskCount)} at risk`,
        ],
        ', ',
      )
    : `${formatCount(atRiskCount, 'more claim')} at risk`;

  function openClaimsByDueDate() {
    setListOptions({ ...DEFAULT_LIST_OPTIONS, sortKey: 'dueDate' });
    navigation.navigate('Claims');
  }

  return (
    <ListRow label={text} hasChevron onPress={openClaimsByDueDate} style={styles.row}>
      <AppText variant="label" color={hasOverdue ? colors.danger : colors.warning}>
        {text}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, borderTopWidth: 1, borderTopColor: colors.divider },
});
