import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import TopBarButton from '../../components/TopBarButton.js';
import { useAllClaims, useStoreValue } from '../../context/StoreContext.js';
import { hasAnyClaim } from '../../store/state.js';
import { contentColumn, sizes, spacing } from '../../theme/index.js';
import HistoryNotice from '../shared/HistoryNotice.js';
import NoClaimsPanel from '../shared/NoClaimsPanel.js';
import TabScreenFrame from '../shared/TabScreenFrame.js';
import useListedClaims from '../shared/useListedClaims.js';
import ClaimRow from './ClaimRow.js';
import ListControls from './ListControls.js';
import NoResultsPanel from './NoResultsPanel.js';

const renderClaim = ({ item }) => <ClaimRow claim={item} />;

/** Ignores changes while another screen is in front, so that an edit there sorts nothing here. */
function useFocusedValue(value) {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(value);
  if (isFocused && value !== heldValue) setHeldValue(value);
  return heldValue;
}

function ClaimList() {
  const listOptions = useStoreValue((state) => state.listOptions);
  const isHistoryLoaded = useStoreValue((state) => state.historyStatus === 'loaded');
  const { listedClaims } = useListedClaims(useFocusedValue(useAllClaims()), listOptions);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [listOptions]);

  return (
    <>
      <ListControls listOptions={listOptions} resultCount={listedClaims.length} />
      <FlatList
        ref={listRef}
        testID="claim-list"
        data={listedClaims}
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
    </>
  );
}

export default function ClaimsScreen({ navigation }) {
  const hasClaims = useStoreValue(hasAnyClaim);
  return (
    <TabScreenFrame
      title="Claims"
      trailing={
        <TopBarButton
          title="Export"
          icon="share-outline"
          onPress={() => navigation.navigate('Export')}
        />
      }
      hasNewClaimButton={hasClaims}
    >
      {hasClaims ? <ClaimList /> : <NoClaimsPanel />}
    </TabScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.floatingClearance,
  },
});
