import { launchForChecks } from '../../../test/helpers/launchForChecks';
import { createFields } from '../../../test/helpers/records';
import { installFakeClock } from '../../../test/helpers/testServices';
import { deleteDomains, saveDomain } from '../thunks/domainThunks';
import { checkAllDomains } from '../thunks/statusThunks';
import { selectStatusSummary } from './statusSelectors';

installFakeClock();

it('counts results that a run has not yet stored', async () => {
  const app = await launchForChecks(6);
  app.dispatch(checkAllDomains());

  await jest.advanceTimersByTimeAsync(100);

  expect(selectStatusSummary(app.getState())).toEqual({
    counts: { Online: 4, Slow: 2, Offline: 0, Unknown: 0 },
    lastCheckedAt: new Date().toISOString(),
  });
});

it('counts an added domain as Unknown and omits a deleted one', async () => {
  const app = await launchForChecks(2);

  await app.dispatch(saveDomain(createFields()));
  await app.dispatch(deleteDomains([app.ids[0]]));

  expect(selectStatusSummary(app.getState()).counts).toEqual({
    Online: 0,
    Slow: 1,
    Offline: 0,
    Unknown: 1,
  });
});
