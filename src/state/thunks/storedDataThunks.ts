import { DEFAULT_SETTINGS } from '../../rules/settings';
import {
  parseStoredDomains,
  parseStoredSettings,
  parseStoredStatusResults,
} from '../../rules/storedData';
import { toIsoDate } from '../../utils/isoDate';
import { dataLoaded } from '../actions';
import { loadFailed, todayChanged } from '../slices/runtimeSlice';
import type { AppThunk } from '../store';
import { cancelChecks } from './statusThunks';

/** Reports a failure through the load state, and writes nothing. */
export const loadStoredData =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { services, storage, enqueueWrite }) =>
    enqueueWrite(async () => {
      dispatch(todayChanged(toIsoDate(services.clock.getNow())));
      const values = await Promise.all([
        storage.read('domains'),
        storage.read('settings'),
        // Results are only a cache, so the app opens without them.
        storage.read('status').catch(() => null),
      ]).catch(() => null);
      if (!values) {
        dispatch(loadFailed({ kind: 'unreadable' }));
        return;
      }
      const [storedDomains, storedSettings, storedStatus] = values;
      const { text, isComplete } = storedDomains ?? {
        text: '[]',
        isComplete: true,
      };
      const domains = isComplete ? parseStoredDomains(text) : null;
      if (!domains) {
        dispatch(loadFailed({ kind: 'invalid', storedText: text }));
        return;
      }
      dispatch(
        dataLoaded({
          domains,
          settings: parseStoredSettings(storedSettings?.text),
          statusResults: parseStoredStatusResults(storedStatus?.text),
        }),
      );
    });

/** Replaces invalid stored domains with an empty portfolio, and keeps the settings. */
export const discardInvalidData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { storage, enqueueWrite }) => {
    await enqueueWrite(() => storage.write({ domains: '[]', status: '[]' }));
    await dispatch(loadStoredData());
  };

/**
 * Rejects if nothing was deleted. 'incomplete' means that the records are gone,
 * but a notification, a cached export file or an unused chunk may remain.
 */
export const deleteAllData =
  (): AppThunk<Promise<'deleted' | 'incomplete'>> =>
  (dispatch, getState, { services, storage, enqueueWrite }) =>
    enqueueWrite(async () => {
      // The system remembers the permission prompt, so the app must too.
      const { hasRequestedPermission } = getState().settings;
      const settings = { ...DEFAULT_SETTINGS, hasRequestedPermission };
      const { hasCleanupFailed } = await storage.write({
        domains: '[]',
        status: '[]',
        reminders: '[]',
        settings: JSON.stringify(settings),
      });
      dispatch(cancelChecks());
      dispatch(dataLoaded({ domains: [], settings, statusResults: [] }));
      const results = await Promise.allSettled([
        services.notifier.cancelAll(),
        services.files.deleteSharedFiles(),
      ]);
      return hasCleanupFailed ||
        results.some(({ status }) => status === 'rejected')
        ? 'incomplete'
        : 'deleted';
    });
