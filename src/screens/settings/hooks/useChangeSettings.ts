import { useAppDispatch } from '../../../state/hooks';
import { changeSettings } from '../../../state/thunks/settingsThunks';
import type { SettingsChange } from '../../../state/thunks/settingsThunks';
import {
  displayToast,
  displayWriteFailure,
  SYNC_FAILURE_MESSAGE,
} from '../../../utils/toast';

/** Reports a failure in a toast. Resolves with true if the change was stored. */
export const useChangeSettings = (): ((
  change: SettingsChange,
) => Promise<boolean>) => {
  const dispatch = useAppDispatch();
  return async change => {
    try {
      if ((await dispatch(changeSettings(change))) === 'failed') {
        displayToast({ kind: 'warning', message: SYNC_FAILURE_MESSAGE });
      }
      return true;
    } catch {
      displayWriteFailure();
      return false;
    }
  };
};
