import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import PickerPill from '../../components/fields/PickerPill.js';
import { useActions, useStoreValue } from '../../context/StoreContext.js';
import { DEFAULT_LIST_OPTIONS, FILTER_LABELS } from '../../domain/claimList.js';
import { SORT_LABELS } from '../../domain/ordering.js';
import { spacing } from '../../theme/index.js';

function ListOptionPill({ optionName, ...pillProps }) {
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
}

/** Scrolls sideways with large text, where a second line would take the space of the rows. */
function ListOptionPills() {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.pills}
    >
      <ListOptionPill optionName="filterKey" label="Status filter" options={FILTER_LABELS} />
      <ListOptionPill optionName="sortKey" label="Sort" options={SORT_LABELS} prefix="Sort: " />
    </ScrollView>
  );
}

export default memo(ListOptionPills);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  pills: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
