import { screen, within } from '@testing-library/react-native';
import {
  createDomain,
  getDateFromToday,
} from '../../dev/sampleData/createDomain';
import { lightPalette } from '../../src/theme/colors';
import { renderApp } from '../helpers/renderApp';
import { installFakeClock, readStoredValue } from '../helpers/testServices';
import {
  addDomain,
  getRow,
  getRowNames,
  pressButton,
  pressControl,
  pressSwipeAction,
  swipeRow,
  typeText,
} from '../helpers/userActions';

installFakeClock();

test('1. the first launch shows the empty state and zero totals', async () => {
  await renderApp();

  expect(screen.getByText('No domains yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
  await pressButton('Statistics');
  for (const tile of [
    'Total',
    'Expiring soon',
    'Expired',
    'Auto-renew',
    'WHOIS privacy',
  ]) {
    expect(
      screen.getByRole('button', { name: `${tile}, 0` }),
    ).toBeOnTheScreen();
  }
});

test('2. an added domain has a row and four reminders', async () => {
  const { notifier } = await renderApp();

  await addDomain({
    name: 'Example.com',
    expiryDate: getDateFromToday(40),
    cost: '12.99',
  });

  const row = within(getRow('example.com'));
  expect(row.getByText('example.com')).toBeOnTheScreen();
  expect(row.getByText('40 days')).toBeOnTheScreen();
  expect(row.getByText('12.99 USD')).toBeOnTheScreen();
  await pressButton('Settings');
  await pressButton('Scheduled reminders, 4');
  expect(
    screen.getByRole('heading', { name: 'example.com' }),
  ).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d+ days? before$/)).toHaveLength(4);
  expect(notifier.pending.size).toBe(4);
});

test('3. reminders in the past are skipped', async () => {
  const { notifier } = await renderApp();

  await addDomain({ name: 'example.com', expiryDate: getDateFromToday(10) });

  expect(notifier.listPending()).toMatchObject([
    {
      fireAt: new Date(2027, 0, 14, 9),
      body: 'example.com expires in 5 days (2027-01-19)',
    },
    {
      fireAt: new Date(2027, 0, 18, 9),
      body: 'example.com expires in 1 day (2027-01-19)',
    },
  ]);
});

test('4. an expired domain is red, has no reminders and is counted', async () => {
  const { notifier } = await renderApp();

  await addDomain({ name: 'example.com', expiryDate: getDateFromToday(-1) });

  expect(screen.getByText('Expired yesterday')).toHaveStyle({
    color: lightPalette.danger,
  });
  expect(notifier.pending.size).toBe(0);
  await pressButton('Statistics');
  expect(screen.getByRole('button', { name: 'Expired, 1' })).toBeOnTheScreen();
});

test('5. a duplicate name is rejected', async () => {
  const domains = [createDomain({ name: 'example.com' })];
  const services = await renderApp({ domains });

  await addDomain({
    name: 'https://www.EXAMPLE.com/',
    expiryDate: getDateFromToday(90),
  });

  expect(screen.getByText('Domain already exists')).toBeOnTheScreen();
  expect(readStoredValue(services, 'domains')).toEqual(domains);
});

test('6. the list is searched by tag, then sorted by cost', async () => {
  await renderApp({
    domains: [
      createDomain({
        name: 'a.com',
        registrar: 'Gandi',
        tags: ['client'],
        renewalCost: 10,
      }),
      createDomain({
        name: 'b.com',
        registrar: 'Porkbun',
        tags: ['blog'],
        renewalCost: 30,
      }),
      createDomain({
        name: 'c.com',
        registrar: 'Hover',
        tags: ['client', 'shop'],
        renewalCost: 20,
      }),
    ],
  });

  await typeText('Search domains', 'client');
  expect(getRowNames()).toEqual(['a.com', 'c.com']);

  await pressButton('Clear search');
  await pressButton('Sort');
  await pressControl('radio', 'Cost');
  await pressControl('radio', 'Descending');
  await pressButton('Close');
  expect(getRowNames()).toEqual(['b.com', 'c.com', 'a.com']);
});

test('9. the test notification arrives', async () => {
  const { notifier } = await renderApp();
  notifier.permission = 'granted';

  await pressButton('Settings');
  await pressButton('Send test notification');

  expect(notifier.delivered).toMatchObject([{ title: 'Test notification' }]);
});

test('12. swiping a row deletes the domain and its reminders', async () => {
  const { notifier } = await renderApp({ domains: [createDomain()] });
  expect(notifier.pending.size).toBe(4);

  await swipeRow('example.com');
  await pressSwipeAction('Delete');
  expect(screen.getByText('Delete example.com?')).toBeOnTheScreen();
  await pressButton('Delete');

  expect(screen.queryByText('example.com')).not.toBeOnTheScreen();
  expect(notifier.pending.size).toBe(0);
  expect(screen.getByText('No domains yet')).toBeOnTheScreen();
});
