import type { IsoDate } from '../../types/domain';
import { addDays, addYears } from '../../utils/isoDate';
import { sumRange } from './expiryDays';
import type { CostSegment, ExpiryDay } from './expiryDays';

/** What is due in three periods that all start today. */
export const computeBudget = (
  days: ExpiryDay[],
  today: IsoDate,
): CostSegment[] =>
  [
    { label: 'Next 30 days', start: today, end: addDays(today, 30) },
    { label: 'Next 90 days', start: today, end: addDays(today, 90) },
    { label: 'Next 12 months', start: today, end: addYears(today, 1) },
  ].map(expiryRange => {
    const { renewalCount, costs } = sumRange(days, expiryRange);
    return {
      label: expiryRange.label,
      filter: { expiryRange, willRenew: true },
      count: renewalCount,
      costs,
    };
  });
