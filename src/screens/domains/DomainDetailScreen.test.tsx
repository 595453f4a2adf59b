import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderDomains } from '../../../test/helpers/renderApp';
import {
  installFakeClock,
  readStoredValue,
} from '../../../test/helpers/testServices';
import {
  getButton,
  pressButton,
  queryHeading,
  typeText,
} from '../../../test/helpers/userActions';

installFakeClock();

const openDetail = async (overrides = {}) => {
  const services = await renderDomains([overrides]);
  await pressButton('example.com');
  return services;
};

/** A detail row renders its value directly after its label. */
const expectDetail = (label, value) =>
  expect(screen.root).toHaveTextContent(`${label}${value}`, { exact: false });

test('the six cards are in order', async () => {
  await openDetail();

  expect(
    screen.getAllByRole('heading').map(({ props }) => props.children),
  ).toEqual([
    'example.com',
    'Status',
    'Dates',
    'Cost',
    'Category and tags',
    'Privacy',
    'Notes',
  ]);
});

test('the cards show the stored fields', async () => {
  await openDetail({
    registrar: 'Gandi',
    registrationDate: '2020-02-18',
    renewalCost: 12.5,
    currency: 'EUR',
    category: 'Blog',
    tags: ['client'],
    notes: 'Paid by card',
    whoisPrivacy: true,
  });

  expectDetail('Registered', '18 Feb 2020');
  expectDetail('Expires', '18 Feb 2027');
  expectDetail('Days left', '40 days');
  expectDetail('Next reminder', '19 Jan 2027, 09:00');
  expectDetail('Renewal', '12.50 EUR');
  expectDetail('Auto-renew', 'Off');
  expectDetail('WHOIS privacy', 'On');
  for (const text of ['Gandi', 'Blog', 'client', 'Paid by card']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('an edit returns to the detail screen, which shows it', async () => {
  await openDetail();

  await pressButton('Edit');
  await typeText('Notes', 'Transfer in May');
  await pressButton('Save');

  expect(queryHeading('example.com')).toBeOnTheScreen();
  expect(screen.getByText('Transfer in May')).toBeOnTheScreen();
});

describe('Check now', () => {
  test('shows the status, response time, answering URL and time of the check', async () => {
    const { network } = await openDetail();
    expectDetail('Last checked', 'Never');
    network.getResponse = ({ url }) =>
      url === 'https://www.example.com' ? { status: 200, delayMs: 80 } : {};

    await pressButton('Check now');
    jest.setSystemTime(new Date(2027, 0, 9, 10, 4));
    await advanceTime(60_000);

    expect(screen.getByText('Online')).toBeOnTheScreen();
    expectDetail('Response time', '80 ms');
    expectDetail('Answered at', 'https://www.example.com');
    expectDetail('Last checked', '5 minutes ago');
  });

  test.each([
    [
      'a server error',
      () => ({ status: 503 }),
      /error 503, so the site may be broken/,
    ],
    [
      'an answer over http only',
      ({ url }) => (url.startsWith('http:') ? { status: 200 } : {}),
      /over http only/,
    ],
    [
      'a redirect to another host',
      () => ({ status: 200, redirectUrl: 'https://example.net/' }),
      /redirects to another site: example\.net/,
    ],
  ])('explains %s', async (_title, getResponse, expectedWarning) => {
    const { network } = await openDetail();
    network.getResponse = getResponse;

    await pressButton('Check now');

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('returns to the list after the confirmation', async () => {
    await openDetail();

    await pressButton('Delete');
    await pressButton('Delete');

    expect(queryHeading('No domains yet')).toBeOnTheScreen();
    expect(screen.getByText('Deleted example.com')).toBeOnTheScreen();
  });

  test('stays on the domain if the write fails', async () => {
    const { storage } = await openDetail();
    await pressButton('Delete');
    storage.faults.failNext('setMany');

    await pressButton('Delete');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(queryHeading('example.com')).toBeOnTheScreen();
  });
});

describe('Mark as renewed', () => {
  let services;
  beforeEach(async () => {
    services = await openDetail({ renewalCost: 10 });
    await pressButton('Mark as renewed');
  });

  const getReminderYears = () =>
    services.notifier.listPending().map(({ fireAt }) => fireAt.getFullYear());

  test('moves the expiry date and the reminders by a year on the second tap', async () => {
    await pressButton('Save');

    expectDetail('Expires', '18 Feb 2028');
    expect(getReminderYears()).toEqual([2028, 2028, 2028, 2028]);
  });

  test('takes a number of years and a new cost', async () => {
    await pressButton('One year more');
    await typeText('Renewal cost', '14,50');
    expect(screen.getByText('18 Feb 2029')).toBeOnTheScreen();
    await pressButton('Save');

    expect(readStoredValue(services, 'domains')).toMatchObject([
      { expiryDate: '2029-02-18', renewalCost: 14.5 },
    ]);
  });

  test('offers 1 to 10 years', async () => {
    expect(getButton('One year less')).toBeDisabled();

    for (let yearCount = 1; yearCount < 10; yearCount += 1) {
      await pressButton('One year more');
    }

    expect(screen.getByText('10 years')).toBeOnTheScreen();
    expect(getButton('One year more')).toBeDisabled();
  });

  test('renews once on a double tap', async () => {
    fireEvent.press(getButton('Save'));
    await pressButton('Save');

    expect(readStoredValue(services, 'domains')).toMatchObject([
      { expiryDate: '2028-02-18' },
    ]);
  });

  test('keeps the sheet and its input if the write fails', async () => {
    await typeText('Renewal cost', '15');
    services.storage.faults.failNext('setMany');

    await pressButton('Save');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Renewal cost')).toHaveDisplayValue('15');
  });

  test('is reverted by Undo', async () => {
    await typeText('Renewal cost', '15');
    await pressButton('Save');

    await pressButton('Undo');

    expectDetail('Expires', '18 Feb 2027');
    expectDetail('Renewal', '10.00 USD');
    expect(getReminderYears()).toEqual([2027, 2027, 2027, 2027]);
  });
});
