import orderBy from 'lodash/orderBy';
import type { Domain } from '../types/domain';
import { formatMoney } from './money';

export interface CostTotal {
  currency: string;
  total: number;
  average: number;
  /** Excludes domains that have no cost. */
  domainCount: number;
}

/** Totals for each currency, the most used first. Summed in hundredths, which is exact. */
export const sumCosts = (domains: Domain[]): CostTotal[] => {
  const sums = new Map<string, { hundredths: number; domainCount: number }>();
  domains.forEach(({ renewalCost, currency }) => {
    if (renewalCost === null) {
      return;
    }
    const hundredths = Math.round(renewalCost * 100);
    const sum = sums.get(currency);
    if (sum) {
      sum.hundredths += hundredths;
      sum.domainCount += 1;
    } else {
      sums.set(currency, { hundredths, domainCount: 1 });
    }
  });
  const totals = [...sums].map(([currency, { hundredths, domainCount }]) => ({
    currency,
    total: hundredths / 100,
    average: Math.round(hundredths / domainCount) / 100,
    domainCount,
  }));
  return orderBy(totals, ['domainCount', 'currency'], ['desc', 'asc']);
};

/** For example "61.20 USD · 6.50 GBP · 3 more". */
export const formatCostTotals = (
  totals: CostTotal[],
  maxCurrencyCount: number = totals.length,
): string => {
  const parts = totals
    .slice(0, maxCurrencyCount)
    .map(({ total, currency }) => formatMoney(total, currency));
  if (totals.length > maxCurrencyCount) {
    parts.push(`${totals.length - maxCurrencyCount} more`);
  }
  return parts.join(' · ');
};
