import { useDeferredValue } from 'react';
import TopBarButton from '../../components/buttons/TopBarButton.js';
import useKeyboardVisibility from '../../components/layout/useKeyboardVisibility.js';
import { useAllClaims, useStoreValue } from '../../context/StoreContext.js';
import { hasListFilter } from '../../domain/claimList.js';
import { hasAnyClaim } from '../../store/state.js';
import useListedClaims from '../shared/claims/useListedClaims.js';
import TabScreenFrame from '../shared/frames/TabScreenFrame.js';
import useFocusedValue from '../shared/frames/useFocusedValue.js';
import NoClaimsPanel from '../shared/notices/NoClaimsPanel.js';
import ClaimList from './ClaimList.js';
import SearchField from './SearchField.js';

export default function ClaimsScreen({ navigation }) {
  const hasClaims = useStoreValue(hasAnyClaim);
  // Deferred, so that a keystroke is echoed in its own frame and the rows follow.
  const listOptions = useDeferredValue(useStoreValue((state) => state.listOptions));
  const { listedClaims, totals } = useListedClaims(useFocusedValue(useAllClaims()), listOptions);
  const isKeyboardVisible = useKeyboardVisibility();

  return (
    <TabScreenFrame
      title="Claims"
      trailing={
        <TopBarButton
          title="Export"
          icon="share-outline"
          onPress={() =>
            navigation.navigate('Export', {
              scope: hasListFilter(listOptions) ? 'filtered' : 'all',
            })
          }
        />
      }
      // The button would cover Clear Filters, or the few rows that fit above the keyboard.
      hasNewClaimButton={listedClaims.length > 0 && !isKeyboardVisible}
    >
      {hasClaims ? (
        <>
          <SearchField />
          <ClaimList claims={listedClaims} totals={totals} listOptions={listOptions} />
        </>
      ) : (
        <NoClaimsPanel />
      )}
    </TabScreenFrame>
  );
}
