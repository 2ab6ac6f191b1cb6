import ValuePanel from '../../components/display/ValuePanel.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { calculateEstimatedValue, calculateNetTotal, hasOverride } from '../../domain/value.js';

/** `claim` includes the form's `amountMinor`, which is 0 while the amount does not parse. */
export default function EstimatePanel({ claim, amountMinor }) {
  const { formatMoney } = useNumberFormat();

  function describeEstimate() {
    if (hasOverride(claim)) return 'Set by hand';
    if (amountMinor === 0) return 'Before this amount';
    const baseText = formatMoney(calculateNetTotal(claim) - amountMinor);
    return `${baseText} ${amountMinor < 0 ? '−' : '+'} ${formatMoney(Math.abs(amountMinor))}`;
  }

  return (
    <ValuePanel
      label="Estimated value"
      detail={describeEstimate()}
      valueText={formatMoney(calculateEstimatedValue(claim))}
    />
  );
}
