import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { createAppStore } from '../store/createAppStore.js';
import { combineClaims, selectClaim } from '../store/state.js';
import createRequiredContext from './createRequiredContext.js';
import { useDependencies } from './DependenciesContext.js';

const [StoreContext, useAppStore] = createRequiredContext('StoreProvider');

export function StoreProvider({ children }) {
  const dependencies = useDependencies();
  const [appStore] = useState(() => createAppStore(dependencies));

  useEffect(() => {
    const { loadStartupData, flushUnsavedClaimWrite } = appStore.actions;
    loadStartupData();
    // Timers stop in the background, where the system may kill the app.
    const subscription = AppState.addEventListener('change', flushUnsavedClaimWrite);
    return () => subscription.remove();
  }, [appStore]);

  return <StoreContext value={appStore}>{children}</StoreContext>;
}

export function useActions() {
  return useAppStore().actions;
}

/** Renders again only when the selected value changes. */
export function useStoreValue(selectValue) {
  return useStore(useAppStore().store, selectValue);
}

/** Returns the selected value as of the first render, without subscribing to it. */
export function useInitialStoreValue(selectValue) {
  const { store } = useAppStore();
  return useState(() => selectValue(store.getState()))[0];
}

export function useSettings() {
  return useStoreValue((state) => state.settings);
}

export function useAllClaims() {
  const activeClaims = useStoreValue((state) => state.activeClaims);
  const historyClaims = useStoreValue((state) => state.historyClaims);
  return useMemo(
    () => combineClaims({ activeClaims, historyClaims }),
    [activeClaims, historyClaims],
  );
}

/** Keeps the last version of a deleted claim, which its screen shows while it animates out. */
export function useClaim(claimId) {
  const claim = useStoreValue((state) => selectClaim(state, claimId));
  const [lastClaim, setLastClaim] = useState(claim);
  if (claim && claim !== lastClaim) setLastClaim(claim);
  return claim ?? lastClaim;
}
