import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { countByExpiryState } from '../../rules/expiry';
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
import type { Domain } from '../../types/domain';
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

// The stages are sort, filter, search, expiry state. A keystroke reruns only the
// last two, and the expiry chips count the input of the last.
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
  (domains, filter, today, results) =>
    filterDomains(
      domains,
      { ...filter, expiryState: undefined },
      today,
      results,
    ),
);

export const selectSearchIndex = createSelector(
  [selectFilteredDomains],
  createSearchIndex,
);

const selectSearchMatches = createSelector(
  [selectSearchIndex, selectTrimmedQuery],
  searchDomains,
);

const selectMatches = (state: RootState): Domain[] =>
  selectTrimmedQuery(state) === ''
    ? selectFilteredDomains(state)
    : selectSearchMatches(state);

export const selectVisibleDomains = createSelector(
  [selectMatches, selectFilter, selectToday],
  (domains, { expiryState }, today) =>
    filterDomains(domains, { expiryState }, today),
);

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
  [selectMatches, selectToday],
  countByExpiryState,
);

export const selectIsSelecting = (state: RootState): boolean =>
  state.list.selectedIds !== null;

export const selectSelectedIdSet = createSelector(
  [(state: RootState) => state.list.selectedIds],
  selectedIds => new Set(selectedIds),
);

/** Includes domains that a later search or filter hides, so a selection can span searches. */
export const selectSelectedDomains = createSelector(
  [selectSortedDomains, selectSelectedIdSet],
  (domains, idSet) => domains.filter(domain => idSet.has(domain.id)),
);

export const selectVisibleSelectedCount = createSelector(
  [selectVisibleDomains, selectSelectedIdSet],
  (domains, idSet) => domains.filter(domain => idSet.has(domain.id)).length,
);
