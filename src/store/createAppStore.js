import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../utils/async.js';
import { createClaimActions } from './claimActions.js';
import { createLoadActions } from './loadActions.js';
import { EMPTY_STATE } from './state.js';
import { createUnsavedClaimActions } from './unsavedClaimActions.js';

/** Returns `{ store, actions }`: the in-memory state, and the only functions that change it. */
export function createAppStore(dependencies) {
  const { repository } = dependencies;
  const store = createStore(() => ({ ...EMPTY_STATE, startupStatus: 'loading' }));
  const enqueueAction = createSerialQueue();
  const services = { ...dependencies, store, enqueueAction };
  const { cancelUnsavedClaimWrite, ...unsavedClaimActions } = createUnsavedClaimActions(services);

  const actions = {
    ...createLoadActions(services),
    ...createClaimActions({ ...services, cancelUnsavedClaimWrite }),
    ...unsavedClaimActions,

    setListOptions(options) {
      store.setState((state) => ({ listOptions: { ...state.listOptions, ...options } }));
    },

    updateSettings: (fields) =>
      enqueueAction(async () => {
        const settings = { ...store.getState().settings, ...fields };
        await repository.writeSettings(settings);
        store.setState({ settings });
      }),

    deleteAllData() {
      cancelUnsavedClaimWrite();
      return enqueueAction(async () => {
        await repository.deleteAllData();
        store.setState(EMPTY_STATE);
      });
    },
  };
  return { store, actions };
}
