import { createSlice, current, freeze, isAnyOf } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import type { StatusResult, StatusResults } from '../../types/status';
import { dataLoaded, domainsWritten } from '../actions';
import { filterChanged, filterReplaced, sortChanged } from './listSlice';

interface CheckRun {
  /** Each domain's index in the order of checking. */
  indexById: Record<string, number | undefined>;
  totalCount: number;
  startedCount: number;
  finishedCount: number;
  /** The list sorts and filters by this snapshot, so that arriving results move no rows. */
  listResults: StatusResults;
}

interface StatusState {
  results: StatusResults;
  /** Newer than `results`. Kept apart so that one result does not copy all the others. */
  batch: StatusResults;
  checkingIds: string[];
  run: CheckRun | null;
}

const initialState: StatusState = {
  results: {},
  batch: {},
  checkingIds: [],
  run: null,
};

// Large values are frozen shallowly, which stops Immer from traversing them.
const indexResults = (results: StatusResult[]): StatusResults =>
  freeze(keyBy(results, result => result.domainId));

const mergeResults = ({ results, batch }: StatusState): StatusResults =>
  freeze({ ...results, ...batch });

/** All current results, except those of `excludedIds`. */
export const listStatusResults = (
  state: StatusState,
  excludedIds: string[] = [],
): StatusResult[] => {
  const excludedIdSet = new Set(excludedIds);
  return Object.values(mergeResults(state)).filter(
    (result): result is StatusResult =>
      result !== undefined && !excludedIdSet.has(result.domainId),
  );
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    checkStarted: (state, { payload: domainId }: PayloadAction<string>) => {
      state.checkingIds.push(domainId);
    },
    checkEnded: (
      state,
      {
        payload,
      }: PayloadAction<{ domainId: string; result: StatusResult | null }>,
    ) => {
      state.checkingIds = state.checkingIds.filter(
        id => id !== payload.domainId,
      );
      if (payload.result) {
        state.batch[payload.domainId] = payload.result;
      }
    },
    checksSkipped: (state, { payload }: PayloadAction<StatusResult[]>) => {
      state.batch = freeze({
        ...current(state.batch),
        ...indexResults(payload),
      });
    },
    checksCancelled: state => {
      state.checkingIds = [];
      state.run = null;
    },
    batchMerged: state => {
      state.results = mergeResults(current(state));
      state.batch = {};
    },
    runExtended: (state, { payload: domainIds }: PayloadAction<string[]>) => {
      const { run, results } = current(state);
      const previousCount = run?.totalCount ?? 0;
      const indexById = { ...run?.indexById };
      domainIds.forEach((domainId, index) => {
        indexById[domainId] = previousCount + index;
      });
      state.run = {
        ...(run ?? { startedCount: 0, finishedCount: 0, listResults: results }),
        indexById: freeze(indexById),
        totalCount: previousCount + domainIds.length,
      };
    },
    runStepStarted: ({ run }) => {
      if (run) {
        run.startedCount += 1;
      }
    },
    runStepFinished: state => {
      if (state.run && state.run.finishedCount + 1 < state.run.totalCount) {
        state.run.finishedCount += 1;
      } else {
        state.run = null;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(dataLoaded, (_, { payload }) => ({
        ...initialState,
        results: indexResults(payload.statusResults),
      }))
      .addCase(domainsWritten, (state, { payload: { staleDomainIds } }) => {
        if (staleDomainIds.length > 0) {
          state.results = indexResults(
            listStatusResults(current(state), staleDomainIds),
          );
          state.batch = {};
        }
      })
      // Rows move anyway when the user changes the view, so the snapshot is renewed.
      .addMatcher(
        isAnyOf(filterChanged, filterReplaced, sortChanged),
        state => {
          if (state.run) {
            state.run.listResults = mergeResults(current(state));
          }
        },
      );
  },
});

export const {
  batchMerged,
  checkEnded,
  checksCancelled,
  checksSkipped,
  checkStarted,
  runExtended,
  runStepFinished,
  runStepStarted,
} = statusSlice.actions;
