import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createNotifier } from './createNotifier';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOW = new Date('2027-01-09T08:00:00Z');
const FIRE_AT = new Date('2027-01-10T09:00:00Z');

const notifier = createNotifier();

const scheduleNotification = async (body = 'Body') => {
  await notifier.schedule('reminder-1', FIRE_AT, 'Title', body);
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
};

const mockAuthorizationStatus = statusName =>
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  mockAuthorizationStatus('AUTHORIZED');
});

describe('permission', () => {
  test.each([
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
    ['DENIED', 'denied'],
    ['NOT_DETERMINED', 'denied'],
  ])('maps %s to %s', async (statusName, expected) => {
    mockAuthorizationStatus(statusName);

    expect(await notifier.getPermission()).toBe(expected);
  });

  test('is denied while the channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await notifier.getPermission()).toBe('denied');
    expect(notifee.isChannelBlocked).toHaveBeenCalledWith('expiry-reminders');
  });

  test('requestPermission returns the status after the prompt', async () => {
    mockAuthorizationStatus('NOT_DETERMINED');
    notifee.requestPermission.mockImplementationOnce(async () =>
      mockAuthorizationStatus('AUTHORIZED'),
    );

    expect(await notifier.requestPermission()).toBe('granted');
  });
});

describe('schedule', () => {
  test('sets an inexact alarm that fires during Doze', async () => {
    const { trigger } = await scheduleNotification();

    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: FIRE_AT.getTime(),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('passes the id, icon, press action and sound', async () => {
    const { notification } = await scheduleNotification();

    expect(notification).toMatchObject({
      id: 'reminder-1',
      title: 'Title',
      android: {
        channelId: 'expiry-reminders',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        sound: 'default',
      },
      ios: { sound: 'default' },
    });
  });

  test('first creates a channel with the default sound', async () => {
    await scheduleNotification();

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'expiry-reminders', sound: 'default' }),
    );
    expect(notifee.createChannel.mock.invocationCallOrder[0]).toBeLessThan(
      notifee.createTriggerNotification.mock.invocationCallOrder[0],
    );
  });

  test('converts the body to HTML in the big-text style on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    const { notification } = await scheduleNotification('a & b\nc');

    expect(notification.android.style).toEqual({
      type: AndroidStyle.BIGTEXT,
      text: 'a &amp; b<br>c',
    });
  });

  test('keeps the body as plain text on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    const { notification } = await scheduleNotification('a & b\nc');

    expect(notification.body).toBe('a & b\nc');
  });

  test('does nothing without permission', async () => {
    mockAuthorizationStatus('DENIED');

    await notifier.schedule('reminder-1', FIRE_AT, 'Title', 'Body');

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('does nothing when fireAt is not in the future', async () => {
    await notifier.schedule('reminder-1', NOW, 'Title', 'Body');

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

test('display delivers on the channel without a trigger', async () => {
  await notifier.display('Title', 'Body');

  expect(notifee.createChannel).toHaveBeenCalled();
  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Title', body: 'Body' }),
  );
});

test('cancel removes the trigger and keeps a delivered notification', async () => {
  await notifier.cancel('reminder-1');

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('reminder-1');
  expect(notifee.cancelNotification).not.toHaveBeenCalled();
});

test('cancelAll removes pending and delivered notifications', async () => {
  await notifier.cancelAll();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});

test('getPendingIds returns the trigger ids', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['reminder-1']);

  expect(await notifier.getPendingIds()).toEqual(['reminder-1']);
});

test('openSystemSettings uses Linking, which also works on iOS', async () => {
  await notifier.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
