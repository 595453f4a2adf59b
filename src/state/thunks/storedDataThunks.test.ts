import { createDomain } from '../../../dev/sampleData/createDomain';
import { launchForChecks } from '../../../test/helpers/launchForChecks';
import { launchStore } from '../../../test/helpers/launchStore';
import { createFields } from '../../../test/helpers/records';
import {
  createTestServices,
  installFakeClock,
  readStoredValue,
} from '../../../test/helpers/testServices';
import { DEFAULT_SETTINGS } from '../../rules/settings';
import { selectReminderProblem } from '../selectors/reminderSelectors';
import { saveDomain } from './domainThunks';
import { exportDomains } from './exportThunks';
import { changeSettings } from './settingsThunks';
import { checkAllDomains } from './statusThunks';
import {
  deleteAllData,
  discardInvalidData,
  loadStoredData,
} from './storedDataThunks';
import { syncReminders } from './syncReminders';

const DOMAINS = [createDomain({ expiryDate: '2027-05-01' })];
// The fake storage, like Android, throws when it reads a value of this size.
const UNREADABLE_VALUE = 'a'.repeat(3_000_000);

installFakeClock();

describe('loading', () => {
  let services;

  beforeEach(async () => {
    services = createTestServices({
      domains: DOMAINS,
      settings: { defaultCurrency: 'EUR' },
    });
    await launchStore(services);
  });

  const relaunchWithValue = (key, value) => {
    services.storage.values.set(key, value);
    return launchStore(services);
  };

  describe.each([
    ['unreadable domains', 'domains', UNREADABLE_VALUE, { kind: 'unreadable' }],
    [
      'unreadable settings',
      'settings',
      UNREADABLE_VALUE,
      { kind: 'unreadable' },
    ],
    [
      'truncated domains',
      'domains',
      '[{"id"',
      { kind: 'invalid', storedText: '[{"id"' },
    ],
    [
      'missing chunks',
      'domains',
      'chunks:2:200000',
      { kind: 'invalid', storedText: '' },
    ],
  ])('with %s', (_, key, value, expectedLoad) => {
    test('reports a failure instead of an empty portfolio', async () => {
      const store = await relaunchWithValue(key, value);

      expect(store.getState().runtime.load).toEqual(expectedLoad);
    });

    test('lets no thunk overwrite the stored data or cancel its reminders', async () => {
      const expectedValues = new Map(services.storage.values).set(key, value);
      const store = await relaunchWithValue(key, value);

      await Promise.allSettled([
        store.dispatch(saveDomain(createFields())),
        store.dispatch(changeSettings({ reminderTime: '18:00' })),
        store.dispatch(syncReminders()),
      ]);

      expect(services.notifier.pending.size).toBe(4);
      expect(services.storage.values).toEqual(expectedValues);
    });
  });

  test('succeeds on a retry after a transient read failure', async () => {
    services.storage.faults.failNext('getItem');
    const store = await launchStore(services);
    expect(store.getState().runtime.load.kind).toBe('unreadable');

    await store.dispatch(loadStoredData());

    expect(store.getState().domains).toEqual(DOMAINS);
  });

  test.each([
    ['invalid', 'settings', '{'],
    ['invalid', 'status', '{'],
    ['invalid', 'reminders', '{'],
    ['unreadable', 'status', UNREADABLE_VALUE],
    ['unreadable', 'reminders', UNREADABLE_VALUE],
  ])('opens and schedules the domains despite %s %s', async (_, key, value) => {
    const store = await relaunchWithValue(key, value);

    expect(store.getState().domains).toEqual(DOMAINS);
    expect(readStoredValue(services, 'reminders')).toHaveLength(4);
  });

  test('keeps the settings when the user discards invalid domains', async () => {
    const store = await relaunchWithValue('domains', '{');

    await store.dispatch(discardInvalidData());

    expect(store.getState()).toMatchObject({
      domains: [],
      settings: { defaultCurrency: 'EUR' },
      runtime: { load: { kind: 'ready' } },
    });
  });
});

describe('deleteAllData', () => {
  let app;

  beforeEach(async () => {
    app = await launchForChecks(40, () => ({ notes: 'a'.repeat(5000) }));
    // With these notes, the save stores the domains in chunks.
    await app.dispatch(saveDomain(createFields()));
    await app.dispatch(changeSettings({ leadDays: [7] }));
    await app.dispatch(exportDomains('json'));
  });

  test('leaves in storage only the fact that permission was requested', async () => {
    expect(await app.dispatch(deleteAllData())).toBe('deleted');
    expect(Object.fromEntries(app.storage.values)).toEqual({
      domains: '[]',
      status: '[]',
      reminders: '[]',
      settings: JSON.stringify({
        ...DEFAULT_SETTINGS,
        hasRequestedPermission: true,
      }),
    });
  });

  test('removes pending notifications and cached exports', async () => {
    await app.dispatch(deleteAllData());

    expect(app.notifier.pending.size).toBe(0);
    expect(app.files.sharedFiles).toEqual([]);
  });

  test('stops a run, which then stores no results', async () => {
    const outcome = app.dispatch(checkAllDomains());
    await jest.advanceTimersByTimeAsync(150);

    await app.runToCompletion(deleteAllData());

    expect(await outcome).toBe('cancelled');
    expect(readStoredValue(app, 'status')).toEqual([]);
  });

  test('clears an earlier scheduling failure', async () => {
    app.notifier.faults.failNext('getPendingIds');
    await app.dispatch(syncReminders());

    await app.dispatch(deleteAllData());

    expect(selectReminderProblem(app.getState())).toBeNull();
  });

  test('deletes nothing when the write fails', async () => {
    const { domains } = app.getState();
    app.storage.faults.failNext('setMany');

    await expect(app.dispatch(deleteAllData())).rejects.toThrow('setMany');
    expect(app.getState().domains).toEqual(domains);
    expect(app.notifier.pending.size).toBe(1);
  });

  test.each([
    ['notifier', 'cancelAll'],
    ['files', 'deleteSharedFiles'],
    ['storage', 'removeMany'],
  ])(
    'reports an incomplete deletion when %s.%s fails',
    async (service, operation) => {
      app[service].faults.failNext(operation);

      expect(await app.dispatch(deleteAllData())).toBe('incomplete');
      expect(app.getState().domains).toEqual([]);
    },
  );
});
