import { CONDITION_LABELS, getLineName } from '../../domain/lineItems.js';
import { countAffectedUnits, countMissingUnits, hasOverride } from '../../domain/value.js';
import { formatAmount } from '../../utils/money.js';
import { joinText, truncateName } from '../../utils/text.js';
import { describeCountedUnits, describeLine } from '../shared/claims/lineText.js';

const REFUSAL_HINT = 'If you refused them, keep editing and tap All of them.';

function describeQuestion(kind, line, { formatQuantity, decimalSeparator }) {
  const formatPhrase = (count, singularText, pluralText) =>
    `${formatQuantity(count)} ${count === 1 ? singularText : pluralText}`;
  const missingText = formatPhrase(countMissingUnits(line), 'unit is', 'units are');
  const arrivedText = `${formatQuantity(line.qtyReceived)} arrived`;
  const deliveryText = `${formatPhrase(line.qtyShipped, 'was', 'were')} shipped and ${arrivedText}.`;
  const conditionLabel = CONDITION_LABELS[line.condition];
  const isPossiblyRefused = line.condition === 'rejected' && line.qtyReceived === 0;
  const zeroTitle = `Save at ${formatAmount(0, decimalSeparator)}`;

  const textByKind = {
    alsoMissing: {
      title: `${missingText} also missing`,
      message: deliveryText,
      correctionTitle: 'Count Both',
      asEnteredTitle: `Only ${conditionLabel}`,
    },
    alsoDamaged: {
      title: `${formatPhrase(line.qtyRejected, 'unit is', 'units are')} also damaged`,
      message: `${arrivedText}, and you entered ${formatQuantity(line.qtyRejected)} in Rejected.`,
      correctionTitle: 'Count Both',
      asEnteredTitle: 'Only Short',
    },
    onlyMissing: {
      title: `${missingText} missing`,
      message: `${deliveryText} ${isPossiblyRefused ? REFUSAL_HINT : 'Rejected is 0.'}`,
      correctionTitle: 'Count as Short',
      asEnteredTitle: zeroTitle,
    },
    obsoletePartner: {
      title: 'Another line counts the old quantities',
      message: `Now ${deliveryText}`,
      correctionTitle: 'Keep Only This Line',
      asEnteredTitle: 'Keep Both',
    },
    noneCounted: {
      title: 'This line counts no units',
      message: `${arrivedText}, and Rejected is 0.`,
      correctionTitle: `Count All as ${conditionLabel}`,
      asEnteredTitle: zeroTitle,
    },
  };
  return textByKind[kind];
}

function describePartners(partnerLines, claim, numberFormat) {
  const [partner] = partnerLines;
  const name = `“${truncateName(getLineName(partner))}”`;
  const partnerText =
    partnerLines.length === 1
      ? `The line ${name} (${describeLine(partner, numberFormat)}) is already on this claim.`
      : `${partnerLines.length} other lines of ${name} are already on this claim.`;
  const totalText = hasOverride(claim)
    ? 'Each amount is the claim’s total, without the estimate set by hand.'
    : 'Each amount is the claim’s total.';
  return `${partnerText} ${totalText}`;
}

/** Returns the ChoiceDialog props for `question`, which buildCountQuestion built for `line`. */
export function buildCountDialog(
  { kind, partnerLines, isSettled, choices },
  { claim, line, numberFormat },
) {
  const text = describeQuestion(kind, line, numberFormat);
  const hasPartners = partnerLines.length > 0;
  const partnerName = partnerLines.length === 1 ? 'that line' : 'those lines';

  function describeChoice(choice) {
    const { isCorrection, fields, valueMinor } = choice;
    const unitsText =
      countAffectedUnits(fields) > 0 ? describeCountedUnits(fields, numberFormat) : 'No units';
    const effectText = hasPartners && `${isCorrection ? 'Replaces' : 'Keeps'} ${partnerName}`;
    return {
      ...choice,
      title: isCorrection ? text.correctionTitle : text.asEnteredTitle,
      detail: joinText([unitsText, effectText], '\n'),
      valueText: numberFormat.formatMoney(valueMinor),
    };
  }

  const partnerText = hasPartners && describePartners(partnerLines, claim, numberFormat);
  return {
    icon: 'layers-outline',
    title: text.title,
    message: joinText(
      [text.message, partnerText, isSettled && 'Another line already marks them as resolved.'],
      '\n',
    ),
    choices: choices.map(describeChoice),
  };
}
