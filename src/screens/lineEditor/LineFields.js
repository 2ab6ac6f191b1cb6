import FormMoneyField from '../../components/fields/FormMoneyField.js';
import FormSelectField from '../../components/fields/FormSelectField.js';
import FormTextField, { IDENTIFIER_INPUT_PROPS } from '../../components/fields/FormTextField.js';
import ColumnRow from '../../components/layout/ColumnRow.js';
import SectionCard from '../../components/layout/SectionCard.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { deriveReceivedText } from '../../domain/forms/lineItemForm.js';
import { CONDITION_LABELS } from '../../domain/lineItems.js';
import QuantityFields from './QuantityFields.js';

/** `shortageSwitch` is shown below the quantities. */
export default function LineFields({ form, shortageSwitch }) {
  const { currency, decimalSeparator } = useNumberFormat();

  function updateReceived() {
    const receivedText = deriveReceivedText(form.getValues(), decimalSeparator);
    form.setValue('qtyReceived', receivedText, { shouldDirty: true });
  }

  return (
    <>
      <SectionCard>
        <FormTextField form={form} name="description" label="Description" nextName="sku" />
        <ColumnRow minColumnWidth={120}>
          <FormTextField
            form={form}
            name="sku"
            label="SKU"
            nextName="qtyShipped"
            {...IDENTIFIER_INPUT_PROPS}
          />
          <FormSelectField
            form={form}
            name="condition"
            label="Condition"
            options={CONDITION_LABELS}
            onSelected={updateReceived}
          />
        </ColumnRow>
      </SectionCard>
      <SectionCard>
        <QuantityFields form={form} onShippedEdited={updateReceived} />
        {shortageSwitch}
        <FormMoneyField
          form={form}
          name="unitValueText"
          label="Unit value"
          currency={currency}
          decimalSeparator={decimalSeparator}
        />
      </SectionCard>
    </>
  );
}
