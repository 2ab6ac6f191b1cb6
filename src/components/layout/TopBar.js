import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, contentColumn, sizes, spacing } from '../../theme/index.js';
import AppText from '../display/AppText.js';

/** A tab's bar (`isLarge`) has a large leading title; a pushed screen's has a centered one. */
export default function TopBar({ title, isLarge = false, leading, trailing }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.content}>
        {isLarge ? leading : <View style={styles.side}>{leading}</View>}
        <AppText
          role="heading"
          variant={isLarge ? 'barLargeTitle' : 'barTitle'}
          color={colors.inverseText}
          numberOfLines={isLarge ? 1 : 2}
          isCentered={!isLarge}
        >
          {title}
        </AppText>
        <View style={[styles.side, styles.trailing]}>{trailing}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.topBar },
  content: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.topBar,
    paddingHorizontal: spacing.lg,
  },
  side: { flex: 1, minWidth: 64, alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
});
