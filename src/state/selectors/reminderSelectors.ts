import { createSelector } from '@reduxjs/toolkit';
import partition from 'lodash/partition';
import { isSummaryId } from '../../rules/reminders/notificationId';
import type { Domain, IsoDateTime } from '../../types/domain';
import type { ScheduledReminder } from '../../types/reminder';
import { groupByKey } from '../../utils/groupByKey';
import type { RootState } from '../store';
import { selectDomainsById } from './domainSelectors';

export interface DomainReminders {
  domain: Domain;
  reminders: ScheduledReminder[];
}

interface ScheduleOverview {
  exactReminders: ScheduledReminder[];
  lastExactFireAt: IsoDateTime | undefined;
  summaryCount: number;
}

/** Why reminders cannot be delivered, or null if they can. */
export const selectReminderProblem = ({
  reminders,
  settings,
}: RootState): 'denied' | 'noLeadDays' | 'failed' | null => {
  if (reminders.permission === 'denied' && settings.hasRequestedPermission) {
    return 'denied';
  }
  if (settings.leadDays.length === 0) {
    return 'noLeadDays';
  }
  return reminders.hasSyncFailed ? 'failed' : null;
};

export const selectScheduleOverview = createSelector(
  [(state: RootState) => state.reminders.schedule],
  (schedule): ScheduleOverview => {
    const [summaries, exactNotifications] = partition(
      schedule?.notifications,
      ({ id }) => isSummaryId(id),
    );
    const exactIds = new Set(exactNotifications.map(({ id }) => id));
    return {
      exactReminders:
        schedule?.reminders.filter(({ notificationId }) =>
          exactIds.has(notificationId),
        ) ?? [],
      lastExactFireAt: exactNotifications.at(-1)?.fireAt,
      summaryCount: summaries.length,
    };
  },
);

/** Exact reminders, ordered by each domain's nearest one. */
export const selectRemindersByDomain = createSelector(
  [selectScheduleOverview, selectDomainsById],
  ({ exactReminders }, domainsById): DomainReminders[] =>
    [...groupByKey(exactReminders, reminder => reminder.domainId)].flatMap(
      ([domainId, reminders]) => {
        const domain = domainsById.get(domainId);
        return domain ? [{ domain, reminders }] : [];
      },
    ),
);
