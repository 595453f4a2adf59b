import { createSlice, freeze } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type {
  NotificationPermission,
  PlannedNotification,
  ScheduledReminder,
} from '../../types/reminder';
import { dataLoaded } from '../actions';

interface Schedule {
  notifications: PlannedNotification[];
  reminders: ScheduledReminder[];
}

interface RemindersState {
  /** Null until it is first read. */
  permission: NotificationPermission | null;
  /** What the system holds. Null while that is unknown: at launch and after a failure. */
  schedule: Schedule | null;
  hasSyncFailed: boolean;
}

const initialState: RemindersState = {
  permission: null,
  schedule: null,
  hasSyncFailed: false,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    permissionRead: (
      state,
      { payload }: PayloadAction<NotificationPermission>,
    ) => {
      state.permission = payload;
    },
    syncSucceeded: (state, { payload }: PayloadAction<Schedule>) => {
      state.schedule = freeze(payload);
      state.hasSyncFailed = false;
    },
    syncFailed: state => {
      state.schedule = null;
      state.hasSyncFailed = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(dataLoaded, state => {
      state.schedule = null;
      state.hasSyncFailed = false;
    });
  },
});

export const { permissionRead, syncFailed, syncSucceeded } =
  remindersSlice.actions;
