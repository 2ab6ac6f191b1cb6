import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '../../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

export default function ToneChip({ text, icon, tone = 'neutral', hasChevron = false }) {
  const { text: color, tint } = tones[tone];
  return (
    <View style={[styles.chip, hasChevron && styles.control, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant={hasChevron ? 'captionStrong' : 'chip'} color={color} numberOfLines={2}>
        {text}
      </AppText>
      {hasChevron && <Icon name="chevron-down" size={15} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 12,
  },
  control: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: 18 },
});
