import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStoreValue } from '../../context/StoreContext.js';
import { contentColumn, sizes, spacing } from '../../theme/index.js';
import HistoryNotice from '../shared/notices/HistoryNotice.js';
import ClaimRow from './ClaimRow.js';
import NoResultsPanel from './NoResultsPanel.js';

const renderClaim = ({ item }) => <ClaimRow claim={item} />;

function ClaimList({ claims, listOptions }) {
  const isHistoryLoaded = useStoreValue((state) => state.historyStatus === 'loaded');
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [listOptions]);

  return (
    <FlatList
      ref={listRef}
      testID="claim-list"
      data={claims}
      renderItem={renderClaim}
      initialNumToRender={7}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        isHistoryLoaded ? null : <HistoryNotice consequence="This list is not complete yet." />
      }
      ListEmptyComponent={isHistoryLoaded ? <NoResultsPanel listOptions={listOptions} /> : null}
      contentContainerStyle={styles.list}
    />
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
});
