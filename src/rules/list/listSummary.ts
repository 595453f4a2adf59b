import minBy from 'lodash/minBy';
import type { Domain, IsoDate } from '../../types/domain';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import { formatCostTotals, sumCosts } from '../costTotals';
import { getDaysLeft, isRenewalUpcoming } from '../expiry';

const MAX_CURRENCY_COUNT = 3;

const joinParts = (...parts: string[]): string =>
  parts.filter(Boolean).join(' · ');

const describeNextRenewal = (domains: Domain[], today: IsoDate): string => {
  const nextDomain = minBy(
    domains.filter(domain => isRenewalUpcoming(domain, today)),
    domain => domain.expiryDate,
  );
  if (!nextDomain) {
    return '';
  }
  const daysLeft = getDaysLeft(nextDomain.expiryDate, today);
  return daysLeft === 0
    ? 'next renewal today'
    : `next renewal in ${formatCount(daysLeft, 'day')}`;
};

export const summarizePortfolio = (domains: Domain[], today: IsoDate): string =>
  joinParts(
    formatCount(domains.length, 'domain'),
    describeNextRenewal(domains, today),
  );

/** For example "3 of 24 domains · 41.97 USD". */
export const summarizeSubset = (subset: Domain[], totalCount: number): string =>
  joinParts(
    `${formatInteger(subset.length)} of ${formatCount(totalCount, 'domain')}`,
    formatCostTotals(sumCosts(subset), MAX_CURRENCY_COUNT),
  );
