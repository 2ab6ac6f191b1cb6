import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme/index.js';
import { formatDate } from '../../utils/calendarDate.js';
import AppText from './AppText.js';
import IconTile from './IconTile.js';

export default function DateBadge({ date, isLate }) {
  if (!date) return <IconTile name="flag-outline" tone="neutral" />;

  const { text, tint } = isLate ? tones.danger : tones.neutral;
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <AppText variant="overline" color={text}>
        {formatDate(date, 'MMM')}
      </AppText>
      <AppText variant="heading" color={text}>
        {formatDate(date, 'd')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', minWidth: 44, padding: spacing.xs, borderRadius: radii.button },
});
