import AppText from '../../components/display/AppText.js';
import FormMoneyField from '../../components/fields/FormMoneyField.js';
import useValidatedForm from '../../components/fields/useValidatedForm.js';
import { useActions } from '../../context/StoreContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { buildOverrideValues, validateOverrideForm } from '../../domain/forms/overrideForm.js';
import { calculateItemizedValue, calculateNetTotal, hasOverride } from '../../domain/value.js';
import { colors } from '../../theme/index.js';
import FormSheet from '../shared/forms/FormSheet.js';

export default function OverrideSheet({ claim, onClose }) {
  const { currency, decimalSeparator, formatMoney } = useNumberFormat();
  const { updateClaim } = useActions();
  const form = useValidatedForm({
    defaultValues: buildOverrideValues(claim, decimalSeparator),
    validateValues: (values) => validateOverrideForm(values, { decimalSeparator, currency }),
  });

  const hasAdjustments = claim.adjustments.length > 0;
  const totalText = formatMoney(calculateNetTotal(claim));
  const explanation = hasAdjustments
    ? `The lines, charges and credits come to ${totalText}. An estimate set by hand replaces all of them.`
    : `The lines add up to ${totalText}. You can set a different estimate by hand.`;
  const clearAction = {
    title: hasAdjustments ? 'Use Total' : 'Use Subtotal',
    variant: 'secondary',
    run: () => updateClaim(claim.id, { estimatedValueOverrideMinor: null }),
  };

  return (
    <FormSheet
      title="Estimated value"
      form={form}
      onSave={(fields) => updateClaim(claim.id, fields)}
      secondaryAction={hasOverride(claim) && clearAction}
      onClose={onClose}
    >
      <AppText color={colors.secondaryText}>{explanation}</AppText>
      <FormMoneyField
        form={form}
        name="overrideText"
        label="Your estimate"
        hint={`Leave it empty to use ${formatMoney(calculateItemizedValue(claim))}.`}
        currency={currency}
        decimalSeparator={decimalSeparator}
      />
    </FormSheet>
  );
}
