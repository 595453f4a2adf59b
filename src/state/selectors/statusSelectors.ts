import { createSelector } from '@reduxjs/toolkit';
import { getStatus } from '../../rules/status';
import type { IsoDateTime } from '../../types/domain';
import type { Status, StatusResult, StatusResults } from '../../types/status';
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

const addResult = (
  summary: StatusSummary,
  result: StatusResult | undefined,
): void => {
  if (!result || result.status === 'Unknown') {
    summary.counts.Unknown += 1;
    return;
  }
  summary.counts[result.status] += 1;
  if (result.checkedAt > summary.lastCheckedAt) {
    summary.lastCheckedAt = result.checkedAt;
  }
};

const selectResults = (state: RootState): StatusResults => state.status.results;

const selectSummaryBeforeBatch = createSelector(
  [selectDomains, selectResults],
  (domains, results): StatusSummary => {
    const summary = {
      counts: { Online: 0, Slow: 0, Offline: 0, Unknown: 0 },
      lastCheckedAt: '',
    };
    domains.forEach(domain => addResult(summary, results[domain.id]));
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
    for (const [domainId, result] of Object.entries(batch)) {
      summary.counts[getStatus(results[domainId])] -= 1;
      addResult(summary, result);
    }
    return summary;
  },
);
