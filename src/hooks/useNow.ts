import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const MS_PER_MINUTE = 60_000;

/** The current time, updated on each minute and on return to the foreground. */
export const useNow = (): Date => {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getNow());
    const timer = setTimeout(
      updateNow,
      MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE),
    );
    const unsubscribe = lifecycle.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, now]);

  return now;
};
