import { useWatch } from 'react-hook-form';
import ChoiceChips from '../../components/fields/ChoiceChips.js';
import FormMoneyField from '../../components/fields/FormMoneyField.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { describeReceivedAmount } from '../../domain/outcome.js';
import { formatAmount, parseMoney } from '../../utils/money.js';

export default function AmountReceivedField({ form, estimateMinor }) {
  const { currency, decimalSeparator, formatMoney } = useNumberFormat();
  const amountText = useWatch({ control: form.control, name: 'amountText' });
  const { amountMinor, errorCode } = parseMoney(amountText, decimalSeparator, currency);
  const hint = errorCode
    ? 'Leave it empty if you don’t know it yet.'
    : `${describeReceivedAmount(amountMinor, estimateMinor, formatMoney)}.`;

  function enterEstimate() {
    form.setValue('amountText', formatAmount(estimateMinor, decimalSeparator), {
      shouldDirty: true,
    });
  }

  return (
    <FormMoneyField
      form={form}
      name="amountText"
      label="Amount received"
      hint={hint}
      currency={currency}
      decimalSeparator={decimalSeparator}
    >
      <ChoiceChips
        choices={estimateMinor > 0 ? [{ text: `In full · ${formatMoney(estimateMinor)}` }] : []}
        onChoose={enterEstimate}
      />
    </FormMoneyField>
  );
}
