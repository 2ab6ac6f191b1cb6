import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStoreValue } from '../../context/StoreContext.js';
import { hasListFilter } from '../../domain/claimList.js';
import { contentColumn, sizes, spacing } from '../../theme/index.js';
import HistoryNotice from '../shared/notices/HistoryNotice.js';
import ClaimRow from './ClaimRow.js';
import ListOptionPills from './ListOptionPills.js';
import ListTotals from './ListTotals.js';
import { QueryContext } from './MatchLines.js';
import NoResultsPanel from './NoResultsPanel.js';

const renderClaim = ({ item }) => <ClaimRow claim={item} />;

/** The pills and the totals scroll with the rows, so that a small screen keeps room for claims. */
function ClaimList({ claims, totals, listOptions }) {
  const isHistoryLoaded = useStoreValue((state) => state.historyStatus === 'loaded');
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [listOptions]);

  const header = (
    <View style={styles.header}>
      <ListOptionPills />
      <HistoryNotice consequence="This list is not complete yet." />
      <ListTotals {...totals} isAnnounced={hasListFilter(listOptions)} />
    </View>
  );

  return (
    <QueryContext value={listOptions.query}>
      <FlatList
        ref={listRef}
        testID="claim-list"
        data={claims}
        renderItem={renderClaim}
        initialNumToRender={7}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        ListEmptyComponent={isHistoryLoaded ? <NoResultsPanel listOptions={listOptions} /> : null}
        contentContainerStyle={styles.list}
      />
    </QueryContext>
  );
}

export default memo(ClaimList);

const styles = StyleSheet.create({
  list: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.floatingClearance,
  },
  header: { gap: spacing.sm },
});
