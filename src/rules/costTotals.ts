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

/** By currency. Amounts are in hundredths, whose sums are exact. */
export type CostSums = Record<
  string,
  { hundredths: number; domainCount: number }
>;

export const sumByCurrency = (domains: Domain[]): CostSums => {
  const sums: CostSums = {};
  domains.forEach(({ renewalCost, currency }) => {
    if (renewalCost !== null) {
      const sum = (sums[currency] ??= { hundredths: 0, domainCount: 0 });
      sum.hundredths += Math.round(renewalCost * 100);
      sum.domainCount += 1;
    }
  });
  return sums;
};

/** Totals for each currency, the most used first. */
export const mergeCostSums = (parts: CostSums[]): CostTotal[] => {
  const sums: CostSums = {};
  for (const part of parts) {
    for (const currency in part) {
      const sum = (sums[currency] ??= { hundredths: 0, domainCount: 0 });
      sum.hundredths += part[currency].hundredths;
      sum.domainCount += part[currency].domainCount;
    }
  }
  const totals = Object.entries(sums).map(
    ([currency, { hundredths, domainCount }]) => ({
      currency,
      total: hundredths / 100,
      average: Math.round(hundredths / domainCount) / 100,
      domainCount,
    }),
  );
  return orderBy(totals, ['domainCount', 'currency'], ['desc', 'asc']);
};

export const sumCosts = (domains: Domain[]): CostTotal[] =>
  mergeCostSums([sumByCurrency(domains)]);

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
