// `formatQuantity` and `formatMoney` are those of useNumberFormat.
import { getConditionLabel } from '../../../domain/lineItems.js';
import { findUncountedUnits, isShortageRepeated } from '../../../domain/uncountedUnits.js';
import { countAffectedUnits, listCountedUnits } from '../../../domain/value.js';
import { colors } from '../../../theme/index.js';
import { joinText } from '../../../utils/text.js';

/** Returns "5 damaged + 10 short". */
export function describeCountedUnits(lineItem, { formatQuantity }) {
  return listCountedUnits(lineItem)
    .map(({ condition, unitCount }) => `${formatQuantity(unitCount)} ${condition}`)
    .join(' + ');
}

/** Returns "Damaged + short · 15 × $12.00". */
export function describeLine(lineItem, { formatQuantity, formatMoney }) {
  return joinText([
    getConditionLabel(lineItem),
    `${formatQuantity(countAffectedUnits(lineItem))} × ${formatMoney(lineItem.unitValueMinor)}`,
  ]);
}

function findLineWarning(lineItem, lineItems, { formatQuantity }) {
  const units = findUncountedUnits(lineItem, lineItems);
  if (units) return `${formatQuantity(units.unitCount)} ${units.condition} not counted`;
  if (countAffectedUnits(lineItem) === 0) return 'Adds nothing to the estimate';
  return isShortageRepeated(lineItem, lineItems) ? 'Also counted as short on another line' : null;
}

/** Returns `{ note, noteColor }` for a line whose units are not each counted once, or null. */
export function describeLineNote(lineItem, lineItems, numberFormat) {
  if (lineItem.resolved) return { note: 'Resolved, not counted', noteColor: colors.success };
  const warning = findLineWarning(lineItem, lineItems, numberFormat);
  return warning && { note: warning, noteColor: colors.warning };
}
