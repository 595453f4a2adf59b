import { createDomain } from '../../../dev/sampleData/createDomain';
import { launchWithData } from '../../../test/helpers/launchWithData';
import {
  installFakeClock,
  readStoredValue,
} from '../../../test/helpers/testServices';
import { selectReminderProblem } from '../selectors/reminderSelectors';
import { saveDomain } from './domainThunks';
import { sendTestNotification } from './permissionThunks';
import { changeSettings } from './settingsThunks';
import { syncReminders } from './syncReminders';

installFakeClock();

let app;

beforeEach(async () => {
  app = await launchWithData();
});

const addDomain = name => app.dispatch(saveDomain(createDomain({ name })));

const countPrompts = () =>
  app.notifier.calls.filter(call => call === 'requestPermission').length;

test('neither prompts nor reports a problem on a fresh install', () => {
  expect(app.notifier.permission).toBeNull();
  expect(selectReminderProblem(app.getState())).toBeNull();
});

test.each(['granted', 'denied'])(
  'prompts only at the first save when the answer is %s',
  async answer => {
    app.notifier.promptAnswer = answer;

    await addDomain('first.test');
    await addDomain('second.test');
    await app.relaunchStore();

    expect(countPrompts()).toBe(1);
  },
);

test('prompts again after a prompt that failed', async () => {
  app.notifier.faults.failNext('requestPermission');
  await addDomain('first.test');

  await app.relaunchStore();

  expect(app.notifier.pending.size).toBe(4);
});

test('does not block other writes while the prompt is open', async () => {
  jest
    .spyOn(app.notifier, 'requestPermission')
    .mockReturnValue(new Promise(() => {}));
  addDomain('first.test');
  await jest.runAllTimersAsync();

  await app.dispatch(changeSettings({ defaultCurrency: 'EUR' }));

  expect(readStoredValue(app, 'settings').defaultCurrency).toBe('EUR');
});

test('displays the test notification at once', async () => {
  expect(await app.dispatch(sendTestNotification())).toBe('granted');
  expect(app.notifier.delivered).toMatchObject([
    { title: 'Test notification' },
  ]);
});

describe('when permission is denied', () => {
  let outcome;

  beforeEach(async () => {
    app.notifier.promptAnswer = 'denied';
    outcome = await addDomain('first.test');
  });

  test('saves the domain without reminders', () => {
    expect(outcome).toMatchObject({ kind: 'saved', reminders: 'denied' });
    expect(readStoredValue(app, 'reminders')).toEqual([]);
  });

  test('still reports the problem after a relaunch', async () => {
    expect(selectReminderProblem(await app.relaunchStore())).toBe('denied');
  });

  test('displays no test notification', async () => {
    expect(await app.dispatch(sendTestNotification())).toBe('denied');
    expect(app.notifier.delivered).toEqual([]);
  });

  test('schedules everything at the first sync after a grant', async () => {
    app.notifier.permission = 'granted';

    await app.dispatch(syncReminders());

    expect(app.notifier.pending.size).toBe(4);
    expect(selectReminderProblem(app.getState())).toBeNull();
  });
});
