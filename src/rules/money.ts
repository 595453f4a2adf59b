import currencyCodes from 'currency-codes';
import { formatDecimal, formatInteger } from '../utils/formatNumber';

const ZERO_DECIMAL_CURRENCIES = new Set(
  currencyCodes.data
    .filter(({ digits }) => digits === 0)
    .map(({ code }) => code),
);

export const hasNoDecimals = (currency: string): boolean =>
  ZERO_DECIMAL_CURRENCIES.has(currency);

/** Omits decimals only where `currency` has none and `amount` is whole. */
export const formatAmount = (amount: number, currency: string): string =>
  hasNoDecimals(currency) && Number.isInteger(amount)
    ? formatInteger(amount)
    : formatDecimal(amount);

export const formatMoney = (amount: number, currency: string): string =>
  `${formatAmount(amount, currency)} ${currency}`;
