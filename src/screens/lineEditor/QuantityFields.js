import { useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import ChoiceChips from '../../components/fields/ChoiceChips.js';
import FieldMessage from '../../components/fields/FieldMessage.js';
import FormTextField from '../../components/fields/FormTextField.js';
import ColumnRow from '../../components/layout/ColumnRow.js';
import { useDependencies } from '../../context/DependenciesContext.js';
import { buildAllRejectedValues } from '../../domain/forms/lineItemForm.js';
import { QUANTITY_NAMES } from '../../domain/lineItems.js';
import { spacing } from '../../theme/index.js';
import { reformatQuantityText } from '../../utils/quantity.js';
import useIsCompactLayout from './useIsCompactLayout.js';

const RECEIVED_HINT = 'Received counts everything that reached your dock, even what you refused.';
const REJECTED_HINTS = {
  damaged: 'Put the damaged units in Rejected, even if you kept them.',
  rejected: 'Put the refused units in Rejected.',
  short: 'Damaged units go in Rejected.',
};

/** Three columns are too narrow for messages, which are shown below the row. */
function QuantityErrors({ form }) {
  const { errors } = useFormState({ control: form.control, name: QUANTITY_NAMES });
  return QUANTITY_NAMES.filter((name) => errors[name]).map((name) => (
    <FieldMessage key={name} message={errors[name].message} />
  ));
}

export default function QuantityFields({ form, onShippedEdited }) {
  const { decimalSeparator } = useDependencies();
  const condition = useWatch({ control: form.control, name: 'condition' });
  const isCompact = useIsCompactLayout();
  const rowRef = useRef(null);
  const sharedProps = {
    form,
    keyboardType: 'number-pad',
    selectTextOnFocus: true,
    formatText: (text) => reformatQuantityText(text, decimalSeparator),
    ...(!isCompact && { isErrorHidden: true, scrollTargetRef: rowRef }),
  };

  async function rejectAllUnits() {
    if (!(await form.trigger('qtyShipped', { shouldFocus: true }))) return;
    const { qtyReceived, qtyRejected } = buildAllRejectedValues(form.getValues(), decimalSeparator);
    form.setValue('qtyReceived', qtyReceived, { shouldDirty: true });
    form.setValue('qtyRejected', qtyRejected, { shouldDirty: true });
  }

  const inputs = [
    <FormTextField
      key="qtyShipped"
      {...sharedProps}
      name="qtyShipped"
      label="Shipped"
      nextName="qtyReceived"
      onTextEdited={onShippedEdited}
    />,
    <FormTextField
      key="qtyReceived"
      {...sharedProps}
      name="qtyReceived"
      label="Received"
      nextName="qtyRejected"
      onTextEdited={() => form.setValue('isReceivedCustom', true)}
    />,
    <FormTextField
      key="qtyRejected"
      {...sharedProps}
      name="qtyRejected"
      label="Rejected"
      nextName="unitValueText"
      placeholder="0"
    />,
  ];

  return (
    <View style={styles.group}>
      {isCompact ? (
        inputs
      ) : (
        <View ref={rowRef} collapsable={false} style={styles.group}>
          <ColumnRow minColumnWidth={76} gap={spacing.sm}>
            {inputs}
          </ColumnRow>
          <QuantityErrors form={form} />
        </View>
      )}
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
