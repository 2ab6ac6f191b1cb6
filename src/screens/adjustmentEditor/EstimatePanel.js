import { useWatch } from 'react-hook-form';
import ValuePanel from '../../components/display/ValuePanel.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import {
  calculateEstimatedValue,
  calculateNetTotal,
  hasOverride,
  isEstimateHeldAtZero,
} from '../../domain/value.js';
import { colors } from '../../theme/index.js';

const EXCESS_CREDIT_NOTE = 'Credits are more than the rest. The estimate can’t go below 0.';

/** The estimate with the form's amount. `baseClaim` is the claim without the edited adjustment. */
export default function EstimatePanel({ form, validateValues, baseClaim }) {
  const { formatMoney } = useNumberFormat();
  const { fields, errors } = validateValues(useWatch({ control: form.control }));
  const claim = errors.amountText
    ? baseClaim
    : { ...baseClaim, adjustments: [...baseClaim.adjustments, fields] };

  function describeEstimate() {
    if (hasOverride(claim)) return 'Set by hand';
    if (errors.amountText) return 'Before this amount';
    const operator = fields.amountMinor < 0 ? '−' : '+';
    const baseText = formatMoney(calculateNetTotal(baseClaim));
    return `${baseText} ${operator} ${formatMoney(Math.abs(fields.amountMinor))}`;
  }

  return (
    <ValuePanel
      label="Estimated value"
      detail={describeEstimate()}
      valueText={formatMoney(calculateEstimatedValue(claim))}
      note={isEstimateHeldAtZero(claim) && EXCESS_CREDIT_NOTE}
      noteColor={colors.warning}
    />
  );
}
