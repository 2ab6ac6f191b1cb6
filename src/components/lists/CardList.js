import { FlatList, StyleSheet, View } from 'react-native';
import { colors, contentColumn, radii, spacing } from '../../theme/index.js';
import RowDivider from './RowDivider.js';

/** A virtualized list drawn as one card, below `header`. `getKey` defaults to an item's `key` or `id`. */
export default function CardList({
  items,
  getKey,
  renderRow,
  header,
  hasDividers = false,
  initialRowCount = 20,
}) {
  const renderItem = ({ item, index }) => (
    <View
      style={[styles.row, index === 0 && styles.first, index === items.length - 1 && styles.last]}
    >
      {hasDividers && index > 0 && <RowDivider />}
      {renderRow(item, index)}
    </View>
  );

  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      initialNumToRender={initialRowCount}
      windowSize={7}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, padding: spacing.lg },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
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
