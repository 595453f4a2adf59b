import noop from 'lodash/noop';
import {
  MAX_PENDING_COUNT,
  planNotifications,
} from '../../rules/reminders/planNotifications';
import {
  areRemindersEqual,
  findOverdueReminders,
  listScheduledReminders,
} from '../../rules/reminders/scheduledReminders';
import { parseStoredReminders } from '../../rules/storedData';
import type { Notifier } from '../../services/notifier';
import type { PlannedNotification } from '../../types/reminder';
import { selectDomainsById } from '../selectors/domainSelectors';
import {
  permissionRead,
  syncFailed,
  syncSucceeded,
} from '../slices/remindersSlice';
import type { AppThunk } from '../store';
import { assertDataLoaded } from './assertDataLoaded';

export type SyncOutcome = 'scheduled' | 'denied' | 'failed';

interface SyncOptions {
  /** Schedules every notification again, including those that appear to be pending. */
  recreateAll?: boolean;
}

const hasSameContent = (
  first: PlannedNotification,
  second: PlannedNotification,
): boolean =>
  first.id === second.id &&
  first.fireAt === second.fireAt &&
  first.title === second.title &&
  first.body === second.body;

/** Attempts every notification, so that one failure does not lose the later ones. */
const scheduleAll = async (
  notifier: Notifier,
  notifications: PlannedNotification[],
): Promise<void> => {
  const results = await Promise.allSettled(
    notifications.map(({ id, fireAt, title, body }) =>
      notifier.schedule(id, new Date(fireAt), title, body),
    ),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
};

const applyPlan =
  ({ recreateAll }: SyncOptions): AppThunk<Promise<SyncOutcome>> =>
  async (dispatch, getState, { services: { notifier, clock }, storage }) => {
    assertDataLoaded(getState());
    const permission = await notifier.getPermission();
    dispatch(permissionRead(permission));
    const { domains, settings } = getState();
    const { schedule } = getState().reminders;
    const previousReminders =
      schedule?.reminders ??
      parseStoredReminders(
        (await storage.read('reminders').catch(() => null))?.text,
      );
    const pendingIds = new Set(await notifier.getPendingIds());

    const now = clock.getNow();
    const overdueByNotificationId = findOverdueReminders(
      previousReminders.filter(({ notificationId }) =>
        pendingIds.has(notificationId),
      ),
      selectDomainsById(getState()),
      now,
      settings.reminderTime,
    );
    const notifications =
      permission === 'granted'
        ? planNotifications(
            domains,
            settings,
            now,
            MAX_PENDING_COUNT - overdueByNotificationId.size,
          )
        : [];

    // Cancelling comes first, so the pending count never exceeds the limit.
    const plannedIds = new Set(notifications.map(({ id }) => id));
    for (const id of pendingIds) {
      if (!plannedIds.has(id) && !overdueByNotificationId.has(id)) {
        await notifier.cancel(id);
      }
    }
    // `schedule` is null at launch, because Android still lists alarms that a force-stop removed.
    const isUpToDate = (notification: PlannedNotification): boolean =>
      pendingIds.has(notification.id) &&
      schedule !== null &&
      schedule.notifications.some(previous =>
        hasSameContent(previous, notification),
      );
    await scheduleAll(
      notifier,
      notifications.filter(
        notification => recreateAll || !isUpToDate(notification),
      ),
    );

    const reminders = [...overdueByNotificationId.values()]
      .flat()
      .concat(
        listScheduledReminders(notifications, domains, settings.leadDays),
      );
    if (!schedule || !areRemindersEqual(reminders, schedule.reminders)) {
      // The notifications are scheduled either way, and each launch rebuilds these records.
      await storage.write({ reminders: JSON.stringify(reminders) }).catch(noop);
    }
    dispatch(syncSucceeded({ notifications, reminders }));
    return permission === 'granted' ? 'scheduled' : 'denied';
  };

/**
 * Makes the system's pending notifications match the plan. It never rejects,
 * because the change that triggered it is already stored.
 */
export const syncReminders =
  (options: SyncOptions = {}): AppThunk<Promise<SyncOutcome>> =>
  (dispatch, _getState, { enqueueWrite }) =>
    enqueueWrite(async () => {
      try {
        return await dispatch(applyPlan(options));
      } catch {
        dispatch(syncFailed());
        return 'failed';
      }
    });
