import { useState } from 'react';
import type { FC } from 'react';
import { BarList } from '../../../components/charts/BarList';
import type { Bar } from '../../../components/charts/BarList';
import { ChipRadioGroup } from '../../../components/forms/ChipRadioGroup';
import { useOpenFilteredList } from '../../../hooks/useOpenFilteredList';
import { formatMoney } from '../../../rules/money';
import type { Timeline } from '../../../rules/statistics/timeline';

interface Props {
  timeline: Timeline;
  currencies: string[];
}

export const CostTimeline: FC<Props> = ({
  timeline: { expired, months },
  currencies,
}) => {
  const openFilteredList = useOpenFilteredList();
  const [chosenCurrency, setChosenCurrency] = useState(currencies[0]);
  // The last domain in the chosen currency may have been deleted since.
  const currency = currencies.includes(chosenCurrency)
    ? chosenCurrency
    : currencies[0];

  const bars = [expired, ...months].map((segment): Bar => {
    const total =
      segment.costs.find(cost => cost.currency === currency)?.total ?? 0;
    const totalText = formatMoney(total, currency);
    return {
      label: segment.label,
      value: total,
      valueText: totalText,
      accessibilityValueText: totalText,
      color: segment === expired ? 'dangerFill' : 'primary',
      onPress: () =>
        openFilteredList({ ...segment.filter, willRenew: true, currency }),
    };
  });

  return (
    <>
      {currencies.length > 1 && (
        <ChipRadioGroup
          label="Currency"
          options={currencies}
          value={currency}
          onChange={setChosenCurrency}
        />
      )}
      <BarList bars={bars} />
    </>
  );
};
