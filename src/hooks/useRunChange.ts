import { LIMIT_MESSAGES } from '../rules/limits';
import { useAppStore } from '../state/hooks';
import type {
  ChangeOutcome,
  Refusal,
  DomainThunk,
} from '../state/thunks/changeDomains';
import {
  displayToast,
  displayWriteFailure,
  SYNC_FAILURE_MESSAGE,
} from '../utils/toast';
import type { ToastContent } from '../utils/toast';
import { useProgressDialog } from './useProgressDialog';

/** Resolves with null if the write failed. */
type RunChange = <Details>(
  thunk: DomainThunk<Details>,
  createToast: (details: Details) => ToastContent,
  addedCount?: number,
) => Promise<ChangeOutcome<Details> | null>;

// The form shows 'duplicateName' under its name field.
const REFUSAL_DETAILS: Record<
  Exclude<Refusal['reason'], 'duplicateName'>,
  string
> = {
  notFound: 'This domain has been deleted.',
  domainCount: LIMIT_MESSAGES.domainCount,
  characterCount: LIMIT_MESSAGES.characterCount,
};

/** Dispatches a change to the portfolio and reports its outcome in a toast. */
export const useRunChange = (): RunChange => {
  const store = useAppStore();
  const runWithProgress = useProgressDialog();

  return async (thunk, createToast, addedCount = 0) => {
    const recordCount = store.getState().domains.length + addedCount;
    const outcome = await runWithProgress('Saving…', recordCount, () =>
      store.dispatch(thunk),
    ).catch(() => null);
    if (outcome === null) {
      displayWriteFailure();
    } else if (outcome.kind === 'saved') {
      const toast = createToast(outcome.details);
      displayToast(
        outcome.reminders === 'failed'
          ? {
              ...toast,
              kind: 'warning',
              message: SYNC_FAILURE_MESSAGE,
              detail: toast.message,
            }
          : toast,
      );
    } else if (outcome.reason !== 'duplicateName') {
      displayToast({
        kind: 'error',
        message: 'Couldn’t save',
        detail: REFUSAL_DETAILS[outcome.reason],
      });
    }
    return outcome;
  };
};
