/**
 * @jest-environment ./test/helpers/timeZoneEnvironment.js
 * @time-zone America/Los_Angeles
 */
import { createDomain } from '../../dev/sampleData/createDomain';
import { createRenewalEdit } from '../../src/rules/domainEdits';
import { createFormValues, domainFormSchema } from '../../src/rules/domainForm';
import { getDaysLeft } from '../../src/rules/expiry';
import { planNotifications } from '../../src/rules/reminders/planNotifications';
import { computeStatistics } from '../../src/rules/statistics/computeStatistics';
import { saveDomain } from '../../src/state/thunks/domainThunks';
import { formatDate } from '../../src/utils/formatDate';
import { toIsoDate } from '../../src/utils/isoDate';
import { launchStore } from '../helpers/launchStore';
import {
  createTestServices,
  installFakeClock,
  NOW,
  readStoredValue,
} from '../helpers/testServices';

const MARCH_DOMAIN = createDomain({ expiryDate: '2027-03-01' });

installFakeClock();

test('runs eight hours behind UTC', () => {
  expect(NOW.toISOString()).toBe('2027-01-09T18:00:00.000Z');
});

test.each([
  ['2027-03-14T12:00', '2027-03-15'],
  ['2027-11-07T00:00', '2027-11-08'],
  ['2027-03-14T23:59', '2027-03-15'],
])(
  'on a day that the clocks change, at %s, %s is 1 day away',
  (now, expiryDate) => {
    expect(getDaysLeft(expiryDate, toIsoDate(new Date(now)))).toBe(1);
  },
);

test('keeps a date that is saved, reopened and saved again', async () => {
  const services = createTestServices();
  const submitForm = domain =>
    domainFormSchema.parse(createFormValues(domain, 'USD'));
  await (
    await launchStore(services)
  ).dispatch(saveDomain(submitForm(MARCH_DOMAIN)));

  const store = await launchStore(services);
  const [reopened] = store.getState().domains;
  await store.dispatch(saveDomain(submitForm(reopened), reopened.id));

  expect(readStoredValue(services, 'domains')).toMatchObject([
    { expiryDate: '2027-03-01' },
  ]);
});

test('counts 1 March in March', () => {
  const { months } = computeStatistics([MARCH_DOMAIN], '2027-01-01').timeline;

  expect(months[2]).toMatchObject({ label: 'March 2027', count: 1 });
});

test('displays the stored calendar day', () => {
  expect(formatDate('2027-03-01')).toBe('1 Mar 2027');
});

test('renews to the same calendar day', () => {
  expect(createRenewalEdit(1)(MARCH_DOMAIN).expiryDate).toBe('2028-03-01');
});

test.each([
  [
    'before the clocks change',
    '2027-03-14',
    '09:00',
    '2027-03-13T17:00:00.000Z',
  ],
  [
    'after the clocks change',
    '2027-03-15',
    '09:00',
    '2027-03-14T16:00:00.000Z',
  ],
  ['in the skipped hour', '2027-03-15', '02:30', '2027-03-14T10:30:00.000Z'],
  ['in the repeated hour', '2027-11-08', '01:30', '2027-11-07T08:30:00.000Z'],
])('plans one reminder %s', (_, expiryDate, reminderTime, fireAt) => {
  const plan = planNotifications(
    [createDomain({ expiryDate })],
    { leadDays: [1], reminderTime },
    NOW,
  );

  expect(plan).toMatchObject([{ fireAt }]);
});
