import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import TextButton from '../../components/buttons/TextButton.js';
import TouchTarget from '../../components/buttons/TouchTarget.js';
import AppText from '../../components/display/AppText.js';
import FormTextField, { IDENTIFIER_INPUT_PROPS } from '../../components/fields/FormTextField.js';
import ColumnRow from '../../components/layout/ColumnRow.js';
import TitledSection from '../../components/layout/TitledSection.js';
import { OPTIONAL_FIELD_NAMES } from '../../domain/forms/claimForm.js';
import { spacing } from '../../theme/index.js';
import FormDateField from '../shared/forms/FormDateField.js';

/** Starts collapsed unless it holds a value, and stays expanded while it holds an error. */
export default function OptionalSection({ form }) {
  const { errors } = useFormState({ control: form.control, name: OPTIONAL_FIELD_NAMES });
  const hasError = OPTIONAL_FIELD_NAMES.some((name) => errors[name]);
  const [isExpanded, setIsExpanded] = useState(() =>
    form.getValues(OPTIONAL_FIELD_NAMES).some(Boolean),
  );
  if (hasError && !isExpanded) setIsExpanded(true);

  const toggleButton = !hasError && (
    <TextButton
      title={isExpanded ? 'Hide' : 'Show'}
      aria-expanded={isExpanded}
      accessibilityHint="More for the carrier’s form"
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.toggle}
    />
  );

  return (
    <TitledSection title="More for the carrier’s form" action={toggleButton}>
      {!isExpanded && (
        <TouchTarget onPress={() => setIsExpanded(true)} style={styles.summary}>
          <AppText variant="caption">
            Optional: your reference, where and when it shipped, the day the problem was found, and
            the weight.
          </AppText>
        </TouchTarget>
      )}
      {/* Hidden fields stay mounted, because a failed Save focuses the first invalid one. */}
      <View style={isExpanded ? styles.fields : styles.hidden}>
        <FormTextField
          form={form}
          name="referenceNumber"
          label="Your reference"
          nextName="origin"
          hint="A purchase order or your own claim number. Printed in the packet."
          {...IDENTIFIER_INPUT_PROPS}
        />
        <FormTextField
          form={form}
          name="origin"
          label="Shipped from"
          nextName="weight"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <View style={styles.dates}>
          <ColumnRow minColumnWidth={150}>
            <FormDateField
              form={form}
              name="shipDate"
              label="Ship date"
              isClearable
              onChanged={() => form.trigger('shipDate')}
            />
            <FormDateField
              form={form}
              name="discoveredDate"
              label="Discovered on"
              isClearable
              onChanged={() => form.trigger('discoveredDate')}
            />
          </ColumnRow>
          <AppText variant="caption">Discovered on is for a problem found after delivery.</AppText>
        </View>
        <FormTextField
          form={form}
          name="weight"
          label="Weight of affected goods"
          hint="With its unit, such as 310 lb."
          autoCapitalize="none"
          autoCorrect={false}
        />
      </View>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  toggle: { justifyContent: 'flex-end' },
  // Extends through the card's padding, so that the whole card takes the tap.
  summary: { margin: -spacing.lg, padding: spacing.lg },
  fields: { gap: spacing.md },
  hidden: { display: 'none' },
  dates: { gap: spacing.xs },
});
