import { useState } from 'react';
import { formatInteger } from '../../utils/quantity.js';
import TextButton from '../buttons/TextButton.js';
import RowGroup from './RowGroup.js';

/**
 * Shows the first `collapsedCount` rows and a control for the rest. `renderRow` returns a keyed
 * element. Adding an item expands the list, so that the item is visible.
 */
export default function ExpandableRows({ name, items, renderRow, collapsedCount }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [previousCount, setPreviousCount] = useState(items.length);
  if (items.length !== previousCount) {
    setPreviousCount(items.length);
    if (items.length > previousCount) setIsExpanded(true);
  }

  const toggleTitle = isExpanded ? 'Show fewer' : `Show all ${formatInteger(items.length)}`;
  return (
    <RowGroup>
      {(isExpanded ? items : items.slice(0, collapsedCount)).map(renderRow)}
      {items.length > collapsedCount && (
        <TextButton
          title={toggleTitle}
          label={`${toggleTitle}: ${name}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}
