import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../rules/settings';
import type { Settings } from '../../types/settings';
import { dataLoaded } from '../actions';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsWritten: (_, { payload }: PayloadAction<Settings>) => payload,
  },
  extraReducers: builder => {
    builder.addCase(dataLoaded, (_, { payload }) => payload.settings);
  },
});

export const { settingsWritten } = settingsSlice.actions;
