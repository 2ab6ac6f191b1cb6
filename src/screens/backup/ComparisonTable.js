import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import SectionCard from '../../components/layout/SectionCard.js';
import RowGroup from '../../components/lists/RowGroup.js';
import { useToday } from '../../context/TodayContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { spacing } from '../../theme/index.js';
import { convertToCalendarDate, formatDate } from '../../utils/calendarDate.js';

/**
 * Each side is `{ claimCount, lastChangeAt, settings }`. `phone` is null if it is unreadable.
 * `isStacked` puts a row's label above its two values.
 */
export default function ComparisonTable({ backup, phone, isStacked }) {
  const { formatQuantity } = useNumberFormat();
  const today = useToday();

  function formatLastChange({ lastChangeAt }) {
    if (!lastChangeAt) return 'None';
    const date = convertToCalendarDate(lastChangeAt);
    return date === today ? 'Today' : formatDate(date);
  }

  const rows = [
    ['Claims', ({ claimCount }) => formatQuantity(claimCount)],
    ['Last change', formatLastChange],
    ['Currency', ({ settings }) => settings.currency],
  ].map(([label, formatSide]) => [
    label,
    formatSide(backup),
    phone ? formatSide(phone) : 'Unknown',
  ]);

  return (
    <SectionCard isFlush>
      <RowGroup>
        <View aria-hidden style={styles.row}>
          {!isStacked && <View style={styles.label} />}
          <AppText variant="overline" style={styles.value}>
            Backup
          </AppText>
          <AppText variant="overline" style={styles.value}>
            This phone
          </AppText>
        </View>
        {rows.map(([label, backupText, phoneText]) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: backup ${backupText}, this phone ${phoneText}`}
            style={styles.row}
          >
            <AppText variant="caption" style={isStacked ? styles.stackedLabel : styles.label}>
              {label}
            </AppText>
            <AppText variant="heading" style={styles.value}>
              {backupText}
            </AppText>
            <AppText style={styles.value}>{phoneText}</AppText>
          </View>
        ))}
      </RowGroup>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { width: 84 },
  stackedLabel: { width: '100%' },
  value: { flex: 1 },
});
