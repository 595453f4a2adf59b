import { createDomain } from '../../dev/sampleData/createDomain';
import { formatCostTotals, sumCosts } from './costTotals';

const createCosts = (currency, ...costs) =>
  costs.map(renewalCost => createDomain({ renewalCost, currency }));

const MIXED_DOMAINS = [
  ...createCosts('JPY', 1500),
  ...createCosts('EUR', 5),
  ...createCosts('USD', 1, 2),
];

test('sums without floating-point error', () => {
  expect(sumCosts(createCosts('USD', 10.1, 20.2))[0].total).toBe(30.3);
});

test('excludes a missing cost from the average', () => {
  expect(sumCosts(createCosts('USD', 10, null, 20))).toEqual([
    { currency: 'USD', total: 30, average: 15, domainCount: 2 },
  ]);
});

test('includes a cost of zero in the average', () => {
  expect(sumCosts(createCosts('USD', 10, 0, 10))[0].average).toBe(6.67);
});

test('omits a currency whose domains have no cost', () => {
  expect(sumCosts(createCosts('USD', null))).toEqual([]);
});

test('totals each currency separately, the most used first', () => {
  expect(formatCostTotals(sumCosts(MIXED_DOMAINS))).toBe(
    '3.00 USD · 5.00 EUR · 1,500 JPY',
  );
});

test('counts the currencies beyond maxCurrencyCount', () => {
  expect(formatCostTotals(sumCosts(MIXED_DOMAINS), 1)).toBe(
    '3.00 USD · 2 more',
  );
});
