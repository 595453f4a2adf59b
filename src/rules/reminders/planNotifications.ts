import flatten from 'lodash/flatten';
import sumBy from 'lodash/sumBy';
import type { Domain } from '../../types/domain';
import type { PlannedNotification } from '../../types/reminder';
import type { ReminderSettings } from '../../types/settings';
import { groupByKey } from '../../utils/groupByKey';
import { getMonth, toLocalInstant } from '../../utils/isoDate';
import { createDayId, createSummaryId } from './notificationId';
import { formatDayText, formatSummaryText } from './notificationText';
import { listReminderDays } from './reminderDays';
import type { ReminderDay } from './reminderDays';

// iOS silently drops pending notifications beyond this count.
export const MAX_PENDING_COUNT = 64;
const SUMMARY_SLOT_COUNT = 12;

/** How many of `days` hold the nearest `reminderCount` reminders. */
const countDaysForReminders = (
  days: ReminderDay[],
  reminderCount: number,
): number => {
  let dayCount = 0;
  for (let total = 0; total < reminderCount; dayCount += 1) {
    total += sumBy(days[dayCount].expiryGroups, group => group.length);
  }
  return dayCount;
};

/** How many of `days` get a notification of their own. */
const countExactDays = (days: ReminderDay[], slotCount: number): number => {
  if (days.length <= slotCount) {
    return days.length;
  }
  const dayCount = Math.max(
    slotCount - SUMMARY_SLOT_COUNT,
    countDaysForReminders(days, slotCount),
  );
  // One summary must remain. It fires on its first day, so that day is still on time.
  return Math.min(dayCount, slotCount - 1);
};

/** One group for each calendar month. The last of `slotCount` also takes all later months. */
const groupIntoSummaries = (
  days: ReminderDay[],
  slotCount: number,
): ReminderDay[][] => {
  const months = [...groupByKey(days, day => getMonth(day.date)).values()];
  return months.length <= slotCount
    ? months
    : [...months.slice(0, slotCount - 1), months.slice(slotCount - 1).flat()];
};

/** Fits every future reminder into at most `slotCount` notifications, nearest first. */
export const planNotifications = (
  domains: Domain[],
  settings: ReminderSettings,
  now: Date,
  slotCount: number = MAX_PENDING_COUNT,
): PlannedNotification[] => {
  const createNotification = (
    id: string,
    coveredDays: ReminderDay[],
    formatText: typeof formatDayText,
  ): PlannedNotification => {
    const fireDate = coveredDays[0].date;
    const dueDomains = flatten([
      ...new Set(coveredDays.flatMap(day => day.expiryGroups)),
    ]);
    return {
      id,
      fireAt: toLocalInstant(fireDate, settings.reminderTime).toISOString(),
      ...formatText(dueDomains, fireDate),
      domainIds: dueDomains.map(domain => domain.id),
    };
  };

  const days = listReminderDays(domains, settings, now);
  const exactDayCount = countExactDays(days, slotCount);
  const summaries = groupIntoSummaries(
    days.slice(exactDayCount),
    slotCount - exactDayCount,
  );
  return [
    ...days
      .slice(0, exactDayCount)
      .map(day =>
        createNotification(createDayId(day.date), [day], formatDayText),
      ),
    ...summaries.map(summary => {
      const id = createSummaryId(
        summary[0].date,
        summary[summary.length - 1].date,
      );
      return createNotification(id, summary, formatSummaryText);
    }),
  ];
};
