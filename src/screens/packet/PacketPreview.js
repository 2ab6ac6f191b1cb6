import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import { colors, contentColumn, radii, spacing } from '../../theme/index.js';

/**
 * Shows `text` as one card below `header`. It is a list of paragraphs: a 200-line packet is slow to
 * lay out whole, and too tall for one native text view.
 */
export default function PacketPreview({ text, header }) {
  const paragraphs = text.split(/\n{2,}/);

  const renderParagraph = ({ item, index }) => (
    <View
      style={[
        styles.paragraph,
        index === 0 && styles.first,
        index === paragraphs.length - 1 && styles.last,
      ]}
    >
      <AppText variant="detail" selectable>
        {item}
      </AppText>
    </View>
  );

  return (
    <FlatList
      tabIndex={0}
      data={paragraphs}
      renderItem={renderParagraph}
      initialNumToRender={20}
      windowSize={7}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, padding: spacing.lg },
  paragraph: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
