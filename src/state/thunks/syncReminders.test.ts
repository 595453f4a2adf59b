import countBy from 'lodash/countBy';
import {
  createDomain,
  getDateFromToday,
} from '../../../dev/sampleData/createDomain';
import { launchWithData } from '../../../test/helpers/launchWithData';
import { createDomains, listIds } from '../../../test/helpers/records';
import {
  installFakeClock,
  readStoredValue,
} from '../../../test/helpers/testServices';
import {
  selectReminderProblem,
  selectRemindersByDomain,
} from '../selectors/reminderSelectors';
import { deleteDomains, editDomains, saveDomain } from './domainThunks';
import { changeSettings } from './settingsThunks';
import { syncReminders } from './syncReminders';

// Its reminders are on 19 January and on 3, 13 and 17 February.
const DOMAIN = createDomain({ expiryDate: '2027-02-18' });
const FIRST_ID = 'reminders_2027-01-19';

installFakeClock();

let app;

beforeEach(async () => {
  app = await launchWithData({ domains: [DOMAIN] });
});

const editDomain = changes => saveDomain({ ...DOMAIN, ...changes }, DOMAIN.id);

const countMutatingCalls = () =>
  countBy(app.notifier.calls.filter(call => !call.startsWith('get')));

test('stores one record for each scheduled reminder', () => {
  const reminders = readStoredValue(app, 'reminders');

  expect(reminders.map(({ leadDays }) => leadDays)).toEqual([30, 15, 5, 1]);
  expect(reminders[0]).toMatchObject({
    domainId: DOMAIN.id,
    notificationId: FIRST_ID,
    fireAt: new Date(2027, 0, 19, 9).toISOString(),
  });
});

test.each([
  ['an unchanged plan', {}, syncReminders()],
  ['new notes', {}, editDomain({ notes: 'new' })],
  ['a new name', { schedule: 4 }, editDomain({ name: 'renamed.test' })],
  [
    'a new expiry',
    { cancel: 4, schedule: 4 },
    editDomain({ expiryDate: '2028-02-18' }),
  ],
  ['letting it expire', { cancel: 4 }, editDomain({ willRenew: false })],
  ['a deletion', { cancel: 4 }, deleteDomains([DOMAIN.id])],
  [
    'a domain with 2 reminders',
    { schedule: 2 },
    saveDomain(createDomain({ name: 'soon.test', expiryDate: '2027-01-19' })),
  ],
  ['a new time', { schedule: 4 }, changeSettings({ reminderTime: '18:00' })],
  [
    'one replaced lead day',
    { cancel: 1, schedule: 1 },
    changeSettings({ leadDays: [30, 15, 7, 1] }),
  ],
  ['Reschedule all', { schedule: 4 }, syncReminders({ recreateAll: true })],
])('%s causes the notifier calls %j', async (_, expectedCalls, thunk) => {
  await app.dispatch(thunk);

  expect(countMutatingCalls()).toEqual(expectedCalls);
});

test('leaves no reminder for a previous expiry date', async () => {
  await app.dispatch(editDomain({ expiryDate: '2027-05-01' }));
  await app.dispatch(editDomain({ expiryDate: '2028-05-01' }));

  expect(
    countBy(app.notifier.listPending(), ({ fireAt }) => fireAt.getFullYear()),
  ).toEqual({ 2028: 4 });
});

test('re-creates every notification at a cold start', async () => {
  await app.relaunchStore();

  expect(countMutatingCalls()).toEqual({ schedule: 4 });
});

test('restores a notification that the system dropped', async () => {
  app.notifier.pending.delete(FIRST_ID);

  await app.dispatch(syncReminders());

  expect(app.notifier.pending.has(FIRST_ID)).toBe(true);
});

test('creates no duplicates after two concurrent reschedules and a relaunch', async () => {
  const reschedule = syncReminders({ recreateAll: true });
  await Promise.all([app.dispatch(reschedule), app.dispatch(reschedule)]);
  await app.relaunchStore();

  expect(app.notifier.pending.size).toBe(4);
});

describe('with 68 reminders on different days', () => {
  beforeEach(async () => {
    const domains = createDomains(17, index => ({
      expiryDate: getDateFromToday(40 + 31 * index),
    }));
    app = await launchWithData({ domains });
  });

  test('never exceeds 64 pending while all of them move', async () => {
    const moveExpiry = ({ expiryDate }) => ({
      expiryDate: expiryDate.replace('202', '203'),
    });

    await app.dispatch(
      editDomains(listIds(app.getState().domains), moveExpiry),
    );

    expect(countMutatingCalls()).toEqual({ cancel: 64, schedule: 64 });
    expect(app.notifier.maxPendingCount).toBe(64);
  });

  test('counts an overdue alarm towards the 64', async () => {
    jest.setSystemTime(new Date(2027, 0, 19, 9, 10));

    await app.relaunchStore();

    expect(app.notifier.pending.has(FIRST_ID)).toBe(true);
    expect(app.notifier.maxPendingCount).toBe(64);
  });

  test('frees the slot of an overdue alarm that moves to later that day', async () => {
    jest.setSystemTime(new Date(2027, 0, 19, 9, 10));

    await app.dispatch(changeSettings({ reminderTime: '18:00' }));

    expect(app.notifier.pending.size).toBe(64);
  });

  test('refills the slot of a delivered notification', async () => {
    jest.setSystemTime(new Date(2027, 0, 20));
    app.notifier.deliverDueNotifications();

    await app.dispatch(syncReminders());

    expect(app.notifier.delivered).toHaveLength(1);
    expect(app.notifier.pending.size).toBe(64);
  });
});

describe('an alarm that is due but not yet delivered', () => {
  beforeEach(() => jest.setSystemTime(new Date(2027, 0, 19, 9, 10)));

  test('survives repeated syncs and a cold start', async () => {
    await app.dispatch(syncReminders());
    await app.dispatch(syncReminders({ recreateAll: true }));
    await app.relaunchStore();

    expect(app.notifier.pending.has(FIRST_ID)).toBe(true);
  });

  test.each([
    ['renewed', editDomain({ expiryDate: '2028-02-18' })],
    ['renamed', editDomain({ name: 'renamed.test' })],
    ['left to expire', editDomain({ willRenew: false })],
    ['deleted', deleteDomains([DOMAIN.id])],
  ])('is cancelled when its domain is %s', async (_, thunk) => {
    await app.dispatch(thunk);

    expect(app.notifier.pending.has(FIRST_ID)).toBe(false);
  });

  test('is cancelled when it is more than a day late', async () => {
    jest.setSystemTime(new Date(2027, 0, 20, 9, 10));

    await app.dispatch(syncReminders());

    expect(app.notifier.pending.has(FIRST_ID)).toBe(false);
  });

  test('is listed once after the reminder time moves to later that day', async () => {
    await app.dispatch(changeSettings({ reminderTime: '18:00' }));

    const [{ reminders }] = selectRemindersByDomain(app.getState());
    expect(reminders.map(({ fireAt }) => new Date(fireAt).getHours())).toEqual([
      18, 18, 18, 18,
    ]);
  });
});

describe('a failure', () => {
  const renewDomain = () =>
    app.dispatch(editDomain({ expiryDate: '2028-02-18' }));

  test.each(['getPermission', 'getPendingIds', 'cancel', 'schedule'])(
    'in %s is reported, and the change is still saved',
    async operation => {
      app.notifier.faults.failNext(operation);

      expect(await renewDomain()).toMatchObject({
        kind: 'saved',
        reminders: 'failed',
      });
      expect(selectReminderProblem(app.getState())).toBe('failed');
    },
  );

  test('of one notification does not prevent the others', async () => {
    app.notifier.faults.failNext('schedule');

    await renewDomain();

    expect(app.notifier.pending.size).toBe(3);
  });

  test('is repaired by the next sync', async () => {
    app.notifier.faults.failNext('schedule');
    await app.dispatch(editDomain({ name: 'renamed.test' }));

    await app.dispatch(syncReminders());

    expect(app.notifier.pending.get(FIRST_ID).body).toContain('renamed.test');
    expect(selectReminderProblem(app.getState())).toBeNull();
  });

  test('to store the reminder records is not reported as a failure to schedule', async () => {
    app.storage.faults.failWhen(operation => operation === 'setMany');

    const state = await app.relaunchStore();

    expect(selectReminderProblem(state)).toBeNull();
    expect(selectRemindersByDomain(state)[0].reminders).toHaveLength(4);
  });
});
