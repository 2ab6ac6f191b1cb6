import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import ExpandableRows from '../../components/ExpandableRows.js';
import IconTile from '../../components/IconTile.js';
import ListRow from '../../components/ListRow.js';
import TextButton from '../../components/TextButton.js';
import TitledSection from '../../components/TitledSection.js';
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
