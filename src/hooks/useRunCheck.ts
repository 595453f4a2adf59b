import { useCallback } from 'react';
import { useAppDispatch } from '../state/hooks';
import type { AppThunk } from '../state/store';
import type { RunOutcome } from '../state/thunks/statusThunks';
import { displayToast } from '../utils/toast';
import type { ToastContent } from '../utils/toast';

type Outcome = RunOutcome | 'writeFailed';

type RunCheck = (thunk: AppThunk<Promise<RunOutcome>>) => Promise<Outcome>;

const OUTCOME_TOASTS: Partial<Record<Outcome, ToastContent>> = {
  disconnected: {
    kind: 'warning',
    message: 'No connection, status not checked',
  },
  allDisabled: {
    kind: 'warning',
    message: '“Check website” is off for every domain',
  },
  writeFailed: { kind: 'error', message: 'Couldn’t save the check results' },
};

/** Dispatches a check thunk and shows the toast that `OUTCOME_TOASTS` has for its outcome. */
export const useRunCheck = (): RunCheck => {
  const dispatch = useAppDispatch();
  return useCallback(
    async thunk => {
      const outcome = await dispatch(thunk).catch((): Outcome => 'writeFailed');
      const toast = OUTCOME_TOASTS[outcome];
      if (toast) {
        displayToast(toast);
      }
      return outcome;
    },
    [dispatch],
  );
};
