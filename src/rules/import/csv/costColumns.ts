import memoize from 'lodash/memoize';
import zipWith from 'lodash/zipWith';
import type {
  CsvImportOptions,
  CsvQuestion,
  DecimalSeparator,
} from '../../../types/import';
import { formatDecimal } from '../../../utils/formatNumber';
import { hasNoDecimals } from '../../money';
import { narrowFormats, resolveColumn } from './columnFormat';
import type { SourceColumn, ValuesOrQuestion } from './columnFormat';
import { parseCostCell } from './costCell';
import type { AmountCandidates } from './costCell';
import {
  findHeaderCurrencies,
  getPreferredCurrencies,
  narrowCurrencies,
  parseCurrencyCell,
} from './currencySymbols';
import type { CurrencyCandidates } from './currencySymbols';

interface CostColumns {
  renewalCost: ValuesOrQuestion<number | undefined>;
  currency: ValuesOrQuestion<string | undefined>;
}

const SEPARATORS: DecimalSeparator[] = ['.', ','];

const createCurrencyQuestion = (
  example: string,
  codes: CurrencyCandidates,
  chosenCodes: string[],
): CsvQuestion => ({
  text: `Which currency is ${example}?`,
  answers: codes.map(code => ({
    label: code,
    choices: { symbolCurrencies: [...chosenCodes, code] },
  })),
});

const hasConflict = (
  first: CurrencyCandidates,
  second: CurrencyCandidates,
): boolean =>
  first.length > 0 &&
  second.length > 0 &&
  !first.some(code => second.includes(code));

/** Combines the cost cell, the currency cell and the header; the cells take precedence. */
const readCurrencies = (
  costColumn: SourceColumn,
  costCurrencies: CurrencyCandidates[],
  currencyCells: string[],
  { defaultCurrency, symbolCurrencies = [] }: CsvImportOptions,
): CostColumns['currency'] => {
  const headerCodes = findHeaderCurrencies(costColumn.label);
  const preferredCodes = [
    ...symbolCurrencies,
    ...getPreferredCurrencies(costColumn.label, defaultCurrency),
  ];
  const candidates = zipWith(
    costCurrencies,
    currencyCells,
    (costCodes = [], cell = '') => {
      const cellCodes = parseCurrencyCell(cell);
      return cellCodes && !hasConflict(costCodes, cellCodes)
        ? [costCodes, cellCodes, headerCodes].reduce(narrowCurrencies)
        : [];
    },
  );
  const values = candidates.map(codes =>
    codes.length > 1
      ? preferredCodes.find(code => codes.includes(code))
      : codes[0],
  );
  const index = candidates.findIndex(
    (codes, rowIndex) => codes.length > 1 && !values[rowIndex],
  );
  if (index === -1) {
    return { values };
  }
  const example = [costColumn.cells[index], currencyCells[index]]
    .join(' ')
    .trim();
  return {
    question: createCurrencyQuestion(
      example,
      candidates[index],
      symbolCurrencies,
    ),
  };
};

/** Settles an amount that has two readings, if its currency or the user's answer can. */
const narrowAmounts = (
  amounts: AmountCandidates,
  currency: string | undefined,
  chosenSeparator: DecimalSeparator | undefined,
): AmountCandidates => {
  const { '.': pointAmount, ',': commaAmount } = amounts;
  if (!pointAmount || !commaAmount) {
    return amounts;
  }
  // In a currency without decimals, the separator in "1,500" can only group thousands.
  const amount =
    currency && hasNoDecimals(currency)
      ? Math.max(pointAmount, commaAmount)
      : chosenSeparator && amounts[chosenSeparator];
  return amount ? { '.': amount, ',': amount } : amounts;
};

export const readCostColumns = (
  costColumn: SourceColumn,
  currencyCells: string[],
  options: CsvImportOptions,
): CostColumns => {
  const { decimalSeparator } = options;
  const { index, label, cells } = costColumn;
  const costs = cells.map(memoize(parseCostCell));
  const currency = readCurrencies(
    costColumn,
    costs.map(cost => cost.currencies),
    currencyCells,
    options,
  );
  const candidates = costs.map(({ amounts }, rowIndex) =>
    narrowAmounts(
      amounts,
      currency.values?.[rowIndex],
      decimalSeparator?.[index],
    ),
  );
  // "$12.99" says nothing about the separator in "1.200 €".
  const hasSeveralCurrencies =
    new Set(currency.values?.filter(Boolean)).size > 1;
  const renewalCost = resolveColumn(
    candidates,
    hasSeveralCurrencies ? SEPARATORS : narrowFormats(candidates, SEPARATORS),
    (rowIndex, alternatives) => ({
      text: `Which amount is ${cells[rowIndex]} in “${label}”?`,
      answers: alternatives.map(({ format, value }) => ({
        label: formatDecimal(value),
        choices: { decimalSeparator: { ...decimalSeparator, [index]: format } },
      })),
    }),
  );
  return { currency, renewalCost };
};
