import { useAppSelector } from '../state/hooks';
import type { ImportOptions } from '../types/import';
import { useServices } from './useServices';

/** Returns a function, so that `now` is the time of the import and not of the render. */
export const useImportOptions = (): (() => ImportOptions) => {
  const { clock, createId } = useServices();
  const defaultCurrency = useAppSelector(
    state => state.settings.defaultCurrency,
  );
  return () => ({ defaultCurrency, now: clock.getNow(), createId });
};
