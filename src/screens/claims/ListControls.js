import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/buttons/IconButton.js';
import AppText from '../../components/display/AppText.js';
import Icon from '../../components/display/Icon.js';
import BoxedInput from '../../components/fields/BoxedInput.js';
import PickerPill from '../../components/fields/PickerPill.js';
import WrapRow from '../../components/layout/WrapRow.js';
import { useActions, useStoreValue } from '../../context/StoreContext.js';
import { DEFAULT_LIST_OPTIONS, FILTER_LABELS } from '../../domain/claimList.js';
import { SORT_LABELS } from '../../domain/ordering.js';
import { contentColumn, spacing } from '../../theme/index.js';
import { formatCount } from '../../utils/quantity.js';

const ListOptionPill = memo(function ListOptionPill({ optionName, ...pillProps }) {
  const { setListOptions } = useActions();
  const value = useStoreValue((state) => state.listOptions[optionName]);
  return (
    <PickerPill
      {...pillProps}
      value={value}
      isActive={value !== DEFAULT_LIST_OPTIONS[optionName]}
      onChange={(chosenValue) => setListOptions({ [optionName]: chosenValue })}
    />
  );
});

const SearchField = memo(function SearchField() {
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
    <BoxedInput
      label="Search"
      placeholder="PRO, BOL, vendor or carrier"
      value={query}
      onChangeText={(text) => setListOptions({ query: text })}
      leading={<Icon name="search" />}
      trailing={query !== '' && clearButton}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
    />
  );
});

export default function ListControls({ resultCount }) {
  return (
    <View style={styles.controls}>
      <SearchField />
      <WrapRow gap={spacing.sm} rowGap={0} style={styles.pills}>
        <ListOptionPill optionName="filterKey" label="Status filter" options={FILTER_LABELS} />
        <ListOptionPill optionName="sortKey" label="Sort" options={SORT_LABELS} prefix="Sort: " />
        <AppText variant="caption" aria-live="polite" style={styles.count}>
          {formatCount(resultCount, 'claim')}
        </AppText>
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { ...contentColumn, gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  clearButton: { marginRight: -spacing.md },
  pills: { alignItems: 'center' },
  count: { flexGrow: 1, textAlign: 'right' },
});
