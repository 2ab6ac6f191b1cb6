import AppText from '../../components/display/AppText.js';
import FormMoneyField from '../../components/fields/FormMoneyField.js';
import useValidatedForm from '../../components/fields/useValidatedForm.js';
import { useDependencies } from '../../context/DependenciesContext.js';
import { useActions, useSettings } from '../../context/StoreContext.js';
import { buildOverrideValues, validateOverrideForm } from '../../domain/forms/overrideForm.js';
import { calculateSubtotal, hasOverride } from '../../domain/value.js';
import { colors } from '../../theme/index.js';
import { formatMoney } from '../../utils/money.js';
import FormSheet from '../shared/forms/FormSheet.js';

export default function OverrideSheet({ claim, onClose }) {
  const { decimalSeparator } = useDependencies();
  const { currency } = useSettings();
  const { updateClaim } = useActions();
  const form = useValidatedForm({
    defaultValues: buildOverrideValues(claim, decimalSeparator),
    validateValues: (values) => validateOverrideForm(values, decimalSeparator),
  });

  const clearAction = {
    title: 'Use Subtotal',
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
      <AppText color={colors.secondaryText}>
        The lines add up to {formatMoney(calculateSubtotal(claim), currency)}. You can set a
        different estimate by hand.
      </AppText>
      <FormMoneyField
        form={form}
        name="estimatedValueOverrideMinor"
        label="Your estimate"
        hint="Leave it empty to use the lines’ subtotal."
        currency={currency}
        decimalSeparator={decimalSeparator}
      />
    </FormSheet>
  );
}
