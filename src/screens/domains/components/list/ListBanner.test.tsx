import { screen } from '@testing-library/react-native';
import { createDomain } from '../../../../../dev/sampleData/createDomain';
import {
  launchApp,
  renderDomains,
} from '../../../../../test/helpers/renderApp';
import {
  createTestServices,
  installFakeClock,
  readStoredValue,
} from '../../../../../test/helpers/testServices';
import {
  getButton,
  getRow,
  pressButton,
  pressControl,
  setForeground,
} from '../../../../../test/helpers/userActions';

installFakeClock();

const PORTFOLIO = [
  { name: 'a.com', expiryDate: '2027-01-01', autoRenew: true },
  { name: 'b.com', expiryDate: '2027-01-02', autoRenew: true },
  { name: 'manual.com', expiryDate: '2027-01-03' },
];

test('confirming every auto-renewal moves the dates and removes the banner', async () => {
  const services = await renderDomains(PORTFOLIO);
  expect(
    screen.getByText('2 domains were set to auto-renew. Did they?'),
  ).toBeOnTheScreen();

  await pressButton('Review');
  await pressButton('Mark 2 as renewed');

  expect(readStoredValue(services, 'domains')).toMatchObject([
    { expiryDate: '2028-01-01' },
    { expiryDate: '2028-01-02' },
    { expiryDate: '2027-01-03' },
  ]);
  expect(screen.queryByText(/set to auto-renew/)).not.toBeOnTheScreen();
});

test('a deselected auto-renewal stays expired and in the banner', async () => {
  await renderDomains(PORTFOLIO);
  await pressButton('Review');

  await pressControl('checkbox', 'b.com');
  await pressButton('Mark 1 as renewed');

  expect(getRow('b.com')).toHaveTextContent(/Expired 7 days ago/);
  expect(
    screen.getByText('1 domain was set to auto-renew. Did it?'),
  ).toBeOnTheScreen();
});

test('an empty selection cannot be confirmed', async () => {
  await renderDomains(PORTFOLIO);
  await pressButton('Review');

  await pressButton('Select none');

  expect(getButton('Mark 0 as renewed')).toBeDisabled();
});

test('the permission banner replaces the auto-renew banner', async () => {
  const services = await renderDomains(PORTFOLIO);

  services.notifier.permission = 'denied';
  await setForeground(services, true);

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(screen.queryByText(/set to auto-renew/)).not.toBeOnTheScreen();
});

test('a banner says that no lead days are set', async () => {
  await renderDomains([{}], { settings: { leadDays: [] } });

  expect(screen.getByText('No reminder days are set')).toBeOnTheScreen();
});

test('a banner reports a scheduling failure until a retry succeeds', async () => {
  const services = createTestServices({ domains: [createDomain()] });
  services.notifier.faults.failNext('schedule');
  await launchApp(services);
  expect(screen.getByText('Some reminders may be missing')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(
    screen.queryByText('Some reminders may be missing'),
  ).not.toBeOnTheScreen();
  expect(services.notifier.pending.size).toBe(4);
});
