import {
  selectIsCheckPending,
  selectStatusResult,
} from '../../src/state/selectors/statusSelectors';
import { launchWithData } from './launchWithData';
import { createDomains, createResult, listIds } from './records';

/**
 * Launches with `domainCount` domains whose earlier result is Slow. The fake network
 * answers in 100 ms, so a new result is Online. Requires the fake clock.
 */
export const launchForChecks = async (domainCount, getOverrides) => {
  const domains = createDomains(domainCount, getOverrides);
  const ids = listIds(domains);
  const status = ids.map(domainId =>
    createResult({ domainId, status: 'Slow', responseMs: 3000 }),
  );
  const app = await launchWithData({ domains, status });
  return {
    ...app,
    domains,
    ids,
    listStatuses: (state = app.getState()) =>
      ids.map(id => selectStatusResult(state, id)?.status),
    listPendingIds: () =>
      ids.filter(id => selectIsCheckPending(app.getState(), id)),
    /** The index of each request's domain, in the order of sending. */
    listRequestedIndexes: () =>
      app.network.requests.map(({ url }) =>
        domains.findIndex(({ name }) => url.endsWith(name)),
      ),
    /** Dispatches `thunk` and runs the fake clock until no timer is left. */
    async runToCompletion(thunk) {
      const [outcome] = await Promise.all([
        app.dispatch(thunk),
        jest.runAllTimersAsync(),
      ]);
      return outcome;
    },
  };
};
