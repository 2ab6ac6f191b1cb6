import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import ChoiceChips from '../../components/fields/ChoiceChips.js';
import FieldMessage from '../../components/fields/FieldMessage.js';
import FormTextField from '../../components/fields/FormTextField.js';
import ColumnRow from '../../components/layout/ColumnRow.js';
import { QUANTITY_NAMES } from '../../domain/forms/lineItemForm.js';
import { spacing } from '../../theme/index.js';

const RECEIVED_HINT = 'Received counts everything that reached your dock, even what you refused.';
const REJECTED_HINTS = {
  damaged: 'Put the damaged units in Rejected, even if you kept them.',
  rejected: 'Put the refused units in Rejected.',
  short: 'Damaged units go in Rejected.',
};

/** The three columns are too narrow for messages, which are shown below the row. */
function QuantityErrors({ form }) {
  const { errors } = useFormState({ control: form.control, name: QUANTITY_NAMES });
  return QUANTITY_NAMES.filter((name) => errors[name]).map((name) => (
    <FieldMessage key={name} message={errors[name].message} />
  ));
}

export default function QuantityFields({ form, onShippedEdited }) {
  const condition = useWatch({ control: form.control, name: 'condition' });
  const sharedProps = {
    form,
    keyboardType: 'number-pad',
    selectTextOnFocus: true,
    isErrorHidden: true,
  };

  async function rejectAllUnits() {
    if (!(await form.trigger('qtyShipped', { shouldFocus: true }))) return;
    const shippedText = form.getValues('qtyShipped');
    form.setValue('isReceivedCustom', false);
    form.setValue('qtyReceived', shippedText, { shouldDirty: true });
    form.setValue('qtyRejected', shippedText, { shouldDirty: true });
  }

  return (
    <View style={styles.group}>
      <ColumnRow minColumnWidth={76} gap={spacing.sm}>
        <FormTextField
          {...sharedProps}
          name="qtyShipped"
          label="Shipped"
          nextName="qtyReceived"
          onTextEdited={onShippedEdited}
        />
        <FormTextField
          {...sharedProps}
          name="qtyReceived"
          label="Received"
          nextName="qtyRejected"
          onTextEdited={() => form.setValue('isReceivedCustom', true)}
        />
        <FormTextField
          {...sharedProps}
          name="qtyRejected"
          label="Rejected"
          nextName="unitValueText"
          placeholder="0"
        />
      </ColumnRow>
      <QuantityErrors form={form} />
      <AppText variant="caption">
        {RECEIVED_HINT} {REJECTED_HINTS[condition]}
      </AppText>
      {condition !== 'short' && (
        <ChoiceChips
          icon="layers-outline"
          choices={[{ text: 'All of them' }]}
          onChoose={rejectAllUnits}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
