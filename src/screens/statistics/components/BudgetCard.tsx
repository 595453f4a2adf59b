import sortBy from 'lodash/sortBy';
import type { FC } from 'react';
import { AppPressable } from '../../../components/ui/AppPressable';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { RowGroup } from '../../../components/ui/RowGroup';
import { useOpenFilteredList } from '../../../hooks/useOpenFilteredList';
import { formatMoney } from '../../../rules/money';
import type { CostSegment } from '../../../rules/statistics/expiryDays';
import { layout } from '../../../theme/layout';
import type { Segment } from '../../../types/list';
import { formatCount } from '../../../utils/formatNumber';
import { AmountRow } from './AmountRow';
import { SegmentLink } from './SegmentLink';

interface Props {
  periods: CostSegment[];
  withoutCost: Segment;
  /** The order in which every period lists its amounts. */
  currencies: string[];
}

export const BudgetCard: FC<Props> = ({ periods, withoutCost, currencies }) => {
  const openFilteredList = useOpenFilteredList();
  return (
    <Card title="Budget" note="What you plan to renew">
      <RowGroup>
        {periods.map(({ label, count, costs, filter }) => {
          const countText = formatCount(count, 'domain');
          const amounts = sortBy(costs, ({ currency }) =>
            currencies.indexOf(currency),
          ).map(({ total, currency }) => formatMoney(total, currency));
          return (
            <AppPressable
              key={label}
              label={[label, countText, ...amounts].join(', ')}
              onPress={() => openFilteredList(filter)}
              style={layout.row}
            >
              <AmountRow
                title={label}
                subtitle={countText}
                amounts={amounts}
                amountVariant="cardTitle"
              />
              <Icon name="chevron-forward" size={18} />
            </AppPressable>
          );
        })}
      </RowGroup>
      {withoutCost.count > 0 && (
        <SegmentLink
          segment={withoutCost}
          title={`${formatCount(withoutCost.count, 'domain')} ${withoutCost.count === 1 ? 'has' : 'have'} no cost`}
        />
      )}
    </Card>
  );
};
