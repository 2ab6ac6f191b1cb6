import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import TextButton from '../../components/buttons/TextButton.js';
import IconTile from '../../components/display/IconTile.js';
import TitledSection from '../../components/layout/TitledSection.js';
import ExpandableRows from '../../components/lists/ExpandableRows.js';
import ListRow from '../../components/lists/ListRow.js';
import { useToast } from '../../context/ToastContext.js';
import { MAX_LINE_ITEM_COUNT } from '../../domain/limits.js';
import { RULE_MESSAGES } from '../../domain/ruleError.js';
import LineItemRow from './LineItemRow.js';

const COLLAPSED_LINE_COUNT = 10;

function LineItemsSection({ claimId, lineItems }) {
  const navigation = useNavigation();
  const { reportFailure } = useToast();

  function openNewLine() {
    if (lineItems.length >= MAX_LINE_ITEM_COUNT) reportFailure(RULE_MESSAGES.lineItemLimit);
    else navigation.navigate('LineEditor', { claimId });
  }

  return (
    <TitledSection
      title="Line items"
      action={<TextButton title="Add line" icon="add" onPress={openNewLine} />}
      isFlush
    >
      {lineItems.length === 0 && (
        <ListRow
          leading={<IconTile name="cube-outline" />}
          title="No line items yet"
          subtitle="List what was damaged, short or rejected."
          hasChevron
          onPress={openNewLine}
        />
      )}
      <ExpandableRows
        name="Line items"
        items={lineItems}
        collapsedCount={COLLAPSED_LINE_COUNT}
        expandsOnGrowth
        renderRow={(lineItem) => <LineItemRow key={lineItem.id} lineItem={lineItem} />}
      />
    </TitledSection>
  );
}

export default memo(LineItemsSection);
