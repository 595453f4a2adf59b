import { normalizeLeadDays } from '../../rules/settings';
import type { Settings } from '../../types/settings';
import { settingsWritten } from '../slices/settingsSlice';
import type { AppThunk } from '../store';
import { assertDataLoaded } from './assertDataLoaded';
import { syncReminders } from './syncReminders';
import type { SyncOutcome } from './syncReminders';

/** The function form reads the settings inside the write queue, after earlier changes. */
export type SettingsChange =
  Partial<Settings> | ((settings: Settings) => Partial<Settings>);

export const writeSettings =
  (change: SettingsChange): AppThunk<Promise<void>> =>
  (dispatch, getState, { storage, enqueueWrite }) =>
    enqueueWrite(async () => {
      assertDataLoaded(getState());
      const current = getState().settings;
      const settings = {
        ...current,
        ...(typeof change === 'function' ? change(current) : change),
      };
      settings.leadDays = normalizeLeadDays(settings.leadDays);
      await storage.write({ settings: JSON.stringify(settings) });
      dispatch(settingsWritten(settings));
    });

export const changeSettings =
  (change: SettingsChange): AppThunk<Promise<SyncOutcome>> =>
  async dispatch => {
    await dispatch(writeSettings(change));
    return dispatch(syncReminders());
  };
