import dayjs from 'dayjs';
import range from 'lodash/range';
import type { IsoDate } from '../../types/domain';
import type { DateRange, DomainFilter, Segment } from '../../types/list';
import { formatMonth } from '../../utils/formatDate';
import { addDays, getMonth, MAX_DATE, toIsoDate } from '../../utils/isoDate';
import { getExpiryStateRange } from '../expiry';
import { sumRange } from './expiryDays';
import type { CostSegment, ExpiryDay } from './expiryDays';

export interface Timeline {
  expired: CostSegment;
  /** The rest of the current month and the 11 after it. */
  months: CostSegment[];
  later: Segment;
}

const MONTH_COUNT = 12;

export const computeTimeline = (
  days: ExpiryDay[],
  today: IsoDate,
): Timeline => {
  const createSegment = (
    label: string,
    dateRange: DateRange,
    filter: DomainFilter = { expiryRange: { label, ...dateRange } },
  ): CostSegment => {
    const { count, costs } = sumRange(days, dateRange);
    return { label, filter, count, costs };
  };
  const monthStarts = range(MONTH_COUNT + 1).map(offset =>
    offset === 0
      ? today
      : toIsoDate(dayjs(today).startOf('month').add(offset, 'month').toDate()),
  );
  const months = monthStarts.slice(0, MONTH_COUNT).map((start, index) =>
    createSegment(formatMonth(getMonth(start)), {
      start,
      end: addDays(monthStarts[index + 1], -1),
    }),
  );
  return {
    expired: createSegment('Expired', getExpiryStateRange('expired', today), {
      expiryState: 'expired',
    }),
    months,
    later: createSegment(`After ${months[MONTH_COUNT - 1].label}`, {
      start: monthStarts[MONTH_COUNT],
      end: MAX_DATE,
    }),
  };
};
