import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/index.js';
import TouchTarget from '../buttons/TouchTarget.js';
import AppText from '../display/AppText.js';
import Icon from '../display/Icon.js';
import LabeledValue from '../layout/LabeledValue.js';

/**
 * `subtitle` is plain text, and `children` are richer content below the title. `value` sits beside
 * the text and moves below it when it does not fit. Without `onPress` the row is static; without
 * `label` a screen reader reads its text.
 */
export default function ListRow({
  leading,
  title,
  titleColor,
  titleLineCount = 3,
  subtitle,
  value,
  hasChevron = false,
  style,
  children,
  ...pressableProps
}) {
  const content = (
    <>
      {leading}
      <LabeledValue value={value} style={styles.main}>
        {title && (
          <AppText variant="strong" color={titleColor} numberOfLines={titleLineCount}>
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText variant="caption" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
        {children}
      </LabeledValue>
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.placeholder} />}
    </>
  );

  if (!pressableProps.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <TouchTarget style={[styles.row, style]} {...pressableProps}>
      {content}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  main: { flex: 1 },
});
