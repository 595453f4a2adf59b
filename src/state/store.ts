import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import type { AppServices } from '../services/appServices';
import { createCheckQueue } from '../services/reachability/checkQueue';
import type { CheckQueue } from '../services/reachability/checkQueue';
import { createChunkedStorage } from '../services/storage/chunkedStorage';
import type { ChunkedStorage } from '../services/storage/chunkedStorage';
import { domainsSlice } from './slices/domainsSlice';
import { listSlice } from './slices/listSlice';
import { remindersSlice } from './slices/remindersSlice';
import { runtimeSlice } from './slices/runtimeSlice';
import { settingsSlice } from './slices/settingsSlice';
import { statusSlice } from './slices/statusSlice';

interface ThunkDependencies {
  services: AppServices;
  storage: ChunkedStorage;
  /**
   * Runs tasks one at a time. A task reads the state, writes storage and then
   * dispatches. It must not await another queued task, which would deadlock.
   */
  enqueueWrite: <Result>(task: () => Promise<Result>) => Promise<Result>;
  checkQueue: CheckQueue;
}

const rootReducer = combineSlices(
  domainsSlice,
  listSlice,
  remindersSlice,
  runtimeSlice,
  settingsSlice,
  statusSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export const createAppStore = (services: AppServices): AppStore => {
  const extraArgument: ThunkDependencies = {
    services,
    storage: createChunkedStorage(services.storage),
    enqueueWrite: pLimit(1),
    checkQueue: createCheckQueue(),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
};
