import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import useIsLargeText from '../../components/layout/useIsLargeText.js';
import { useToday } from '../../context/TodayContext.js';
import { listStages } from '../../domain/outcome.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { formatShortDate } from '../../utils/calendarDate.js';

export default function StageStrip({ claim }) {
  const today = useToday();
  const isLargeText = useIsLargeText();

  const describeStage = ({ date }) => (date ? formatShortDate(date, today) : 'No date');
  const stages = listStages(claim);
  const label = stages
    .map((stage) => `${stage.label}: ${stage.isReached ? describeStage(stage) : 'no'}`)
    .join('. ');

  const renderBar = (stage) => (
    <View
      key={stage.label}
      style={[styles.column, styles.bar, stage.isReached && styles.reachedBar]}
    />
  );
  const renderText = (stage) => (
    <View key={stage.label} style={isLargeText ? styles.line : styles.column}>
      <AppText variant="captionStrong" color={!stage.isReached && colors.placeholder}>
        {stage.label}
      </AppText>
      {stage.isReached && <AppText variant="caption">{describeStage(stage)}</AppText>}
    </View>
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.strip}>
      <View style={styles.row}>{stages.map(renderBar)}</View>
      {isLargeText ? (
        stages.filter(({ isReached }) => isReached).map(renderText)
      ) : (
        <View style={styles.row}>{stages.map(renderText)}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 6, marginTop: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  bar: { height: 6, backgroundColor: colors.divider, borderRadius: radii.pill },
  reachedBar: { backgroundColor: colors.progress },
});
