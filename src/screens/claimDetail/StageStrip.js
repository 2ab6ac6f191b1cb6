import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import { useToday } from '../../context/TodayContext.js';
import { listStages } from '../../domain/outcome.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { formatShortDate } from '../../utils/calendarDate.js';

// Three columns cannot stack, so their text follows the system font scale only this far.
const MAX_FONT_SCALE = 1.3;

export default function StageStrip({ claim }) {
  const today = useToday();

  const describeStage = ({ date }) => (date ? formatShortDate(date, today) : 'No date');
  const stages = listStages(claim);
  const label = stages
    .map((stage) => `${stage.label}: ${stage.isReached ? describeStage(stage) : 'no'}`)
    .join('. ');

  return (
    <View accessible role="img" aria-label={label} style={styles.strip}>
      {stages.map((stage) => (
        <View key={stage.label} style={styles.stage}>
          <View style={[styles.bar, stage.isReached && styles.reachedBar]} />
          <AppText
            variant="captionStrong"
            color={!stage.isReached && colors.placeholder}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {stage.label}
          </AppText>
          {stage.isReached && (
            <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {describeStage(stage)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  stage: { flex: 1 },
  bar: { height: 6, marginBottom: 6, backgroundColor: colors.divider, borderRadius: radii.pill },
  reachedBar: { backgroundColor: colors.progress },
});
