import sumBy from 'lodash/sumBy';
import type { Domain, IsoDate } from '../../types/domain';
import type { DateRange, Segment } from '../../types/list';
import { groupByKey } from '../../utils/groupByKey';
import { mergeCostSums, sumByCurrency } from '../costTotals';
import type { CostSums, CostTotal } from '../costTotals';

export interface CostSegment extends Segment {
  /** Excludes domains that the user does not plan to renew. */
  costs: CostTotal[];
}

/** The domains that expire on `date`. The renewal figures cover those planned for renewal. */
export interface ExpiryDay {
  date: IsoDate;
  count: number;
  renewalCount: number;
  renewalSums: CostSums;
}

interface RangeTotals {
  count: number;
  renewalCount: number;
  costs: CostTotal[];
}

/** Every figure for a period is added up from these, so the domains are read only once. */
export const listExpiryDays = (domains: Domain[]): ExpiryDay[] =>
  [...groupByKey(domains, domain => domain.expiryDate)].map(([date, group]) => {
    const renewals = group.filter(domain => domain.willRenew);
    return {
      date,
      count: group.length,
      renewalCount: renewals.length,
      renewalSums: sumByCurrency(renewals),
    };
  });

export const sumRange = (
  days: ExpiryDay[],
  { start, end }: DateRange,
): RangeTotals => {
  const daysInRange = days.filter(({ date }) => date >= start && date <= end);
  return {
    count: sumBy(daysInRange, day => day.count),
    renewalCount: sumBy(daysInRange, day => day.renewalCount),
    costs: mergeCostSums(daysInRange.map(day => day.renewalSums)),
  };
};
