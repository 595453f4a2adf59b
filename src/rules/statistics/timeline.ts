import dayjs from 'dayjs';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import type { Domain, IsoDate } from '../../types/domain';
import type { Segment } from '../../types/list';
import { formatMonth } from '../../utils/formatDate';
import { groupByKey } from '../../utils/groupByKey';
import { addDays, getMonth, MAX_DATE, toIsoDate } from '../../utils/isoDate';
import { sumCosts } from '../costTotals';
import type { CostTotal } from '../costTotals';

export interface CostSegment extends Segment {
  /** Excludes domains that the user does not plan to renew. */
  costs: CostTotal[];
}

export interface Timeline {
  expired: CostSegment;
  /** The rest of the current month and the 11 after it. */
  months: CostSegment[];
  later: Segment;
}

const MONTH_COUNT = 12;

export const createCostSegment = (
  label: string,
  filter: Segment['filter'],
  domains: Domain[] = [],
): CostSegment => ({
  label,
  filter,
  count: domains.length,
  costs: sumCosts(domains.filter(domain => domain.willRenew)),
});

export const computeTimeline = (
  domains: Domain[],
  today: IsoDate,
): Timeline => {
  const getMonthStart = (monthOffset: number): IsoDate =>
    toIsoDate(dayjs(today).startOf('month').add(monthOffset, 'month').toDate());
  const groups = groupByKey(domains, ({ expiryDate }) =>
    expiryDate < today ? 'expired' : getMonth(expiryDate),
  );

  const expired = createCostSegment(
    'Expired',
    { expiryState: 'expired' },
    groups.get('expired'),
  );
  const months = range(MONTH_COUNT).map(monthOffset => {
    const start = monthOffset === 0 ? today : getMonthStart(monthOffset);
    const end = addDays(getMonthStart(monthOffset + 1), -1);
    const label = formatMonth(getMonth(start));
    return createCostSegment(
      label,
      { expiryRange: { label, start, end } },
      groups.get(getMonth(start)),
    );
  });
  const laterLabel = `After ${months[MONTH_COUNT - 1].label}`;
  const later = {
    label: laterLabel,
    count:
      domains.length - sumBy([expired, ...months], segment => segment.count),
    filter: {
      expiryRange: {
        label: laterLabel,
        start: getMonthStart(MONTH_COUNT),
        end: MAX_DATE,
      },
    },
  };
  return { expired, months, later };
};
