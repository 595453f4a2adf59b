import { screen } from '@testing-library/react-native';
import { createDomain } from '../../../dev/sampleData/createDomain';
import { installAndroidPlatform } from '../../../test/helpers/androidPlatform';
import { launchApp, renderApp } from '../../../test/helpers/renderApp';
import {
  createTestServices,
  installFakeClock,
} from '../../../test/helpers/testServices';
import {
  getButton,
  pressButton,
  setForeground,
  typeText,
} from '../../../test/helpers/userActions';

installFakeClock();

let services;
const openSettings = async (promptAnswer = 'granted') => {
  services = createTestServices({ domains: [createDomain()] });
  services.notifier.promptAnswer = promptAnswer;
  await launchApp(services);
  await pressButton('Settings');
};

const addLeadDay = async text => {
  await pressButton('Add a reminder');
  await typeText('Days before expiry', text);
  await pressButton('Add');
};

describe('with permission', () => {
  beforeEach(() => openSettings());

  test('adding a lead day schedules its reminder', async () => {
    await addLeadDay('7');

    expect(getButton('Remove the reminder 7 days before')).toBeOnTheScreen();
    expect(getButton('Scheduled reminders, 5')).toBeOnTheScreen();
  });

  test.each(['', '0', '366', '1.5', 'ten'])(
    'the lead day "%s" is rejected',
    async text => {
      await addLeadDay(text);

      expect(
        screen.getByText('Enter a whole number from 1 to 365'),
      ).toBeOnTheScreen();
    },
  );

  test('removing a lead day cancels its reminder', async () => {
    await pressButton('Remove the reminder 15 days before');

    expect(getButton('Scheduled reminders, 3')).toBeOnTheScreen();
    expect(services.notifier.pending.size).toBe(3);
  });

  test('a new time of day moves the reminders', async () => {
    await pressButton('Time of day, 09:00');
    await typeText('Time', '18:30');
    await pressButton('Done');

    expect(getButton('Time of day, 18:30')).toBeOnTheScreen();
    expect(services.notifier.listPending()[0].fireAt).toEqual(
      new Date(2027, 0, 19, 18, 30),
    );
  });

  test('Reschedule all reminders also recreates the pending ones', async () => {
    const schedule = jest.spyOn(services.notifier, 'schedule');

    await pressButton('Reschedule all reminders');

    expect(schedule).toHaveBeenCalledTimes(4);
  });

  test('Reschedule all reminders restores those that the system dropped', async () => {
    services.notifier.pending.clear();

    await pressButton('Reschedule all reminders');

    expect(screen.getByText('Reminders rescheduled')).toBeOnTheScreen();
    expect(services.notifier.pending.size).toBe(4);
  });

  test.each([
    ['Reschedule all reminders', 'schedule', 'Reminders were not scheduled'],
    [
      'Remove the reminder 1 day before',
      'cancel',
      'Reminders were not scheduled',
    ],
    [
      'Send test notification',
      'display',
      'Couldn’t send the test notification',
    ],
  ])('"%s" reports a failure to %s', async (name, operation, expectedToast) => {
    services.notifier.faults.failNext(operation);

    await pressButton(name);

    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
  });

  test('iOS has no row for the Android limits', () => {
    expect(screen.queryByText('Keep reminders working')).not.toBeOnTheScreen();
  });
});

describe('without permission', () => {
  beforeEach(() => openSettings('denied'));

  test('granting it in the system settings removes the banner and schedules the reminders', async () => {
    services.notifier.onOpenSystemSettings = () => {
      services.notifier.permission = 'granted';
    };
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    await pressButton('Open system settings');
    await setForeground(services, false);
    await setForeground(services, true);

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
    expect(getButton('Scheduled reminders, 4')).toBeOnTheScreen();
  });

  test.each(['Send test notification', 'Reschedule all reminders'])(
    '"%s" says that it is not allowed',
    async name => {
      await pressButton(name);

      expect(
        screen.getByText('Dotkeep isn’t allowed to send notifications'),
      ).toBeOnTheScreen();
    },
  );
});

test('a fresh install has no permission banner', async () => {
  await renderApp();

  await pressButton('Settings');

  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});

describe('on Android', () => {
  installAndroidPlatform();

  test('a row explains the two system switches and opens them', async () => {
    await openSettings();

    await pressButton('Keep reminders working');
    expect(screen.getByText(/Unrestricted/)).toBeOnTheScreen();
    expect(screen.getByText(/Pause app activity if unused/)).toBeOnTheScreen();
    await pressButton('Open system settings');

    expect(services.notifier.calls).toContain('openSystemSettings');
  });
});
