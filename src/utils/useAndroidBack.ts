import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android back while `isEnabled`. The most recently enabled handler takes priority. */
export const useAndroidBack = (
  isEnabled: boolean,
  onBack: () => void,
): void => {
  const handleBack = useEffectEvent((): boolean => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
};
