import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import IconButton from '../../components/buttons/IconButton.js';
import Icon from '../../components/display/Icon.js';
import BoxedInput from '../../components/fields/BoxedInput.js';
import { useActions, useStoreValue } from '../../context/StoreContext.js';
import { contentColumn, spacing } from '../../theme/index.js';

// Above this scale a narrow field would clip the long placeholder.
const MAX_HINT_FONT_SCALE = 1.2;

function SearchField() {
  const { fontScale } = useWindowDimensions();
  const { setListOptions } = useActions();
  const query = useStoreValue((state) => state.listOptions.query);

  const clearButton = (
    <IconButton
      icon="close-circle"
      size={20}
      label="Clear search"
      onPress={() => setListOptions({ query: '' })}
      style={styles.clearButton}
    />
  );

  return (
    <View style={styles.frame}>
      <BoxedInput
        label="Search"
        placeholder={fontScale > MAX_HINT_FONT_SCALE ? 'Search' : 'PRO, name, item or note'}
        value={query}
        onChangeText={(text) => setListOptions({ query: text })}
        leading={<Icon name="search" />}
        trailing={query !== '' && clearButton}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
      />
    </View>
  );
}

export default memo(SearchField);

const styles = StyleSheet.create({
  frame: { ...contentColumn, padding: spacing.lg, paddingBottom: spacing.sm },
  clearButton: { marginRight: -spacing.md },
});
