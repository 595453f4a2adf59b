import { createSlice, freeze, isAnyOf } from '@reduxjs/toolkit';
import type { Domain } from '../../types/domain';
import { dataLoaded, domainsWritten } from '../actions';

const initialState: Domain[] = [];

export const domainsSlice = createSlice({
  name: 'domains',
  initialState,
  reducers: {},
  extraReducers: builder => {
    // A shallow freeze stops Immer from traversing every record.
    builder.addMatcher(isAnyOf(dataLoaded, domainsWritten), (_, { payload }) =>
      freeze(payload.domains),
    );
  },
});
