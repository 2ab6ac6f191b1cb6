import { useWatch } from 'react-hook-form';
import ChoiceChips from '../../components/fields/ChoiceChips.js';
import FieldMessage from '../../components/fields/FieldMessage.js';
import FormMoneyField from '../../components/fields/FormMoneyField.js';
import FormTextField from '../../components/fields/FormTextField.js';
import SegmentedControl from '../../components/fields/SegmentedControl.js';
import SectionCard from '../../components/layout/SectionCard.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import {
  deriveDirection,
  DIRECTION_LABELS,
  SUGGESTED_LABELS,
} from '../../domain/forms/adjustmentForm.js';
import { hasMinusSign, reformatAmountText, removeMinusSign } from '../../utils/money.js';

export default function AdjustmentFields({ form, isNew, amountWarning }) {
  const { currency, decimalSeparator } = useNumberFormat();
  const [label, direction] = useWatch({ control: form.control, name: ['label', 'direction'] });
  const setFormValue = (name, value) => form.setValue(name, value, { shouldDirty: true });
  const updateDirection = () => setFormValue('direction', deriveDirection(form.getValues()));

  function chooseLabel({ text }) {
    setFormValue('label', text);
    updateDirection();
    form.setFocus('amountText');
  }

  function setCustomDirection(customDirection) {
    form.setValue('isDirectionCustom', true);
    setFormValue('direction', customDirection);
  }

  function chooseDirection(chosenDirection) {
    setCustomDirection(chosenDirection);
    setFormValue('amountText', removeMinusSign(form.getValues('amountText')));
  }

  return (
    <SectionCard>
      <FormTextField
        form={form}
        name="label"
        label="What for"
        isRequired
        nextName="amountText"
        onTextEdited={isNew ? updateDirection : undefined}
      >
        <ChoiceChips
          choices={SUGGESTED_LABELS.map((text) => ({ text, isSelected: text === label }))}
          onChoose={chooseLabel}
        />
      </FormTextField>
      <SegmentedControl
        label="Charge or credit"
        options={DIRECTION_LABELS}
        value={direction}
        onChange={chooseDirection}
      />
      <FormMoneyField
        form={form}
        name="amountText"
        label="Amount"
        isRequired
        currency={currency}
        decimalSeparator={decimalSeparator}
        formatText={(text) => reformatAmountText(removeMinusSign(text), decimalSeparator, currency)}
        onTextEdited={(text) => hasMinusSign(text) && setCustomDirection('subtract')}
      >
        {amountWarning && <FieldMessage tone="warning" message={amountWarning} />}
      </FormMoneyField>
    </SectionCard>
  );
}
