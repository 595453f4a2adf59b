/**
 * @jest-environment ./test/helpers/timeZoneEnvironment.js
 * @time-zone Pacific/Auckland
 */
import { createDomain } from '../../dev/sampleData/createDomain';
import { selectToday } from '../../src/state/selectors/domainSelectors';
import { launchWithData } from '../helpers/launchWithData';
import { installFakeClock, NOW } from '../helpers/testServices';

installFakeClock();

test('runs thirteen hours ahead of UTC', () => {
  expect(NOW.toISOString()).toBe('2027-01-08T21:00:00.000Z');
});

test('takes today from the local calendar', async () => {
  const { getState } = await launchWithData();

  expect(selectToday(getState())).toBe('2027-01-09');
});

test('fires a reminder at 09:00 local time', async () => {
  const { notifier } = await launchWithData({
    domains: [createDomain({ expiryDate: '2027-03-10' })],
    settings: { leadDays: [1] },
  });

  expect(notifier.listPending()).toMatchObject([
    {
      fireAt: new Date('2027-03-08T20:00Z'),
      body: 'example.com expires in 1 day (2027-03-10)',
    },
  ]);
});
