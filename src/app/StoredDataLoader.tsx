import { useEffect } from 'react';
import type { FC } from 'react';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { loadStoredData } from '../state/thunks/storedDataThunks';
import { LoadingScreen } from './LoadingScreen';
import { AppNavigator } from './navigation/AppNavigator';
import { InvalidDataScreen } from './recovery/InvalidDataScreen';
import { UnreadableDataScreen } from './recovery/UnreadableDataScreen';

/** Shows the navigator only once the stored data has loaded. */
export const StoredDataLoader: FC = () => {
  const dispatch = useAppDispatch();
  const load = useAppSelector(state => state.runtime.load);

  useEffect(() => {
    dispatch(loadStoredData());
  }, [dispatch]);

  switch (load.kind) {
    case 'loading':
      return <LoadingScreen />;
    case 'unreadable':
      return <UnreadableDataScreen />;
    case 'invalid':
      return <InvalidDataScreen storedText={load.storedText} />;
    case 'ready':
      return <AppNavigator />;
  }
};
