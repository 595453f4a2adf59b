import sortBy from 'lodash/sortBy';
import type { Domain, IsoDate } from '../../types/domain';
import type { ReminderSettings } from '../../types/settings';
import { groupByKey } from '../../utils/groupByKey';
import { addDays, toIsoDate, toLocalInstant } from '../../utils/isoDate';
import { getDaysLeft, isRenewalDisabled, isRenewalUpcoming } from '../expiry';
import { normalizeLeadDays } from '../settings';

export interface ReminderDay {
  date: IsoDate;
  /** The domains due a reminder, grouped by expiry date, earliest first. Days share groups. */
  expiryGroups: Domain[][];
}

/** Excludes domains with `willRenew` false, which get no reminders. */
export const groupByExpiryDate = (domains: Domain[]): Map<IsoDate, Domain[]> =>
  groupByKey(
    domains.filter(domain => !isRenewalDisabled(domain)),
    domain => domain.expiryDate,
  );

/** Every day that has a reminder after `now`, nearest first. */
export const listReminderDays = (
  domains: Domain[],
  settings: ReminderSettings,
  now: Date,
): ReminderDay[] => {
  const today = toIsoDate(now);
  const minDayOffset =
    toLocalInstant(today, settings.reminderTime) > now ? 0 : 1;
  const leadDays = normalizeLeadDays(settings.leadDays);
  // Date arithmetic runs once for each expiry date, not for each domain.
  const reminders = sortBy(
    [...groupByExpiryDate(domains)],
    ([expiryDate]) => expiryDate,
  )
    .flatMap(([expiryDate, expiryGroup]) => {
      const daysLeft = getDaysLeft(expiryDate, today);
      return leadDays.map(leadDayCount => ({
        dayOffset: daysLeft - leadDayCount,
        expiryGroup,
      }));
    })
    .filter(({ dayOffset }) => dayOffset >= minDayOffset);
  const remindersByDayOffset = groupByKey(
    reminders,
    reminder => reminder.dayOffset,
  );

  return sortBy([...remindersByDayOffset], ([dayOffset]) => dayOffset).map(
    ([dayOffset, dayReminders]) => ({
      date: addDays(today, dayOffset),
      expiryGroups: dayReminders.map(reminder => reminder.expiryGroup),
    }),
  );
};

export const getNextReminderTime = (
  domain: Domain,
  settings: ReminderSettings,
  now: Date,
): Date | null => {
  const [nextDay] = listReminderDays([domain], settings, now);
  return nextDay ? toLocalInstant(nextDay.date, settings.reminderTime) : null;
};

/** True for a domain that is due for renewal but whose reminders are all in the past. */
export const lacksFutureReminder = (
  domain: Domain,
  settings: ReminderSettings,
  now: Date,
): boolean =>
  isRenewalUpcoming(domain, toIsoDate(now)) &&
  getNextReminderTime(domain, settings, now) === null;
