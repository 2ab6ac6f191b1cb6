import { memo } from 'react';
import { StyleSheet } from 'react-native';
import FormSwitchRow from '../../components/fields/FormSwitchRow.js';
import SectionCard from '../../components/layout/SectionCard.js';
import { spacing } from '../../theme/index.js';

function ResolvedCard({ form }) {
  return (
    <SectionCard style={styles.card}>
      <FormSwitchRow
        form={form}
        name="resolved"
        label="Resolved"
        hint="Not counted in the estimate."
      />
    </SectionCard>
  );
}

export default memo(ResolvedCard);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
