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

export const CountTimeline: FC<Props> = ({ timeline: { expired, months } }) => {
  const openFilteredList = useOpenFilteredList();
  const { isNarrow, isStacked } = useLayoutSize();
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
  // Thirteen columns leave room for only a few digits above each.
  const maxDigitCount = isNarrow ? 2 : 3;
  const fitsColumns =
    !isStacked &&
    columns.every(({ valueText }) => valueText.length <= maxDigitCount);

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
