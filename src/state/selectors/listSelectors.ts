import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { filterDomains } from '../../rules/list/filterDomains';
import {
  summarizePortfolio,
  summarizeSubset,
} from '../../rules/list/listSummary';
import {
  createSearchIndex,
  searchDomains,
} from '../../rules/list/searchDomains';
import { sortByName, sortDomains } from '../../rules/list/sortDomains';
import type { Domain, ExpiryState } from '../../types/domain';
import type { DomainFilter, DomainSort } from '../../types/list';
import type { StatusResults } from '../../types/status';
import type { RootState } from '../store';
import { selectDomains, selectToday } from './domainSelectors';

// The default memoiser would retain the result of every query ever typed.
const createSelector = createSelectorCreator(lruMemoize);

const NO_RESULTS: StatusResults = {};

export const selectFilter = (state: RootState): DomainFilter =>
  state.list.filter;

export const selectSort = (state: RootState): DomainSort => state.list.sort;

export const selectQuery = (state: RootState): string => state.list.query;

const selectTrimmedQuery = (state: RootState): string =>
  selectQuery(state).trim();

/** Returns a constant unless `isNeeded`, so that results invalidate no other view. */
const selectListResults = (
  { status }: RootState,
  isNeeded: boolean,
): StatusResults =>
  isNeeded ? (status.run?.listResults ?? status.results) : NO_RESULTS;

// The stages are sort, filter, search, so a keystroke reruns only the last.
export const selectSortedDomains = createSelector(
  [
    createSelector([selectDomains], sortByName),
    selectSort,
    (state: RootState) =>
      selectListResults(state, selectSort(state).field === 'status'),
  ],
  sortDomains,
);

const selectFilteredDomains = createSelector(
  [
    selectSortedDomains,
    selectFilter,
    selectToday,
    (state: RootState) =>
      selectListResults(state, selectFilter(state).status !== undefined),
  ],
  filterDomains,
);

export const selectSearchIndex = createSelector(
  [selectFilteredDomains],
  createSearchIndex,
);

const selectSearchMatches = createSelector(
  [selectSearchIndex, selectTrimmedQuery],
  searchDomains,
);

export const selectVisibleDomains = (state: RootState): Domain[] =>
  selectTrimmedQuery(state) === ''
    ? selectFilteredDomains(state)
    : selectSearchMatches(state);

const selectIsListFiltered = (state: RootState): boolean =>
  selectTrimmedQuery(state) !== '' ||
  Object.values(selectFilter(state)).some(value => value !== undefined);

const selectPortfolioSummary = createSelector(
  [selectDomains, selectToday],
  summarizePortfolio,
);

const selectMatchSummary = createSelector(
  [selectVisibleDomains, (state: RootState) => state.domains.length],
  summarizeSubset,
);

export const selectListSummary = (state: RootState): string =>
  selectIsListFiltered(state)
    ? selectMatchSummary(state)
    : selectPortfolioSummary(state);

export const selectExpiryCounts = createSelector(
  [selectDomains, selectToday],
  (domains, today): Record<ExpiryState, number> => {
    const countDomains = (expiryState: ExpiryState): number =>
      filterDomains(domains, { expiryState }, today).length;
    return {
      active: countDomains('active'),
      expiringSoon: countDomains('expiringSoon'),
      expired: countDomains('expired'),
    };
  },
);

export const selectIsSelecting = (state: RootState): boolean =>
  state.list.selectedIds !== null;

export const selectSelectedIdSet = createSelector(
  [(state: RootState) => state.list.selectedIds],
  selectedIds => new Set(selectedIds),
);

/** Excludes hidden domains, so that a bulk action changes only rows that the list shows. */
export const selectSelectedDomains = createSelector(
  [selectVisibleDomains, selectSelectedIdSet],
  (domains, idSet) => domains.filter(domain => idSet.has(domain.id)),
);
