import { useEffect } from 'react';
import { useRunCheck } from '../../hooks/useRunCheck';
import { useAppStore } from '../../state/hooks';
import { requestPermissionAndSync } from '../../state/thunks/permissionThunks';
import { checkStaleDomains } from '../../state/thunks/statusThunks';

export const useLaunchTasks = (): void => {
  const store = useAppStore();
  const runCheck = useRunCheck();

  useEffect(() => {
    store.dispatch(requestPermissionAndSync());
    if (store.getState().settings.autoCheckOnLaunch) {
      runCheck(checkStaleDomains());
    }
  }, [runCheck, store]);
};
