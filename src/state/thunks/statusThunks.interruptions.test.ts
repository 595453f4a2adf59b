import countBy from 'lodash/countBy';
import { launchForChecks } from '../../../test/helpers/launchForChecks';
import { installFakeClock } from '../../../test/helpers/testServices';
import { deleteDomains, saveDomain } from './domainThunks';
import {
  cancelChecks,
  checkAllDomains,
  checkDomainNow,
  checkDomains,
} from './statusThunks';

installFakeClock();

describe('without a connection', () => {
  test.each([
    ['a run', checkAllDomains],
    ['Check now', checkDomainNow],
  ])('%s sends nothing and gives Unknown', async (_, createThunk) => {
    const app = await launchForChecks(1);
    app.network.isOnline = false;

    expect(await app.runToCompletion(createThunk(app.ids[0]))).toBe(
      'disconnected',
    );
    expect(app.network.requests).toEqual([]);
    expect(app.listStatuses()).toEqual(['Unknown']);
  });
});

describe('when the connection drops after 3 of 20 checks', () => {
  let app;
  let outcomes;

  beforeEach(async () => {
    app = await launchForChecks(20);
    app.network.getResponse = ({ url }) => ({
      status: 200,
      delayMs: /site00[0-2]/.test(url) ? 100 : 1000,
    });
    setTimeout(() => (app.network.isOnline = false), 150);
    outcomes = await Promise.all([
      app.dispatch(checkDomains(app.ids.slice(0, 5))),
      app.runToCompletion(checkAllDomains()),
    ]);
  });

  test('the other 17 are Unknown', () => {
    expect(countBy(app.listStatuses())).toEqual({ Online: 3, Unknown: 17 });
  });

  test('only one of two overlapping runs reports it', () => {
    expect(outcomes).toEqual(['disconnected', 'cancelled']);
  });
});

describe('when connectivity cannot be read', () => {
  test.each([
    ['Online', { status: 200 }],
    ['Unknown', {}],
  ])(
    'a run ends with %s for the response %j',
    async (expectedStatus, response) => {
      const app = await launchForChecks(1);
      app.network.getResponse = () => response;
      jest
        .spyOn(app.network, 'isConnected')
        .mockRejectedValue(new Error('Injected failure'));

      await app.runToCompletion(checkAllDomains());

      expect(app.listStatuses()).toEqual([expectedStatus]);
      expect(app.getState().status.run).toBeNull();
    },
  );
});

describe('when a run is stopped', () => {
  let app;
  let outcome;

  beforeEach(async () => {
    app = await launchForChecks(10);
    outcome = app.dispatch(checkAllDomains());
    await jest.advanceTimersByTimeAsync(150);
    app.dispatch(cancelChecks());
  });

  test('no domain stays pending', () => {
    expect(app.listPendingIds()).toEqual([]);
  });

  test('no further request is sent', async () => {
    await jest.runAllTimersAsync();

    expect(await outcome).toBe('cancelled');
    expect(app.network.requests).toHaveLength(8);
  });

  test('finished results are stored and the others keep their earlier result', async () => {
    await outcome;

    expect(countBy(app.listStatuses(await app.relaunchStore()))).toEqual({
      Online: 4,
      Slow: 6,
    });
  });

  test('a run that starts at once checks every domain', async () => {
    expect(await app.runToCompletion(checkAllDomains())).toBe('finished');
    expect(countBy(app.listStatuses())).toEqual({ Online: 10 });
  });
});

describe('a change during a run', () => {
  const CHANGES = {
    deleted: domain => deleteDomains([domain.id]),
    renamed: domain =>
      saveDomain({ ...domain, name: 'renamed.test' }, domain.id),
    'switched off': domain =>
      saveDomain({ ...domain, statusCheckEnabled: false }, domain.id),
    'given notes': domain => saveDomain({ ...domain, notes: 'new' }, domain.id),
  };
  const ACTIVE_INDEX = 0;
  const QUEUED_INDEX = 4;

  const changeDuringRun = async (change, index) => {
    const app = await launchForChecks(5);
    app.dispatch(checkAllDomains());
    await jest.advanceTimersByTimeAsync(50);
    await app.runToCompletion(CHANGES[change](app.domains[index]));
    return app;
  };

  test.each([
    ['deleted', undefined],
    ['renamed', undefined],
    ['switched off', undefined],
    ['given notes', 'Online'],
  ])(
    'a domain %s during its check has the stored status %p',
    async (change, expectedStatus) => {
      const app = await changeDuringRun(change, ACTIVE_INDEX);

      expect(app.listStatuses(await app.relaunchStore())[ACTIVE_INDEX]).toBe(
        expectedStatus,
      );
    },
  );

  test.each(['deleted', 'switched off'])(
    'a domain %s while queued is not requested',
    async change => {
      const app = await changeDuringRun(change, QUEUED_INDEX);

      expect(app.listRequestedIndexes()).toEqual([0, 1, 2, 3]);
      expect(app.getState().status.run).toBeNull();
    },
  );

  test('a domain renamed while queued is checked under its new name', async () => {
    const app = await changeDuringRun('renamed', QUEUED_INDEX);

    expect(app.network.requests.at(-1).url).toBe('https://renamed.test');
    expect(app.listStatuses()[QUEUED_INDEX]).toBe('Online');
  });
});
