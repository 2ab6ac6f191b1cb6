import { StyleSheet, View } from 'react-native';
import TextButton from '../../components/buttons/TextButton.js';
import AppText from '../../components/display/AppText.js';
import ProgressBar from '../../components/display/ProgressBar.js';
import useAnnouncement from '../../components/feedback/useAnnouncement.js';
import WrapRow from '../../components/layout/WrapRow.js';
import { spacing } from '../../theme/index.js';

/** Takes the place of a footer's buttons while their task runs. */
export default function TaskProgress({ label, percent, onCancel }) {
  const announcementProps = useAnnouncement(label);
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <WrapRow isSpread rowGap={0}>
          <View {...announcementProps} style={styles.label}>
            <AppText variant="strong">{label}</AppText>
          </View>
          <AppText variant="caption">{percent}%</AppText>
        </WrapRow>
        <ProgressBar label={label} value={percent} total={100} />
      </View>
      {onCancel && <TextButton title="Cancel" variant="strong" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: 50 },
  progress: { flex: 1, gap: spacing.sm },
  label: { maxWidth: '100%' },
});
