import { useEffect } from 'react';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../state/hooks';
import { todayChanged } from '../../state/slices/runtimeSlice';
import { cancelChecks } from '../../state/thunks/statusThunks';
import { syncReminders } from '../../state/thunks/syncReminders';
import { toIsoDate } from '../../utils/isoDate';

export const useForegroundTasks = (): void => {
  const dispatch = useAppDispatch();
  const { lifecycle } = useServices();
  const today = toIsoDate(useNow());

  useEffect(() => {
    dispatch(todayChanged(today));
  }, [dispatch, today]);

  useEffect(
    () =>
      lifecycle.subscribe(isInForeground => {
        if (isInForeground) {
          dispatch(syncReminders());
        } else {
          // Timers pause in the background, which would make a check's result wrong.
          dispatch(cancelChecks());
        }
      }),
    [dispatch, lifecycle],
  );
};
