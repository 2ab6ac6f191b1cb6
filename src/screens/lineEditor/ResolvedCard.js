import { StyleSheet } from 'react-native';
import FormSwitchRow from '../../components/fields/FormSwitchRow.js';
import SectionCard from '../../components/layout/SectionCard.js';
import { spacing } from '../../theme/index.js';
import useResolveQuestion from './useResolveQuestion.js';

export default function ResolvedCard({ form, validateValues }) {
  const confirmResolved = useResolveQuestion(form, validateValues);
  return (
    <SectionCard style={styles.card}>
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
