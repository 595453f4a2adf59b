import { launchForChecks } from '../../../test/helpers/launchForChecks';
import { createFields } from '../../../test/helpers/records';
import { installFakeClock } from '../../../test/helpers/testServices';
import { deleteDomains, saveDomain } from '../thunks/domainThunks';
import { checkAllDomains } from '../thunks/statusThunks';
import { selectStatusSummary } from './statusSelectors';

installFakeClock();

test('counts results that a run has not yet stored', async () => {
  const app = await launchForChecks(6);
  app.dispatch(checkAllDomains());

  await jest.advanceTimersByTimeAsync(100);

  expect(selectStatusSummary(app.getState())).toEqual({
    counts: { Online: 4, Slow: 2, Offline: 0, Unknown: 0 },
    lastCheckedAt: new Date().toISOString(),
  });
});

test('counts an added domain as Unknown', async () => {
  const app = await launchForChecks(2);

  await app.dispatch(saveDomain(createFields()));

  expect(selectStatusSummary(app.getState()).counts.Unknown).toBe(1);
});

test('omits a deleted domain', async () => {
  const app = await launchForChecks(2);

  await app.dispatch(deleteDomains([app.ids[0]]));

  expect(selectStatusSummary(app.getState()).counts).toEqual({
    Online: 0,
    Slow: 1,
    Offline: 0,
    Unknown: 0,
  });
});
