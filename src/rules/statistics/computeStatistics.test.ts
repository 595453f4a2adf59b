import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import sum from 'lodash/sum';
import { createDomain } from '../../../dev/sampleData/createDomain';
import { createDomains } from '../../../test/helpers/records';
import { CATEGORIES } from '../../types/domain';
import { addDays } from '../../utils/isoDate';
import { formatCostTotals } from '../costTotals';
import { filterDomains } from '../list/filterDomains';
import { computeStatistics } from './computeStatistics';

const TODAY = '2027-01-09';

const getStatistics = records =>
  computeStatistics(records.map(createDomain), TODAY);
const listCounts = segments => segments.map(({ count }) => count);
const listRanking = ({ top, other }) => (other ? [...top, other] : top);
const listTimeline = ({ expired, months, later }) => [
  expired,
  ...months,
  later,
];

test('counts the five summary tiles', () => {
  const { summary } = getStatistics([
    { expiryDate: '2027-01-08', autoRenew: true },
    { expiryDate: TODAY, autoRenew: true },
    { expiryDate: '2027-02-08', autoRenew: true },
    { expiryDate: '2027-02-09', whoisPrivacy: true, category: 'Expired' },
  ]);

  expect(mapValues(summary, 'count')).toEqual({
    total: 4,
    expiringSoon: 2,
    expired: 1,
    autoRenew: 3,
    whoisPrivacy: 1,
  });
});

test('splits the timeline into expired, twelve months and later', () => {
  const { timeline } = getStatistics(
    [
      '2027-01-08',
      TODAY,
      '2027-01-31',
      '2027-02-01',
      '2027-12-31',
      '2028-01-01',
    ].map(expiryDate => ({ expiryDate })),
  );

  expect(listCounts(listTimeline(timeline))).toEqual([
    1, 2, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 1,
  ]);
});

test('budgets each period per currency, without expired or domains with willRenew false', () => {
  const { budget } = getStatistics([
    { expiryDate: '2027-01-08', renewalCost: 500 },
    { expiryDate: TODAY, renewalCost: 500, willRenew: false },
    { expiryDate: addDays(TODAY, 30), renewalCost: 1 },
    { expiryDate: addDays(TODAY, 31), renewalCost: 2 },
    { expiryDate: addDays(TODAY, 91), renewalCost: 4, currency: 'EUR' },
    { expiryDate: '2028-01-10', renewalCost: 500 },
  ]);

  expect(budget.map(({ costs }) => formatCostTotals(costs))).toEqual([
    '1.00 USD',
    '3.00 USD',
    '3.00 USD · 4.00 EUR',
  ]);
});

test.each([
  ['registrars', 8],
  ['tags', 10],
])('ends the ranking of %s in Other after %i', (key, topCount) => {
  const ranking = getStatistics(
    createDomains(40, index => ({
      registrar: `Registrar ${index}`,
      tags: [`tag-${index}`],
    })),
  )[key];

  expect(ranking.top).toHaveLength(topCount);
  expect(ranking.other).toMatchObject({ label: 'Other', count: 40 - topCount });
});

describe('for any portfolio on any day', () => {
  const dateArbitrary = fc
    .integer({ min: 0, max: 800 })
    .map(dayCount => addDays(TODAY, dayCount));
  const domainsArbitrary = fc.array(
    fc
      .record({
        expiryDate: dateArbitrary,
        registrar: fc.option(
          fc.oneof(
            fc.stringMatching(/^[a-dA-D]{1,2}$/),
            fc.constantFrom('Other', 'No registrar', '__proto__'),
          ),
        ),
        tags: fc.uniqueArray(fc.stringMatching(/^[a-o]$/), { maxLength: 3 }),
        category: fc.constantFrom(...CATEGORIES),
        renewalCost: fc.option(fc.nat(100)),
        autoRenew: fc.boolean(),
        whoisPrivacy: fc.boolean(),
        willRenew: fc.boolean(),
      })
      .map(createDomain),
    { maxLength: 60, size: 'max' },
  );

  const assertProperty = checkStatistics =>
    fc.assert(
      fc.property(domainsArbitrary, dateArbitrary, (domains, today) => {
        checkStatistics(computeStatistics(domains, today), domains, today);
      }),
      { seed: 1, numRuns: 200 },
    );

  test('the filter of each segment lists exactly its count of domains', () => {
    assertProperty((statistics, domains, today) => {
      const segments = [
        ...Object.values(statistics.summary),
        ...listTimeline(statistics.timeline),
        ...statistics.budget,
        statistics.withoutCost,
        ...[
          statistics.registrars,
          statistics.categories,
          statistics.tags,
        ].flatMap(listRanking),
      ];

      expect(
        segments.map(
          ({ filter }) => filterDomains(domains, filter, today).length,
        ),
      ).toEqual(listCounts(segments));
    });
  });

  test('the timeline, registrars and categories each add up to the total', () => {
    assertProperty(({ timeline, registrars, categories }, domains) => {
      for (const segments of [
        listTimeline(timeline),
        listRanking(registrars),
        listRanking(categories),
      ]) {
        expect(sum(listCounts(segments))).toBe(domains.length);
      }
    });
  });
});
