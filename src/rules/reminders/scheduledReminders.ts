import type { Domain } from '../../types/domain';
import type {
  PlannedNotification,
  ScheduledReminder,
} from '../../types/reminder';
import { groupByKey } from '../../utils/groupByKey';
import { addDays, MS_PER_DAY, toLocalInstant } from '../../utils/isoDate';
import { isRenewalDisabled } from '../expiry';
import { getFireDate } from './notificationId';
import { groupByExpiryDate } from './reminderDays';

/** Empty, and so equal to no expiry date, if `notificationId` is not a reminder's id. */
const getExpiryDate = (notificationId: string, leadDays: number): string => {
  const fireDate = getFireDate(notificationId);
  return fireDate ? addDays(fireDate, leadDays) : '';
};

/** One record for each reminder that `notifications` deliver on its exact day. */
export const listScheduledReminders = (
  notifications: PlannedNotification[],
  domains: Domain[],
  allLeadDays: number[],
): ScheduledReminder[] => {
  const domainsByExpiry = groupByExpiryDate(domains);
  return notifications.flatMap(({ id: notificationId, fireAt }) =>
    allLeadDays.flatMap(leadDays => {
      const dueDomains =
        domainsByExpiry.get(getExpiryDate(notificationId, leadDays)) ?? [];
      return dueDomains.map(({ id: domainId }) => ({
        domainId,
        leadDays,
        notificationId,
        fireAt,
      }));
    }),
  );
};

/**
 * Android delivers an inexact alarm late, so a notification can be due and still
 * pending. Returns the records of those whose domains are unchanged, by notification id.
 */
export const findOverdueReminders = (
  pendingReminders: ScheduledReminder[],
  domainsById: Map<string, Domain>,
  now: Date,
  reminderTime: string,
): Map<string, ScheduledReminder[]> => {
  // An alarm more than a day late was cancelled by a force-stop and will never fire.
  const earliestFireAt = new Date(now.getTime() - MS_PER_DAY).toISOString();
  const latestFireAt = now.toISOString();
  const isDue = ({ notificationId, fireAt }: ScheduledReminder): boolean => {
    const fireDate = getFireDate(notificationId);
    return (
      fireAt > earliestFireAt &&
      fireAt <= latestFireAt &&
      fireDate !== undefined &&
      // If `reminderTime` has moved to later that day, the new plan covers this reminder.
      toLocalInstant(fireDate, reminderTime) <= now
    );
  };
  const isUnchanged = ({
    domainId,
    fireAt,
    leadDays,
    notificationId,
  }: ScheduledReminder): boolean => {
    const domain = domainsById.get(domainId);
    return (
      domain?.expiryDate === getExpiryDate(notificationId, leadDays) &&
      domain.updatedAt <= fireAt &&
      !isRenewalDisabled(domain)
    );
  };
  const dueReminders = groupByKey(
    pendingReminders.filter(isDue),
    reminder => reminder.notificationId,
  );
  return new Map(
    [...dueReminders].filter(([, reminders]) => reminders.every(isUnchanged)),
  );
};

export const areRemindersEqual = (
  first: ScheduledReminder[],
  second: ScheduledReminder[],
): boolean =>
  first.length === second.length &&
  first.every((reminder, index) => {
    const { domainId, leadDays, notificationId, fireAt } = second[index];
    return (
      reminder.domainId === domainId &&
      reminder.leadDays === leadDays &&
      reminder.notificationId === notificationId &&
      reminder.fireAt === fireAt
    );
  });
