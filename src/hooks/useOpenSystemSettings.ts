import { displayToast } from '../utils/toast';
import { useServices } from './useServices';

export const useOpenSystemSettings = (): (() => Promise<void>) => {
  const { notifier } = useServices();
  return () =>
    notifier.openSystemSettings().catch(() =>
      displayToast({
        kind: 'error',
        message: 'Couldn’t open the system settings',
      }),
    );
};
