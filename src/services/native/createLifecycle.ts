import { AppState } from 'react-native';
import type { AppLifecycle } from '../appServices';

export const createLifecycle = (): AppLifecycle => ({
  subscribe: listener => {
    let wasInForeground = AppState.currentState !== 'background';

    const subscription = AppState.addEventListener('change', state => {
      // iOS reports 'inactive' under a permission prompt or Control Centre,
      // where timers and requests keep running.
      const isInForeground = state !== 'background';
      if (isInForeground !== wasInForeground) {
        wasInForeground = isInForeground;
        listener(isInForeground);
      }
    });

    return () => subscription.remove();
  },
});
