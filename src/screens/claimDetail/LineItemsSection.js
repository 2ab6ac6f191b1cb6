import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import TextButton from '../../components/buttons/TextButton.js';
import IconTile from '../../components/display/IconTile.js';
import TitledSection from '../../components/layout/TitledSection.js';
import ExpandableRows from '../../components/lists/ExpandableRows.js';
import ListRow from '../../components/lists/ListRow.js';
import RowGroup from '../../components/lists/RowGroup.js';
import { useToast } from '../../context/ToastContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { MAX_ADJUSTMENT_COUNT } from '../../domain/limits.js';
import { RULE_MESSAGES } from '../../domain/ruleError.js';
import { spacing } from '../../theme/index.js';
import { describeLineNote } from '../shared/claims/lineText.js';
import useAddLine from '../shared/claims/useAddLine.js';
import AdjustmentRow from './AdjustmentRow.js';
import ExcessCreditNotice from './ExcessCreditNotice.js';
import LineItemRow from './LineItemRow.js';

const COLLAPSED_LINE_COUNT = 10;

function LineItemsSection({ claimId, lineItems, adjustments }) {
  const navigation = useNavigation();
  const { reportFailure } = useToast();
  const numberFormat = useNumberFormat();
  const addLine = useAddLine(claimId, lineItems.length);

  function addAdjustment() {
    if (adjustments.length >= MAX_ADJUSTMENT_COUNT) reportFailure(RULE_MESSAGES.adjustmentLimit);
    else navigation.navigate('AdjustmentEditor', { claimId });
  }

  const renderLine = (lineItem) => (
    <LineItemRow
      key={lineItem.id}
      lineItem={lineItem}
      {...describeLineNote(lineItem, lineItems, numberFormat)}
    />
  );

  return (
    <TitledSection
      title="Line items"
      action={<TextButton title="Add line" icon="add" onPress={addLine} />}
      isFlush
    >
      <RowGroup>
        {lineItems.length === 0 ? (
          <ListRow
            leading={<IconTile name="cube-outline" />}
            title="No line items yet"
            subtitle="List what was damaged, short or rejected."
            hasChevron
            onPress={addLine}
          />
        ) : (
          <ExpandableRows
            name="Line items"
            items={lineItems}
            collapsedCount={COLLAPSED_LINE_COUNT}
            renderRow={renderLine}
          />
        )}
        {adjustments.map((adjustment) => (
          <AdjustmentRow key={adjustment.id} adjustment={adjustment} />
        ))}
        <TextButton
          title="Add a charge or credit"
          icon="add"
          onPress={addAdjustment}
          style={styles.addAdjustment}
        />
      </RowGroup>
      <ExcessCreditNotice claimId={claimId} />
    </TitledSection>
  );
}

export default memo(LineItemsSection);

const styles = StyleSheet.create({
  addAdjustment: {
    justifyContent: 'flex-start',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
