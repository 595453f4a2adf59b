import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import {
  advanceTime,
  renderApp,
  renderDomains,
} from '../../../test/helpers/renderApp';
import { installFakeClock } from '../../../test/helpers/testServices';
import {
  getButton,
  getRowNames,
  pressButton,
  pressControl,
  pullToRefresh,
  queryHeading,
  runRowAction,
  typeText,
} from '../../../test/helpers/userActions';

installFakeClock();

const PORTFOLIO = [
  {
    name: 'old.com',
    expiryDate: '2027-01-01',
    registrar: 'Porkbun',
    renewalCost: 10,
    tags: ['client'],
  },
  {
    name: 'soon.com',
    expiryDate: '2027-01-19',
    registrar: 'PORKBUN',
    renewalCost: 20,
    autoRenew: true,
  },
  {
    name: 'march.de',
    expiryDate: '2027-03-10',
    renewalCost: 8,
    currency: 'EUR',
    category: 'Blog',
    whoisPrivacy: true,
  },
  {
    name: 'drop.com',
    expiryDate: '2027-03-20',
    renewalCost: 30,
    willRenew: false,
  },
  { name: 'later.com', expiryDate: '2029-01-01', tags: ['client'] },
];

describe('with five domains', () => {
  let services;
  beforeEach(async () => {
    services = await renderDomains(PORTFOLIO);
    await pressButton('Statistics');
  });

  test.each([
    ['Total, 5', PORTFOLIO.map(({ name }) => name)],
    ['Expiring soon, 1', ['soon.com']],
    ['Expired, 1', ['old.com']],
    ['Auto-renew, 1', ['soon.com']],
    ['WHOIS privacy, 1', ['march.de']],
    ['Expired, 1 domain', ['old.com']],
    ['January 2027, 1 domain', ['soon.com']],
    ['March 2027, 2 domains', ['march.de', 'drop.com']],
    ['1 domain expires later', ['later.com']],
    ['Next 30 days, 1 domain, 20.00 USD', ['soon.com']],
    [/^Next 90 days, 2 domains.* 8\.00 EUR/, ['soon.com', 'march.de']],
    [/^Next 12 months, 2 domains.* 20\.00 USD/, ['soon.com', 'march.de']],
    ['1 domain has no cost', ['later.com']],
    ['Porkbun, 2 domains', ['old.com', 'soon.com']],
    ['Blog, 1 domain', ['march.de']],
    ['client, 2 domains', ['old.com', 'later.com']],
  ])('"%s" opens the list with %j', async (name, expectedNames) => {
    await pressButton(name);

    expect(queryHeading('Domains')).toBeOnTheScreen();
    expect(getRowNames()).toEqual(expectedNames);
  });

  test('opening the list replaces its earlier search and filter', async () => {
    await pressButton('Expired, 1');
    await typeText('Search domains', 'old');
    await pressButton('Statistics');

    await pressButton('Auto-renew, 1');

    expect(getRowNames()).toEqual(['soon.com']);
    expect(getButton('Remove filter Auto-renew')).toBeOnTheScreen();
  });

  test('the timeline has twelve months', () => {
    expect(screen.getAllByLabelText(/^\w+ 20\d\d, \d domains?$/)).toHaveLength(
      12,
    );
  });

  test('the cost timeline shows one currency at a time', async () => {
    await pressControl('radio', 'Cost');
    expect(getButton('March 2027, 0.00 USD')).toBeOnTheScreen();

    await pressControl('radio', 'EUR');
    await pressButton('March 2027, 8.00 EUR');

    expect(getRowNames()).toEqual(['march.de']);
  });

  test('costs have a total and an average for each currency', () => {
    expect(screen.getByText('60.00')).toBeOnTheScreen();
    expect(screen.getByText('3 domains · average 20.00')).toBeOnTheScreen();
    expect(screen.getByText('1 domain · average 8.00')).toBeOnTheScreen();
  });

  describe('after pulling to refresh', () => {
    beforeEach(async () => {
      services.network.getResponse = ({ url }) =>
        url.endsWith('old.com') ? {} : { status: 200 };
      await pullToRefresh();
      await advanceTime();
    });

    test('the status chart shows the new results', () => {
      expect(
        screen.getByRole('img', { name: '80% of domains are online' }),
      ).toBeOnTheScreen();
      expect(screen.getByText('Checked just now')).toBeOnTheScreen();
    });

    test('a status opens the list with its domains', async () => {
      await pressButton('Offline, 1 domain');

      expect(getRowNames()).toEqual(['old.com']);
    });
  });

  test('a change made while the tab was hidden appears on return', async () => {
    await pressButton('Domains');
    await runRowAction('old.com', 'Delete');
    await pressButton('Delete');

    await pressButton('Statistics');

    expect(getButton('Total, 4')).toBeOnTheScreen();
  });
});

test('a long ranking ends in Other, which opens the remaining domains', async () => {
  await renderDomains(
    range(10).map(index => ({
      name: `site${index}.com`,
      registrar: `Registrar ${index}`,
    })),
  );
  await pressButton('Statistics');

  await pressButton('Other, 2 domains');

  expect(getRowNames()).toEqual(['site8.com', 'site9.com']);
});

test('without domains, the empty state replaces the charts', async () => {
  await renderApp();

  await pressButton('Statistics');

  expect(queryHeading('No domains yet')).toBeOnTheScreen();
  expect(queryHeading('Expiry timeline')).not.toBeOnTheScreen();
});
