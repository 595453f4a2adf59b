import { createDomain } from '../../../dev/sampleData/createDomain';
import { summarizePortfolio, summarizeSubset } from './listSummary';

const TODAY = '2027-01-09';

test.each([
  [{ expiryDate: TODAY }, '2 domains · next renewal today'],
  [{ expiryDate: '2027-01-10' }, '2 domains · next renewal in 1 day'],
  [{ expiryDate: '2027-01-08' }, '2 domains · next renewal in 40 days'],
  [
    { expiryDate: TODAY, willRenew: false },
    '2 domains · next renewal in 40 days',
  ],
])('summarises a domain due in 40 days and %j as %p', (overrides, expected) => {
  const domains = [{ expiryDate: '2027-02-18' }, overrides].map(createDomain);

  expect(summarizePortfolio(domains, TODAY)).toBe(expected);
});

test('gives only the count when no renewal is ahead', () => {
  expect(
    summarizePortfolio([createDomain({ expiryDate: '2020-01-01' })], TODAY),
  ).toBe('1 domain');
});

test.each([
  [[13.99, 27.98], '2 of 1,200 domains · 41.97 USD'],
  [[null], '1 of 1,200 domains'],
])('summarises a subset with the costs %j as %p', (costs, expected) => {
  const subset = costs.map(renewalCost => createDomain({ renewalCost }));

  expect(summarizeSubset(subset, 1200)).toBe(expected);
});
