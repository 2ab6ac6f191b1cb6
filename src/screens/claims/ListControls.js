import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import BoxedInput from '../../components/fields/BoxedInput.js';
import OptionPicker from '../../components/fields/OptionPicker.js';
import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import WrapRow from '../../components/WrapRow.js';
import { useActions } from '../../context/StoreContext.js';
import { FILTER_LABELS } from '../../domain/claimList.js';
import { SORT_LABELS } from '../../domain/ordering.js';
import { colors, contentColumn, radii, spacing } from '../../theme/index.js';
import { formatCount } from '../../utils/quantity.js';

function PickerPill({ text, isActive = false, ...pickerProps }) {
  const color = isActive ? colors.primary : colors.text;
  return (
    <OptionPicker {...pickerProps}>
      <View style={[styles.pill, isActive && styles.activePill]}>
        <AppText variant="label" color={color}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={15} color={color} />
      </View>
    </OptionPicker>
  );
}

export default function ListControls({ listOptions, resultCount }) {
  const { setListOptions } = useActions();
  const { query, filterKey, sortKey } = listOptions;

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
    <View style={styles.controls}>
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
      <WrapRow gap={spacing.sm} rowGap={0} style={styles.pills}>
        <PickerPill
          label="Status filter"
          text={FILTER_LABELS[filterKey]}
          isActive={filterKey !== 'all'}
          options={FILTER_LABELS}
          value={filterKey}
          onChange={(value) => setListOptions({ filterKey: value })}
        />
        <PickerPill
          label="Sort"
          text={`Sort: ${SORT_LABELS[sortKey]}`}
          options={SORT_LABELS}
          value={sortKey}
          onChange={(value) => setListOptions({ sortKey: value })}
        />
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
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    marginVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
  activePill: { backgroundColor: colors.primaryWash, borderColor: colors.primary },
  count: { flexGrow: 1, textAlign: 'right' },
});
