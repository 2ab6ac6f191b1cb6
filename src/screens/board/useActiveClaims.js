import { useStoreValue } from '../../context/StoreContext.js';
import useFocusedValue from '../shared/frames/useFocusedValue.js';

/** Returns the active claims as of the last time that this screen was in front. */
export default function useActiveClaims() {
  const activeClaims = useStoreValue((state) => state.activeClaims);
  return useFocusedValue(activeClaims);
}
