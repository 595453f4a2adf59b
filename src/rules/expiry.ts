import type { Domain, ExpiryState, IsoDate } from '../types/domain';
import type { DateRange } from '../types/list';
import { formatCount } from '../utils/formatNumber';
import {
  addDays,
  countDaysBetween,
  MAX_DATE,
  MIN_DATE,
} from '../utils/isoDate';

const EXPIRING_SOON_DAY_COUNT = 30;

export const EXPIRY_STATE_LABELS: Record<ExpiryState, string> = {
  active: 'Active',
  expiringSoon: 'Expiring soon',
  expired: 'Expired',
};

export const getDaysLeft = (expiryDate: IsoDate, today: IsoDate): number =>
  countDaysBetween(today, expiryDate);

export const getExpiryState = (daysLeft: number): ExpiryState => {
  if (daysLeft < 0) {
    return 'expired';
  }
  return daysLeft <= EXPIRING_SOON_DAY_COUNT ? 'expiringSoon' : 'active';
};

/** The expiry dates that have `state`. Filters compare these instead of counting days. */
export const getExpiryStateRange = (
  state: ExpiryState,
  today: IsoDate,
): DateRange =>
  ({
    expired: { start: MIN_DATE, end: addDays(today, -1) },
    expiringSoon: {
      start: today,
      end: addDays(today, EXPIRING_SOON_DAY_COUNT),
    },
    active: {
      start: addDays(today, EXPIRING_SOON_DAY_COUNT + 1),
      end: MAX_DATE,
    },
  })[state];

export const countByExpiryState = (
  domains: Domain[],
  today: IsoDate,
): Record<ExpiryState, number> => {
  const { end } = getExpiryStateRange('expiringSoon', today);
  const inactiveDomains = domains.filter(domain => domain.expiryDate <= end);
  const expiredCount = inactiveDomains.filter(
    domain => domain.expiryDate < today,
  ).length;
  return {
    active: domains.length - inactiveDomains.length,
    expiringSoon: inactiveDomains.length - expiredCount,
    expired: expiredCount,
  };
};

export const isRenewalDisabled = (domain: Domain): boolean =>
  domain.willRenew === false;

export const isRenewalUpcoming = (domain: Domain, today: IsoDate): boolean =>
  domain.expiryDate >= today && !isRenewalDisabled(domain);

export const formatDaysLeft = (daysLeft: number): string => {
  if (daysLeft > 0) {
    return formatCount(daysLeft, 'day');
  }
  if (daysLeft === 0) {
    return 'Today';
  }
  return daysLeft === -1
    ? 'Expired yesterday'
    : `Expired ${formatCount(-daysLeft, 'day')} ago`;
};
