import { launchStore } from './launchStore';
import { createTestServices } from './testServices';

/** Launches a store on `storedValues`. Returns its methods together with the fakes. */
export const launchWithData = async (storedValues = {}) => {
  const services = createTestServices(storedValues);
  const store = await launchStore(services);
  // Tests assert only the calls that follow the launch.
  services.notifier.calls.length = 0;
  const setMany = jest.spyOn(services.storage, 'setMany');
  return {
    ...services,
    ...store,
    /** Resolves with the state of a new store on the same fakes. */
    relaunchStore: async () => (await launchStore(services)).getState(),
    /** Each sync reads the pending ids once. */
    countSyncs: () =>
      services.notifier.calls.filter(call => call === 'getPendingIds').length,
    countWrites: key =>
      setMany.mock.calls.filter(([entries]) => key in entries).length,
  };
};
