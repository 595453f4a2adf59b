import noop from 'lodash/noop';
import { getAsciiName } from '../../rules/domainName';
import {
  createStatusResult,
  isCheckObsolete,
  isResultFresh,
} from '../../rules/status';
import type { CheckOutcome } from '../../services/reachability/checkQueue';
import { probeDomain } from '../../services/reachability/probeDomain';
import type { Domain } from '../../types/domain';
import { selectDomain, selectHasDomains } from '../selectors/domainSelectors';
import {
  selectSortedDomains,
  selectVisibleDomains,
} from '../selectors/listSelectors';
import {
  selectIsCheckPending,
  selectStatusResult,
} from '../selectors/statusSelectors';
import {
  batchMerged,
  checkEnded,
  checksCancelled,
  checksSkipped,
  checkStarted,
  listStatusResults,
  runExtended,
  runStepFinished,
  runStepStarted,
} from '../slices/statusSlice';
import type { AppThunk, RootState } from '../store';

type CheckThunk = AppThunk<Promise<CheckOutcome>>;

/** 'allDisabled' means that every domain has its check switched off. */
export type RunOutcome = CheckOutcome | 'allDisabled';

const BATCH_SIZE = 100;

const writeResults =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage, enqueueWrite }) => {
    dispatch(batchMerged());
    await enqueueWrite(() =>
      storage.write({
        status: JSON.stringify(listStatusResults(getState().status)),
      }),
    );
  };

/** `requestedDomain` is the record as it was when the check was requested. */
const enqueueCheck =
  (requestedDomain: Domain): CheckThunk =>
  (dispatch, getState, { services, checkQueue }) => {
    const domainId = requestedDomain.id;
    const getNameToCheck = (): string | undefined => {
      const domain = selectDomain(getState(), domainId);
      return isCheckObsolete(requestedDomain, domain)
        ? undefined
        : domain?.name;
    };
    // A joined check may already have dispatched `checkEnded`.
    if (!checkQueue.hasCheck(domainId)) {
      dispatch(checkStarted(domainId));
    }
    return checkQueue.enqueueCheck(domainId, async signal => {
      const name = getNameToCheck();
      const probe =
        name === undefined
          ? null
          : await probeDomain(getAsciiName(name), signal, services);
      if (signal.aborted) {
        return 'cancelled';
      }
      // The domain may have been renamed, deleted or switched off during the probe.
      const result =
        probe && getNameToCheck() === name
          ? createStatusResult(
              domainId,
              probe,
              services.clock.getNow().toISOString(),
            )
          : null;
      dispatch(checkEnded({ domainId, result }));
      return probe === 'disconnected' ? 'disconnected' : 'finished';
    });
  };

/** Unfinished checks keep their earlier results. */
export const cancelChecks =
  (): AppThunk =>
  (dispatch, _getState, { checkQueue }) => {
    checkQueue.cancelAll();
    dispatch(checksCancelled());
  };

const markPendingChecksUnknown =
  (): AppThunk =>
  (dispatch, getState, { services }) => {
    const state = getState();
    const checkedAt = services.clock.getNow().toISOString();
    const results = state.domains
      .filter(({ id }) => selectIsCheckPending(state, id))
      .map(({ id }) => createStatusResult(id, 'disconnected', checkedAt));
    dispatch(checksSkipped(results));
  };

const performRunStep =
  (domain: Domain, signal: AbortSignal): CheckThunk =>
  async (dispatch, getState) => {
    const check = dispatch(enqueueCheck(domain));
    dispatch(runStepStarted());
    const outcome = await check;
    if (signal.aborted) {
      return 'cancelled';
    }
    if (outcome === 'disconnected') {
      dispatch(markPendingChecksUnknown());
      dispatch(cancelChecks());
      return outcome;
    }
    dispatch(runStepFinished());
    if (Object.keys(getState().status.batch).length >= BATCH_SIZE) {
      // The write at the end of the run includes this batch and reports a failure.
      dispatch(writeResults()).catch(noop);
    }
    return outcome;
  };

/** Checks one domain ahead of any run. Rejects if the result cannot be stored. */
export const checkDomainNow =
  (domainId: string): CheckThunk =>
  async (dispatch, getState) => {
    const domain = selectDomain(getState(), domainId);
    if (!domain) {
      return 'cancelled';
    }
    const outcome = await dispatch(enqueueCheck(domain));
    await dispatch(writeResults());
    return outcome;
  };

/** Starts a run, or extends the current one. Rejects if the results cannot be stored. */
export const checkDomains =
  (domainIds: string[]): CheckThunk =>
  async (dispatch, getState, { checkQueue }) => {
    const state = getState();
    const addedDomains = domainIds
      .filter(id => state.status.run?.indexById[id] === undefined)
      .flatMap(id => selectDomain(state, id) ?? []);
    if (addedDomains.length === 0) {
      return 'cancelled';
    }
    dispatch(runExtended(addedDomains.map(({ id }) => id)));
    const outcome = await checkQueue.enqueueRun(
      addedDomains.map(
        domain => signal => dispatch(performRunStep(domain, signal)),
      ),
    );
    await dispatch(writeResults());
    return outcome;
  };

/** In list order, followed by the domains that the current filter hides. */
const selectCheckableIds = (state: RootState): string[] =>
  [...new Set([...selectVisibleDomains(state), ...selectSortedDomains(state)])]
    .filter(domain => domain.statusCheckEnabled)
    .map(domain => domain.id);

export const checkAllDomains =
  (): AppThunk<Promise<RunOutcome>> => async (dispatch, getState) => {
    const domainIds = selectCheckableIds(getState());
    return domainIds.length === 0 && selectHasDomains(getState())
      ? 'allDisabled'
      : dispatch(checkDomains(domainIds));
  };

/** Like `checkAllDomains`, but reuses results newer than `statusCacheMinutes`. */
export const checkStaleDomains =
  (): CheckThunk =>
  (dispatch, getState, { services }) => {
    const state = getState();
    const now = services.clock.getNow();
    const staleIds = selectCheckableIds(state).filter(
      id =>
        !isResultFresh(
          selectStatusResult(state, id),
          state.settings.statusCacheMinutes,
          now,
        ),
    );
    return dispatch(checkDomains(staleIds));
  };
