import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../theme/index.js';
import TouchTarget from '../buttons/TouchTarget.js';
import AppText from '../display/AppText.js';
import Icon from '../display/Icon.js';
import WrapRow from '../layout/WrapRow.js';

/**
 * One-tap values below a field. Each of `choices` has a `text`, may have `isSelected`, and is
 * passed to `onChoose`. With `isScrollable` the chips stay on one line; otherwise they wrap.
 */
export default function ChoiceChips({ icon, choices, isScrollable = false, onChoose }) {
  if (choices.length === 0) return null;

  const chips = choices.map((choice) => {
    const color = choice.isSelected ? colors.inverseText : tones.info.text;
    return (
      <TouchTarget
        key={choice.text}
        label={choice.text}
        {...(choice.isSelected !== undefined && {
          role: 'radio',
          'aria-checked': choice.isSelected,
        })}
        onPress={() => onChoose(choice)}
      >
        <View style={[styles.chip, choice.isSelected && styles.selectedChip]}>
          {icon && <Icon name={icon} size={17} color={color} />}
          <AppText variant="label" color={color} numberOfLines={1}>
            {choice.text}
          </AppText>
        </View>
      </TouchTarget>
    );
  });

  if (!isScrollable) {
    return (
      <WrapRow gap={spacing.sm} rowGap={0}>
        {chips}
      </WrapRow>
    );
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends through the card's padding, so that chips scroll to its edge.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: 280,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    backgroundColor: colors.primaryBackground,
    borderRadius: radii.pill,
  },
  selectedChip: { backgroundColor: colors.primary },
});
