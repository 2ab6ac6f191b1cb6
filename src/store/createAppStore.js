import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../utils/async.js';
import { createBackupActions } from './backup/backupActions.js';
import { createFileActions } from './backup/fileActions.js';
import { createRecoveryActions } from './backup/recoveryActions.js';
import { createRestoreActions } from './backup/restoreActions.js';
import { createChangeTracker } from './changeTracker.js';
import { createClaimActions } from './claimActions.js';
import { createLoadActions } from './loadActions.js';
import { createReplacementServices } from './replacementServices.js';
import { INITIAL_STATE } from './state.js';
import { createUnsavedClaimActions } from './unsavedClaimActions.js';

/** Returns `{ store, actions }`: the in-memory state, and the only functions that change it. */
export function createAppStore({ logError = () => {}, ...dependencies }) {
  const store = createStore(() => INITIAL_STATE);
  const enqueueAction = createSerialQueue();
  const { repository, getChangeCount } = createChangeTracker({ ...dependencies, store });

  function reportDamage(error) {
    logError(error);
    store.setState({ isDamaged: true });
  }

  const baseServices = {
    ...dependencies,
    store,
    repository,
    getChangeCount,
    logError,
    reportDamage,
    enqueueAction,
    // Backup, restore and recovery share their files. A file task may enqueue an action.
    enqueueFileTask: createSerialQueue(),
  };
  const { cancelUnsavedClaimWrite, ...unsavedClaimActions } =
    createUnsavedClaimActions(baseServices);
  const { deleteAllData, ...replacementServices } = createReplacementServices({
    ...baseServices,
    cancelUnsavedClaimWrite,
  });
  const services = { ...baseServices, ...replacementServices, cancelUnsavedClaimWrite };

  const actions = {
    ...createClaimActions(services),
    ...createLoadActions(services),
    ...unsavedClaimActions,
    ...createBackupActions(services),
    ...createRestoreActions(services),
    ...createRecoveryActions(services),
    ...createFileActions(services),
    deleteAllData,

    setListOptions(options) {
      store.setState((state) => ({ listOptions: { ...state.listOptions, ...options } }));
    },

    updateSettings: (fields) =>
      enqueueAction(async () => {
        const settings = { ...store.getState().settings, ...fields };
        await repository.writeSettings(settings);
        store.setState({ settings });
      }),
  };
  return { store, actions };
}
