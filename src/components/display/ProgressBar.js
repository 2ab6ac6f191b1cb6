import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/index.js';

export default function ProgressBar({ label, value, total }) {
  const percent = total === 0 ? 0 : Math.min(100, Math.round((value / total) * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.progress },
});
