import { useActions } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import useGuardedAction from '../shared/forms/useGuardedAction.js';

/** Returns `shareDamagedFile(name)`. Without `name`, it shares the file that is still in use. */
export default function useDamagedFileSharing() {
  const { shareDamagedFile } = useActions();
  const { reportFailure } = useToast();
  const { runAction } = useGuardedAction((error) =>
    reportFailure('Couldn’t open the share sheet. Try again.', error),
  );
  return (name) => runAction(() => shareDamagedFile(name));
}
