import { useAppDispatch } from '../state/hooks';
import { syncReminders } from '../state/thunks/syncReminders';
import type { SyncOutcome } from '../state/thunks/syncReminders';
import {
  displayToast,
  PERMISSION_DENIED_TOAST,
  SYNC_FAILURE_MESSAGE,
} from '../utils/toast';
import type { ToastContent } from '../utils/toast';

const OUTCOME_TOASTS: Record<SyncOutcome, ToastContent> = {
  scheduled: { kind: 'success', message: 'Reminders rescheduled' },
  denied: PERMISSION_DENIED_TOAST,
  failed: { kind: 'error', message: SYNC_FAILURE_MESSAGE },
};

export const useReschedule = (): (() => Promise<void>) => {
  const dispatch = useAppDispatch();
  return async () => {
    const outcome = await dispatch(syncReminders({ recreateAll: true }));
    displayToast(OUTCOME_TOASTS[outcome]);
  };
};
