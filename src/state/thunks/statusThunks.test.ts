import range from 'lodash/range';
import sum from 'lodash/sum';
import { launchForChecks } from '../../../test/helpers/launchForChecks';
import { installFakeClock, NOW } from '../../../test/helpers/testServices';
import { queryChanged, sortChanged } from '../slices/listSlice';
import {
  checkAllDomains,
  checkDomainNow,
  checkDomains,
  checkStaleDomains,
} from './statusThunks';

installFakeClock();

describe('a run', () => {
  test('stores results that survive a relaunch', async () => {
    const app = await launchForChecks(2);
    app.network.getResponse = ({ url }) =>
      url.includes('site000') ? { status: 200 } : {};

    expect(await app.runToCompletion(checkAllDomains())).toBe('finished');
    expect(app.listStatuses(await app.relaunchStore())).toEqual([
      'Online',
      'Offline',
    ]);
  });

  test('requests only the four variants of the punycode name', async () => {
    const app = await launchForChecks(1, () => ({ name: 'bücher.test' }));
    app.network.getResponse = () => ({});

    await app.runToCompletion(checkAllDomains());

    expect([...new Set(app.network.requests.map(({ url }) => url))]).toEqual([
      'https://xn--bcher-kva.test',
      'https://www.xn--bcher-kva.test',
      'http://xn--bcher-kva.test',
      'http://www.xn--bcher-kva.test',
    ]);
  });

  test('checks in list order, with hidden domains last', async () => {
    const app = await launchForChecks(6, index => ({
      tags: index < 2 ? ['client'] : [],
    }));
    app.dispatch(sortChanged({ field: 'name', direction: 'descending' }));
    app.dispatch(queryChanged('client'));

    await app.runToCompletion(checkAllDomains());

    expect(app.listRequestedIndexes()).toEqual([1, 0, 5, 4, 3, 2]);
  });

  test('skips domains whose check is switched off', async () => {
    const app = await launchForChecks(3, index => ({
      statusCheckEnabled: index !== 1,
    }));

    await app.runToCompletion(checkAllDomains());

    expect(app.listRequestedIndexes()).toEqual([0, 2]);
  });

  test('reports its progress and pending domains until it ends', async () => {
    const app = await launchForChecks(10);
    app.dispatch(checkAllDomains());

    await jest.advanceTimersByTimeAsync(150);
    expect(app.getState().status.run).toMatchObject({
      finishedCount: 4,
      totalCount: 10,
    });
    expect(app.listPendingIds()).toEqual(app.ids.slice(4));

    await jest.runAllTimersAsync();
    expect(app.getState().status.run).toBeNull();
    expect(app.listPendingIds()).toEqual([]);
  });

  test('writes its results in batches of 100', async () => {
    const app = await launchForChecks(250);

    await app.runToCompletion(checkAllDomains());

    expect(app.countWrites('status')).toBe(3);
  });

  test('rejects but keeps its results in memory when they cannot be stored', async () => {
    const app = await launchForChecks(1);
    app.storage.faults.failNext('setMany');

    await expect(app.runToCompletion(checkAllDomains())).rejects.toThrow(
      'setMany',
    );
    expect(app.listStatuses()).toEqual(['Online']);
  });

  test('keeps all four slots busy across 1,000 checks of uneven duration', async () => {
    const app = await launchForChecks(1000);
    const durations = range(1000).map(index =>
      index % 10 === 0 ? 32_000 : 50 + ((index * 7919) % 3000),
    );
    app.network.getResponse = ({ url }) => ({
      status: 200,
      delayMs: durations[Number(url.match(/\d+/)[0])],
    });

    await app.runToCompletion(checkAllDomains());

    const simulatedMs = Date.now() - NOW.getTime();
    expect(simulatedMs).toBeGreaterThanOrEqual(sum(durations) / 4);
    expect(simulatedMs).toBeLessThanOrEqual(
      (1.05 * sum(durations)) / 4 + 32_000,
    );
  });
});

describe('overlapping checks', () => {
  const runOverlappingChecks = async () => {
    const app = await launchForChecks(12);
    app.dispatch(checkDomainNow(app.ids[0]));
    app.dispatch(checkDomains(app.ids.slice(0, 6)));
    await jest.advanceTimersByTimeAsync(50);
    app.dispatch(checkDomainNow(app.ids[1]));
    app.dispatch(checkDomainNow(app.ids[5]));
    app.dispatch(checkAllDomains());
    await app.runToCompletion(checkAllDomains());
    return app;
  };

  test('run four at a time in total', async () => {
    expect((await runOverlappingChecks()).network.maxActiveCount).toBe(4);
  });

  test('request each domain once', async () => {
    const app = await runOverlappingChecks();

    expect(
      app.listRequestedIndexes().sort((first, second) => first - second),
    ).toEqual(range(12));
  });

  test('leave no domain pending when one is requested just as its check ends', async () => {
    const app = await launchForChecks(1);
    const unsubscribe = app.subscribe(() => {
      if (app.listStatuses()[0] === 'Online') {
        unsubscribe();
        app.dispatch(checkDomainNow(app.ids[0]));
      }
    });

    await app.runToCompletion(checkAllDomains());

    expect(app.listPendingIds()).toEqual([]);
  });
});

describe('Check now', () => {
  test('takes the next free slot during a run', async () => {
    const app = await launchForChecks(40);
    app.dispatch(checkAllDomains());
    await jest.advanceTimersByTimeAsync(50);

    await app.runToCompletion(checkDomainNow(app.ids[39]));

    expect(app.listRequestedIndexes().slice(0, 6)).toEqual([0, 1, 2, 3, 39, 4]);
  });

  test('also checks a domain whose check is switched off', async () => {
    const app = await launchForChecks(1, () => ({ statusCheckEnabled: false }));

    await app.runToCompletion(checkDomainNow(app.ids[0]));

    expect(app.listStatuses(await app.relaunchStore())).toEqual(['Online']);
  });
});

describe('the result cache', () => {
  test.each([
    [
      'is used by the launch check for under 5 minutes',
      checkStaleDomains,
      299_000,
      1,
    ],
    ['expires after 5 minutes', checkStaleDomains, 300_000, 2],
    ['is ignored by a manual refresh', checkAllDomains, 0, 2],
  ])('%s', async (_, createThunk, ageMs, expectedRequestCount) => {
    const app = await launchForChecks(1);
    await app.runToCompletion(checkAllDomains());
    jest.advanceTimersByTime(ageMs);

    await app.runToCompletion(createThunk());

    expect(app.network.requests).toHaveLength(expectedRequestCount);
  });
});
