import { setImmediate as flushPromises } from 'node:timers/promises';
import notifee, { EventType } from '@notifee/react-native';
import { createNotifier } from './createNotifier';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const TAP_DETAIL = { notification: { id: 'reminder-1' } };

const listener = jest.fn();

const emitEvent = (methodName, type = EventType.PRESS) => {
  const [handleEvent] = notifee[methodName].mock.lastCall;
  return handleEvent({ type, detail: TAP_DETAIL });
};

const subscribeListener = async notifier => {
  const unsubscribe = notifier.subscribeToTaps(listener);
  await flushPromises();
  return unsubscribe;
};

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports the notification id of a tap from %s',
  async methodName => {
    await subscribeListener(createNotifier());

    await emitEvent(methodName);

    expect(listener.mock.calls).toEqual([['reminder-1']]);
  },
);

test('reports a tap that preceded the subscription', async () => {
  const notifier = createNotifier();
  await emitEvent('onBackgroundEvent');

  await subscribeListener(notifier);

  expect(listener.mock.calls).toEqual([['reminder-1']]);
});

test.each(['DELIVERED', 'DISMISSED'])('ignores a %s event', async typeName => {
  await subscribeListener(createNotifier());

  await emitEvent('onForegroundEvent', EventType[typeName]);

  expect(listener).not.toHaveBeenCalled();
});

test('reports nothing after unsubscribe', async () => {
  const unsubscribe = await subscribeListener(createNotifier());

  unsubscribe();
  await emitEvent('onForegroundEvent');

  expect(listener).not.toHaveBeenCalled();
});

describe('a tap that launched the app', () => {
  beforeEach(() =>
    notifee.getInitialNotification.mockResolvedValue(TAP_DETAIL),
  );

  test('is reported on subscription', async () => {
    await subscribeListener(createNotifier());

    expect(listener.mock.calls).toEqual([['reminder-1']]);
  });

  test('is reported once when it also arrives as an event', async () => {
    await subscribeListener(createNotifier());

    await emitEvent('onForegroundEvent');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is not repeated for a later subscription', async () => {
    const notifier = createNotifier();
    const unsubscribe = await subscribeListener(notifier);
    unsubscribe();

    await subscribeListener(notifier);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
