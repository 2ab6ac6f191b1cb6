import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import FormSwitchRow from '../../components/fields/FormSwitchRow.js';
import SectionCard from '../../components/layout/SectionCard.js';
import { canIncludeShortage } from '../../domain/forms/lineItemForm.js';
import { listPartnerLines } from '../../domain/uncountedUnits.js';
import { spacing } from '../../theme/index.js';
import useResolveQuestion from './useResolveQuestion.js';

/** A new line gets a question in place of the switch. With a partner, it would count units twice. */
function hasShortageSwitch(savedLine, otherLineItems) {
  if (!savedLine || !canIncludeShortage(savedLine)) return false;
  return (
    savedLine.includesShortage || listPartnerLines(savedLine, 'short', otherLineItems).length === 0
  );
}

export default function LineSwitches({ form, validateValues, savedLine, otherLineItems }) {
  const confirmResolved = useResolveQuestion(form, validateValues);
  const isShortagePossible = useWatch({
    control: form.control,
    compute: (values) => canIncludeShortage(validateValues(values).fields),
  });

  return (
    <SectionCard style={styles.card}>
      {isShortagePossible && hasShortageSwitch(savedLine, otherLineItems) && (
        <FormSwitchRow
          form={form}
          name="includesShortage"
          label="Also count missing units"
          hint="Adds Shipped minus Received."
        />
      )}
      <FormSwitchRow
        form={form}
        name="resolved"
        label="Resolved"
        hint="Not counted in the estimate."
        onToggled={(isResolved) => isResolved && confirmResolved()}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
