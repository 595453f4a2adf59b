import { useCallback } from 'react';
import type { CheckOutcome } from '../services/reachability/checkQueue';
import { useAppDispatch } from '../state/hooks';
import type { CheckThunk } from '../state/thunks/statusThunks';
import { displayToast } from '../utils/toast';

/** Dispatches a check thunk and tells the user if it could not do its job. */
export const useRunCheck = (): ((
  thunk: CheckThunk,
) => Promise<CheckOutcome | 'writeFailed'>) => {
  const dispatch = useAppDispatch();
  return useCallback(
    async thunk => {
      try {
        const outcome = await dispatch(thunk);
        if (outcome === 'disconnected') {
          displayToast({
            kind: 'warning',
            message: 'No connection, status not checked',
          });
        }
        return outcome;
      } catch {
        displayToast({
          kind: 'error',
          message: 'Couldn’t save the check results',
        });
        return 'writeFailed';
      }
    },
    [dispatch],
  );
};
