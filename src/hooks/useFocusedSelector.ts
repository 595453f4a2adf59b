import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppSelector, useAppStore } from '../state/hooks';
import type { RootState } from '../state/store';

/** Like `useAppSelector`, but a hidden screen keeps its last state and so recomputes nothing. */
export const useFocusedSelector = <Selected>(
  selector: (state: RootState) => Selected,
): Selected => {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const stateAtBlur = useMemo(
    () => (isFocused ? null : store.getState()),
    [isFocused, store],
  );
  return useAppSelector(state => selector(stateAtBlur ?? state));
};
