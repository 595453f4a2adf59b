import { createSlice, current, freeze } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import xor from 'lodash/xor';
import type { DomainFilter, DomainSort } from '../../types/list';
import { dataLoaded, domainsWritten } from '../actions';

interface ListState {
  query: string;
  filter: DomainFilter;
  sort: DomainSort;
  /** Null outside selection mode. */
  selectedIds: string[] | null;
}

const initialState: ListState = {
  query: '',
  filter: {},
  sort: { field: 'expiryDate', direction: 'ascending' },
  selectedIds: null,
};

export const listSlice = createSlice({
  name: 'list',
  initialState,
  reducers: {
    queryChanged: (state, { payload }: PayloadAction<string>) => {
      state.query = payload;
    },
    /** Sets the given criteria and keeps the rest. An undefined value clears its criterion. */
    filterChanged: (state, { payload }: PayloadAction<DomainFilter>) => {
      Object.assign(state.filter, payload);
    },
    /** Makes `payload` the only restriction on the list. */
    filterReplaced: (state, { payload }: PayloadAction<DomainFilter>) => {
      state.filter = payload;
      state.query = '';
    },
    sortChanged: (state, { payload }: PayloadAction<Partial<DomainSort>>) => {
      Object.assign(state.sort, payload);
    },
    selectionChanged: (state, { payload }: PayloadAction<string[] | null>) => {
      state.selectedIds = freeze(payload);
    },
    selectionToggled: (state, { payload: domainId }: PayloadAction<string>) => {
      state.selectedIds = freeze(xor(current(state).selectedIds, [domainId]));
    },
  },
  extraReducers: builder => {
    builder
      .addCase(dataLoaded, () => initialState)
      // The empty state has no filter controls, so a filter must not outlive the last domain.
      .addCase(domainsWritten, (state, { payload }) =>
        payload.domains.length === 0
          ? initialState
          : { ...state, selectedIds: null },
      );
  },
});

export const {
  filterChanged,
  filterReplaced,
  queryChanged,
  selectionChanged,
  selectionToggled,
  sortChanged,
} = listSlice.actions;
