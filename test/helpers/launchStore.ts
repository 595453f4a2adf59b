import { createAppStore } from '../../src/state/store';
import { requestPermissionAndSync } from '../../src/state/thunks/permissionThunks';
import { loadStoredData } from '../../src/state/thunks/storedDataThunks';

/** A cold start without screens. Call it again with the same `services` to relaunch. */
export const launchStore = async services => {
  const store = createAppStore(services);
  await store.dispatch(loadStoredData());
  if (store.getState().runtime.load.kind === 'ready') {
    await store.dispatch(requestPermissionAndSync());
  }
  return store;
};
