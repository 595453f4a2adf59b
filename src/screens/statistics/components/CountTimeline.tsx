import maxBy from 'lodash/maxBy';
import type { FC } from 'react';
import { BarList } from '../../../components/charts/BarList';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import type { Column } from '../../../components/charts/ColumnChart';
import { useOpenFilteredList } from '../../../hooks/useOpenFilteredList';
import { formatCostTotals } from '../../../rules/costTotals';
import type { Timeline } from '../../../rules/statistics/timeline';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import { formatCount } from '../../../utils/formatNumber';
import { createCountBar } from '../createCountBar';
import { SegmentLink } from './SegmentLink';

interface Props {
  timeline: Timeline;
}

// Thirteen columns leave room for two digits above each.
const MAX_COLUMN_VALUE = 99;

export const CountTimeline: FC<Props> = ({ timeline: { expired, months } }) => {
  const openFilteredList = useOpenFilteredList();
  const { isStacked } = useLayoutSize();
  const maxCountMonth = maxBy(
    months.filter(month => month.count > 0),
    month => month.count,
  );
  const columns: Column[] = [
    {
      ...createCountBar(expired, 'dangerFill', openFilteredList),
      axisIcon: 'alert-circle',
    },
    ...months.map(month =>
      createCountBar(
        month,
        month === maxCountMonth ? 'primary' : 'chartBar',
        openFilteredList,
      ),
    ),
  ];
  const fitsColumns =
    !isStacked && columns.every(({ value }) => value <= MAX_COLUMN_VALUE);

  if (!fitsColumns) {
    return <BarList bars={columns} />;
  }
  return (
    <>
      <ColumnChart columns={columns} />
      {maxCountMonth && (
        <SegmentLink
          segment={maxCountMonth}
          title={`${maxCountMonth.label} · ${formatCount(maxCountMonth.count, 'domain')}`}
          subtitle={
            maxCountMonth.costs.length > 0
              ? `To renew: ${formatCostTotals(maxCountMonth.costs)}`
              : undefined
          }
        />
      )}
    </>
  );
};
