import { useRef, useState } from 'react';

/** Ignores calls while `action` is running, so that a double tap runs it once. */
export const useAsyncAction = (
  action: () => Promise<unknown>,
): [runAction: () => Promise<void>, isRunning: boolean] => {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update is rendered.
  const isRunningRef = useRef(false);

  const runAction = async (): Promise<void> => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };
  return [runAction, isRunning];
};
