import type { ReactElement } from 'react';
import { CheckProgress } from '../components/ui/CheckProgress';
import { useAppDispatch } from '../state/hooks';
import { cancelChecks } from '../state/thunks/statusThunks';
import { useFocusedSelector } from './useFocusedSelector';

/** The progress of the current run, if any. The caller re-renders on every result. */
export const useCheckProgress = (): ReactElement | null => {
  const dispatch = useAppDispatch();
  const run = useFocusedSelector(state => state.status.run);
  return (
    run && (
      <CheckProgress
        finishedCount={run.finishedCount}
        totalCount={run.totalCount}
        onStop={() => dispatch(cancelChecks())}
      />
    )
  );
};
