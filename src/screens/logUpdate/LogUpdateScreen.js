import { useInitialStoreValue } from '../../context/StoreContext.js';
import { selectClaim } from '../../store/state.js';
import EditEntryForm from './EditEntryForm.js';
import NewUpdateForm from './NewUpdateForm.js';

/** Route parameters: `claimId`, and `entry` to edit it or `isActionDone` to log the next action as done. */
export default function LogUpdateScreen({ route }) {
  const { claimId, entry, isActionDone = false } = route.params;
  const claim = useInitialStoreValue((state) => selectClaim(state, claimId));
  return entry ? (
    <EditEntryForm claim={claim} entry={entry} />
  ) : (
    <NewUpdateForm claim={claim} isActionDone={isActionDone} />
  );
}
