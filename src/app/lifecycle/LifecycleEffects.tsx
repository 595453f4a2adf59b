import type { FC } from 'react';
import { useForegroundTasks } from './useForegroundTasks';
import { useLaunchTasks } from './useLaunchTasks';
import { useNotificationTaps } from './useNotificationTaps';

/** Mounted once the store and the navigator are both ready. */
export const LifecycleEffects: FC = () => {
  useLaunchTasks();
  useForegroundTasks();
  useNotificationTaps();
  return null;
};
