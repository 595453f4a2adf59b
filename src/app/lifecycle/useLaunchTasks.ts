import noop from 'lodash/noop';
import { useEffect } from 'react';
import { useRunCheck } from '../../hooks/useRunCheck';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../state/hooks';
import { requestPermissionAndSync } from '../../state/thunks/permissionThunks';
import { checkStaleDomains } from '../../state/thunks/statusThunks';

export const useLaunchTasks = (): void => {
  const store = useAppStore();
  const { files } = useServices();
  const runCheck = useRunCheck();

  useEffect(() => {
    store.dispatch(requestPermissionAndSync());
    // Android's share targets read a file after sharing ends, so exports are deleted
    // only now. After a failure, the next launch tries again.
    files.deleteSharedFiles().catch(noop);
    if (store.getState().settings.autoCheckOnLaunch) {
      runCheck(checkStaleDomains());
    }
  }, [files, runCheck, store]);
};
