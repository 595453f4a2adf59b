import { createSelector } from '@reduxjs/toolkit';
import { getStatus } from '../../rules/status';
import type { IsoDateTime } from '../../types/domain';
import type { Status, StatusResult } from '../../types/status';
import type { RootState } from '../store';
import { selectDomains } from './domainSelectors';

interface StatusSummary {
  counts: Record<Status, number>;
  /** Empty if no domain has been checked. */
  lastCheckedAt: IsoDateTime;
}

export const selectStatusResult = (
  { status }: RootState,
  domainId: string,
): StatusResult | undefined =>
  status.batch[domainId] ?? status.results[domainId];

export const selectIsChecking = (state: RootState, domainId: string): boolean =>
  state.status.checkingIds.includes(domainId);

/** True while the domain is being checked or is queued in the current run. */
export const selectIsCheckPending = (
  state: RootState,
  domainId: string,
): boolean => {
  const { run } = state.status;
  const isQueued =
    run !== null && (run.indexById[domainId] ?? -1) >= run.startedCount;
  return isQueued || selectIsChecking(state, domainId);
};

const replaceResult = (
  summary: StatusSummary,
  previous: StatusResult | undefined,
  next: StatusResult | undefined,
): void => {
  summary.counts[getStatus(previous)] -= 1;
  summary.counts[getStatus(next)] += 1;
  if (
    next &&
    next.status !== 'Unknown' &&
    next.checkedAt > summary.lastCheckedAt
  ) {
    summary.lastCheckedAt = next.checkedAt;
  }
};

const selectResults = (state: RootState) => state.status.results;

const selectSummaryBeforeBatch = createSelector(
  [selectDomains, selectResults],
  (domains, results): StatusSummary => {
    const summary = {
      counts: { Online: 0, Slow: 0, Offline: 0, Unknown: domains.length },
      lastCheckedAt: '',
    };
    domains.forEach(domain =>
      replaceResult(summary, undefined, results[domain.id]),
    );
    return summary;
  },
);

/** A new result recounts only the current batch, not the whole portfolio. */
export const selectStatusSummary = createSelector(
  [
    selectSummaryBeforeBatch,
    selectResults,
    (state: RootState) => state.status.batch,
  ],
  ({ counts, lastCheckedAt }, results, batch): StatusSummary => {
    const summary = { counts: { ...counts }, lastCheckedAt };
    Object.keys(batch).forEach(domainId =>
      replaceResult(summary, results[domainId], batch[domainId]),
    );
    return summary;
  },
);
