import currencyCodes from 'currency-codes';
import sortBy from 'lodash/sortBy';
import type { FC } from 'react';
import { SearchableMenuSheet } from './SearchableMenuSheet';

interface Props {
  value: string;
  onSelect: (currency: string) => void;
}

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

export const CurrencySheet: FC<Props> = ({ value, onSelect }) => {
  const currencies = sortBy(currencyCodes.data, [
    ({ code }) => code !== value,
    ({ code }) => !COMMON_CURRENCIES.includes(code),
    'code',
  ]);
  return (
    <SearchableMenuSheet
      title="Currency"
      searchLabel="Search currencies"
      items={currencies.map(({ code, currency }) => ({
        title: code,
        subtitle: currency,
        isSelected: code === value,
        onPress: () => onSelect(code),
      }))}
    />
  );
};
