import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { IsoDate } from '../../types/domain';
import { MIN_DATE } from '../../utils/isoDate';
import { dataLoaded } from '../actions';

type LoadFailure =
  { kind: 'unreadable' } | { kind: 'invalid'; storedText: string };

interface RuntimeState {
  load: { kind: 'loading' } | { kind: 'ready' } | LoadFailure;
  /** Set from the clock before the data loads. */
  today: IsoDate;
}

const initialState: RuntimeState = {
  load: { kind: 'loading' },
  today: MIN_DATE,
};

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    loadFailed: (state, { payload }: PayloadAction<LoadFailure>) => {
      state.load = payload;
    },
    todayChanged: (state, { payload }: PayloadAction<IsoDate>) => {
      state.today = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(dataLoaded, state => {
      state.load = { kind: 'ready' };
    });
  },
});

export const { loadFailed, todayChanged } = runtimeSlice.actions;
