import { memo } from 'react';
import TextButton from '../../components/buttons/TextButton.js';
import IconTile from '../../components/display/IconTile.js';
import TitledSection from '../../components/layout/TitledSection.js';
import ExpandableRows from '../../components/lists/ExpandableRows.js';
import ListRow from '../../components/lists/ListRow.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { describeLineNote } from '../shared/claims/lineText.js';
import useAddLine from '../shared/claims/useAddLine.js';
import LineItemRow from './LineItemRow.js';

const COLLAPSED_LINE_COUNT = 10;

function LineItemsSection({ claimId, lineItems }) {
  const numberFormat = useNumberFormat();
  const addLine = useAddLine(claimId, lineItems.length);

  return (
    <TitledSection
      title="Line items"
      action={<TextButton title="Add line" icon="add" onPress={addLine} />}
      isFlush
    >
      {lineItems.length === 0 && (
        <ListRow
          leading={<IconTile name="cube-outline" />}
          title="No line items yet"
          subtitle="List what was damaged, short or rejected."
          hasChevron
          onPress={addLine}
        />
      )}
      <ExpandableRows
        name="Line items"
        items={lineItems}
        collapsedCount={COLLAPSED_LINE_COUNT}
        expandsOnGrowth
        renderRow={(lineItem) => (
          <LineItemRow
            key={lineItem.id}
            lineItem={lineItem}
            {...describeLineNote(lineItem, lineItems, numberFormat)}
          />
        )}
      />
    </TitledSection>
  );
}

export default memo(LineItemsSection);
