import type { RootState } from '../store';

/** Until the stored data loads, the state holds defaults, which must not replace that data or its reminders. */
export const assertDataLoaded = ({ runtime: { load } }: RootState): void => {
  if (load.kind !== 'ready') {
    throw new Error(`Expected load state "ready", but it is "${load.kind}"`);
  }
};
