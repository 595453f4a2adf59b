import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import type {
  AndroidChannel,
  Event,
  Notification,
} from '@notifee/react-native';
import escapeHtml from 'lodash/escape';
import { Linking, Platform } from 'react-native';
import type { NotificationPermission } from '../../types/reminder';
import type { Notifier } from '../notifier';

// Android fixes a channel's sound and importance when it is first created.
const CHANNEL: AndroidChannel = {
  id: 'expiry-reminders',
  name: 'Expiry reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

// On Android Notifee parses text as HTML, which turns a newline into a space.
const formatText = (text: string): string =>
  Platform.OS === 'android' ? escapeHtml(text).replace(/\n/g, '<br>') : text;

const buildNotification = (title: string, body: string): Notification => ({
  title: formatText(title),
  body: formatText(body),
  android: {
    channelId: CHANNEL.id,
    smallIcon: 'ic_notification',
    // Android 7 has no channels and reads these two from the notification.
    importance: CHANNEL.importance,
    sound: CHANNEL.sound,
    // Without a press action, a tap does not open the app.
    pressAction: { id: 'default' },
    style: { type: AndroidStyle.BIGTEXT, text: formatText(body) },
  },
  ios: { sound: 'default' },
});

const getPermission = async (): Promise<NotificationPermission> => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL.id);
  return isAuthorized && !isChannelBlocked ? 'granted' : 'denied';
};

const scheduleNotification: Notifier['schedule'] = async (
  id,
  fireAt,
  title,
  body,
) => {
  if ((await getPermission()) === 'denied') {
    return;
  }
  await notifee.createChannel(CHANNEL);
  // fireAt can elapse after planning, and Notifee throws on a past timestamp.
  if (fireAt.getTime() <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    { id, ...buildNotification(title, body) },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
      // Fires during Doze and, unlike an exact alarm, needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
};

/** Starts receiving taps, and buffers them while there is no subscriber. */
const registerTapHandlers = (): Notifier['subscribeToTaps'] => {
  const listeners = new Set<(notificationId: string) => void>();
  const bufferedIds: string[] = [];
  // One tap can arrive both as an event and as the initial notification.
  const tappedIds = new Set<string>();

  const reportTap = (id: string | undefined): void => {
    if (id === undefined || tappedIds.has(id)) {
      return;
    }
    tappedIds.add(id);
    if (listeners.size === 0) {
      bufferedIds.push(id);
    }
    listeners.forEach(listener => listener(id));
  };

  const handleEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS) {
      reportTap(detail.notification?.id);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    bufferedIds.splice(0).forEach(id => listener(id));
    notifee
      .getInitialNotification()
      .then(initial => reportTap(initial?.notification.id));
    return () => {
      listeners.delete(listener);
    };
  };
};

export const createNotifier = (): Notifier => ({
  getPermission,
  requestPermission: async () => {
    await notifee.requestPermission();
    return getPermission();
  },
  schedule: scheduleNotification,
  cancel: id => notifee.cancelTriggerNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  getPendingIds: () => notifee.getTriggerNotificationIds(),
  display: async (title, body) => {
    await notifee.createChannel(CHANNEL);
    await notifee.displayNotification(buildNotification(title, body));
  },
  subscribeToTaps: registerTapHandlers(),
  // Notifee's openNotificationSettings does nothing on iOS.
  openSystemSettings: () => Linking.openSettings(),
});
