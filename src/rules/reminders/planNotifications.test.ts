import { createDomain } from '../../../dev/sampleData/createDomain';
import { createDomains, listIds } from '../../../test/helpers/records';
import { addDays } from '../../utils/isoDate';
import { DEFAULT_SETTINGS } from '../settings';
import { findNotificationDomains, isSummaryId } from './notificationId';
import { planNotifications } from './planNotifications';

const NOW = new Date(2027, 0, 9, 10);
const ONE_LEAD = { leadDays: [1], reminderTime: '09:00' };

/** Plans `dayCount` consecutive reminder days from 10 January. */
const planConsecutiveDays = (dayCount, domainsPerDay) =>
  planNotifications(
    createDomains(dayCount * domainsPerDay, index => ({
      expiryDate: addDays('2027-01-11', Math.floor(index / domainsPerDay)),
    })),
    ONE_LEAD,
    NOW,
  );

test('plans each lead day at the reminder time, nearest first', () => {
  const plan = planNotifications(
    [createDomain({ expiryDate: '2027-03-14' })],
    { leadDays: [1, 15], reminderTime: '18:30' },
    NOW,
  );

  expect(plan.map(({ fireAt, body }) => [new Date(fireAt), body])).toEqual([
    [
      new Date(2027, 1, 27, 18, 30),
      'example.com expires in 15 days (2027-03-14)',
    ],
    [
      new Date(2027, 2, 13, 18, 30),
      'example.com expires in 1 day (2027-03-14)',
    ],
  ]);
});

test.each([
  [4, { expiryDate: '2027-02-18' }],
  [4, { expiryDate: '2027-02-18', category: 'Expired', autoRenew: true }],
  [2, { expiryDate: '2027-01-19' }],
  [0, { expiryDate: '2027-01-08' }],
  [0, { expiryDate: '2027-02-18', willRenew: false }],
])('plans %i notifications for %j', (expectedCount, overrides) => {
  expect(
    planNotifications([createDomain(overrides)], DEFAULT_SETTINGS, NOW),
  ).toHaveLength(expectedCount);
});

test.each([
  [1, '10:01'],
  [0, '10:00'],
])(
  'at 10:00, plans %i for a reminder due today at %s',
  (expectedCount, reminderTime) => {
    const domains = [createDomain({ expiryDate: '2027-01-10' })];

    expect(
      planNotifications(domains, { leadDays: [1], reminderTime }, NOW),
    ).toHaveLength(expectedCount);
  },
);

test('puts reminders due together in one notification, the nearest expiry first', () => {
  const domains = [
    createDomain({ name: 'later.test', expiryDate: '2027-02-09' }),
    createDomain({ name: 'sooner.test', expiryDate: '2027-01-15' }),
  ];

  expect(planNotifications(domains, DEFAULT_SETTINGS, NOW)[0]).toMatchObject({
    title: '2 domains expiring',
    body: 'sooner.test expires in 5 days (2027-01-15)\nlater.test expires in 30 days (2027-02-09)',
  });
});

test('counts the domains that do not fit in the body', () => {
  expect(planConsecutiveDays(1, 20)[0].body).toMatch(/\nand 12 more$/);
});

test.each([
  { dayCount: 64, domainsPerDay: 2, exactCount: 64 },
  { dayCount: 65, domainsPerDay: 2, exactCount: 52 },
  { dayCount: 65, domainsPerDay: 1, exactCount: 63 },
])(
  'keeps $exactCount of $dayCount days exact with $domainsPerDay domains a day',
  ({ dayCount, domainsPerDay, exactCount }) => {
    const plan = planConsecutiveDays(dayCount, domainsPerDay);

    expect(plan.filter(({ id }) => !isSummaryId(id))).toHaveLength(exactCount);
  },
);

test('gives each remaining calendar month one summary', () => {
  expect(listIds(planConsecutiveDays(100, 2).slice(52))).toEqual([
    'reminders_2027-03-03_2027-03-31',
    'reminders_2027-04-01_2027-04-19',
  ]);
});

test('gives the last slot all months that have no slot', () => {
  expect(planConsecutiveDays(500, 2)[63].id).toBe(
    'reminders_2028-02-01_2028-05-23',
  );
});

test('counts the days in a summary from the day that it fires', () => {
  expect(planConsecutiveDays(100, 2)[52].body.split('\n')).toEqual([
    'site104.test expires in 1 day (2027-03-04)',
    'site105.test expires in 1 day (2027-03-04)',
    'site106.test expires in 2 days (2027-03-05)',
    'and 55 more',
    'Open Dotkeep to get exact reminders.',
  ]);
});

test('finds no domains for an id that no plan contains', () => {
  expect(findNotificationDomains('test', [createDomain()], [1])).toEqual([]);
});
