import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import SectionCard from '../layout/SectionCard.js';
import AppText from './AppText.js';
import Metric from './Metric.js';

/** A card with one key figure. Tiles share the width of a WrapRow, and stack when they do not fit. */
export default function MetricTile({ label, value, caption }) {
  return (
    <SectionCard style={styles.tile}>
      <Metric label={label} value={value} />
      {caption && <AppText variant="caption">{caption}</AppText>}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, maxWidth: '100%', gap: spacing.xxs, paddingRight: spacing.xs },
});
