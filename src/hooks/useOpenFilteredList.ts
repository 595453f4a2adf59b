import { useAppDispatch } from '../state/hooks';
import { filterReplaced, selectionChanged } from '../state/slices/listSlice';
import type { DomainFilter } from '../types/list';
import { useRootNavigation } from './useRootNavigation';

export const useOpenFilteredList = (): ((filter: DomainFilter) => void) => {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  return filter => {
    dispatch(selectionChanged(null));
    dispatch(filterReplaced(filter));
    navigation.navigate('Tabs', { screen: 'Domains' }, { pop: true });
  };
};
