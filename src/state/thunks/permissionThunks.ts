import noop from 'lodash/noop';
import type { NotificationPermission } from '../../types/reminder';
import { permissionRead } from '../slices/remindersSlice';
import type { AppThunk } from '../store';
import { writeSettings } from './settingsThunks';
import { syncReminders } from './syncReminders';
import type { SyncOutcome } from './syncReminders';

const requestPermission =
  (): AppThunk<Promise<NotificationPermission>> =>
  async (dispatch, getState, { services }) => {
    const permission = await services.notifier.requestPermission();
    dispatch(permissionRead(permission));
    if (!getState().settings.hasRequestedPermission) {
      await dispatch(writeSettings({ hasRequestedPermission: true }));
    }
    return permission;
  };

/** Prompts only the first time that there is a domain to remind about. */
export const requestPermissionAndSync =
  (): AppThunk<Promise<SyncOutcome>> => async (dispatch, getState) => {
    const { domains, settings } = getState();
    if (domains.length > 0 && !settings.hasRequestedPermission) {
      // A failure leaves `hasRequestedPermission` false, so the next change or launch retries.
      await dispatch(requestPermission()).catch(noop);
    }
    return dispatch(syncReminders());
  };

export const sendTestNotification =
  (): AppThunk<Promise<NotificationPermission>> =>
  async (dispatch, _getState, { services }) => {
    const permission = await dispatch(requestPermission());
    if (permission === 'granted') {
      await services.notifier.display(
        'Test notification',
        'Dotkeep can remind you before a domain expires.',
      );
      // The permission may be new, in which case nothing is scheduled yet.
      await dispatch(syncReminders());
    }
    return permission;
  };
