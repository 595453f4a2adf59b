import type { Domain, IsoDate } from '../../types/domain';
import { addDays } from '../../utils/isoDate';
import { isRenewalDisabled } from '../expiry';

// An id names the reminder days that its notification covers. It is therefore
// deterministic, and a tap needs no list of domain ids, which could exceed
// Android's limit on the size of an intent.
const NOTIFICATION_ID = /^reminders_(\d{4}-\d\d-\d\d)(?:_(\d{4}-\d\d-\d\d))?$/;

export const createDayId = (date: IsoDate): string => `reminders_${date}`;

export const createSummaryId = (
  firstDate: IsoDate,
  lastDate: IsoDate,
): string => `reminders_${firstDate}_${lastDate}`;

export const isSummaryId = (notificationId: string): boolean =>
  NOTIFICATION_ID.exec(notificationId)?.[2] !== undefined;

/** The day that `notificationId` was planned for, which no time-zone change can shift. */
export const getFireDate = (notificationId: string): IsoDate | undefined =>
  NOTIFICATION_ID.exec(notificationId)?.[1];

/** The domains that have a reminder on a day that `notificationId` covers. */
export const findNotificationDomains = (
  notificationId: string,
  domains: Domain[],
  leadDays: number[],
): Domain[] => {
  const match = NOTIFICATION_ID.exec(notificationId);
  if (!match) {
    return [];
  }
  const [, firstDate, lastDate = firstDate] = match;
  const expiryRanges = leadDays.map(leadDayCount => ({
    start: addDays(firstDate, leadDayCount),
    end: addDays(lastDate, leadDayCount),
  }));
  return domains.filter(
    domain =>
      !isRenewalDisabled(domain) &&
      expiryRanges.some(
        ({ start, end }) =>
          domain.expiryDate >= start && domain.expiryDate <= end,
      ),
  );
};
