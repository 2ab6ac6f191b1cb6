import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import TopBarButton from '../../components/buttons/TopBarButton.js';
import useKeyboardVisibility from '../../components/layout/useKeyboardVisibility.js';
import { useAllClaims, useStoreValue } from '../../context/StoreContext.js';
import { hasAnyClaim } from '../../store/state.js';
import useListedClaims from '../shared/claims/useListedClaims.js';
import TabScreenFrame from '../shared/frames/TabScreenFrame.js';
import NoClaimsPanel from '../shared/notices/NoClaimsPanel.js';
import ClaimList from './ClaimList.js';
import ListControls from './ListControls.js';

/** Ignores changes while another screen is in front, so that an edit there sorts nothing here. */
function useFocusedValue(value) {
  const isFocused = useIsFocused();
  const [cachedValue, setCachedValue] = useState(value);
  if (isFocused && value !== cachedValue) setCachedValue(value);
  return cachedValue;
}

export default function ClaimsScreen({ navigation }) {
  const hasClaims = useStoreValue(hasAnyClaim);
  // Deferred, so that a keystroke is echoed in its own frame and the rows follow.
  const listOptions = useDeferredValue(useStoreValue((state) => state.listOptions));
  const { listedClaims } = useListedClaims(useFocusedValue(useAllClaims()), listOptions);
  const isKeyboardVisible = useKeyboardVisibility();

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
      // The button would cover Clear Filters, or the few rows that fit above the keyboard.
      hasNewClaimButton={listedClaims.length > 0 && !isKeyboardVisible}
    >
      {hasClaims ? (
        <>
          <ListControls resultCount={listedClaims.length} />
          <ClaimList claims={listedClaims} listOptions={listOptions} />
        </>
      ) : (
        <NoClaimsPanel />
      )}
    </TabScreenFrame>
  );
}
