// `formatQuantity` and `formatMoney` are those of useNumberFormat.
import { getConditionLabel } from '../../../domain/lineItems.js';
import { findUncountedUnits } from '../../../domain/uncountedUnits.js';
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

/** Returns `{ note, noteColor }` for a line whose units are not all in the estimate, or null. */
export function describeLineNote(lineItem, lineItems, { formatQuantity }) {
  if (lineItem.resolved) return { note: 'Resolved, not counted', noteColor: colors.success };

  const units = findUncountedUnits(lineItem, lineItems);
  if (!units && countAffectedUnits(lineItem) > 0) return null;
  const note = units
    ? `${formatQuantity(units.unitCount)} ${units.condition} not counted`
    : 'Adds nothing to the estimate';
  return { note, noteColor: colors.warning };
}
