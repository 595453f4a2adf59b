import { screen } from '@testing-library/react-native';
import { renderDomains } from '../../../test/helpers/renderApp';
import { installFakeClock } from '../../../test/helpers/testServices';
import {
  getButton,
  getRowNames,
  pressButton,
  pressControl,
  queryHeading,
  typeText,
} from '../../../test/helpers/userActions';

installFakeClock();

const PORTFOLIO = [
  {
    name: 'old.com',
    expiryDate: '2027-01-01',
    registrar: 'Porkbun',
    renewalCost: 10.1,
    tags: ['client'],
  },
  {
    name: 'soon.com',
    expiryDate: '2027-01-19',
    registrar: 'Gandi',
    renewalCost: 20.2,
    tags: ['client', 'shop'],
  },
  { name: 'bücher.de', expiryDate: '2027-06-01', category: 'Blog' },
];
const ALL_NAMES = PORTFOLIO.map(({ name }) => name);

let services;
beforeEach(async () => {
  services = await renderDomains(PORTFOLIO);
});

test.each([
  ['SOON', ['soon.com']],
  ['pork', ['old.com']],
  ['shop', ['soon.com']],
  ['xn--bcher', ['bücher.de']],
])('searching for "%s" shows %j', async (query, expectedNames) => {
  await typeText('Search domains', query);

  expect(getRowNames()).toEqual(expectedNames);
});

test.each([
  ['Expired, 1 domain', ['old.com']],
  ['Expiring soon, 1 domain', ['soon.com']],
  ['Active, 1 domain', ['bücher.de']],
])('the chip "%s" shows %j', async (name, expectedNames) => {
  await pressControl('radio', name);

  expect(screen.getByRole('radio', { name })).toBeChecked();
  expect(getRowNames()).toEqual(expectedNames);
});

test.each([
  ['Expiry: Expired', 'Show 1 domain', ['old.com']],
  ['Category: Blog', 'Show 1 domain', ['bücher.de']],
  ['Status: Unknown', 'Show 3 domains', ALL_NAMES],
  ['Status: Online', 'Show 0 domains', []],
])('the filter "%s" offers "%s"', async (option, buttonName, expectedNames) => {
  await pressButton('Filter');
  await pressControl('radio', option);
  await pressButton(buttonName);

  expect(getRowNames()).toEqual(expectedNames);
});

test.each([
  ['Registrar', 'Gandi, 1', ['soon.com']],
  ['Registrar', 'No registrar, 1', ['bücher.de']],
  ['Tag', 'client, 2', ['old.com', 'soon.com']],
])('the %s option "%s" shows %j', async (field, option, expectedNames) => {
  await pressButton('Filter');
  await pressButton(`${field}, All`);
  await pressButton(option);
  await pressButton(/^Show /);

  expect(getRowNames()).toEqual(expectedNames);
});

test('the tag options can be searched', async () => {
  await pressButton('Filter');
  await pressButton('Tag, All');

  await typeText('Search tags', 'SH');

  expect(getButton('shop, 1')).toBeOnTheScreen();
  expect(screen.queryByText('client')).not.toBeOnTheScreen();
});

test('an active filter is a chip that removes it', async () => {
  await pressButton('Filter');
  await pressControl('radio', 'Category: Blog');
  await pressButton(/^Show /);

  await pressButton('Remove filter Category: Blog');

  expect(getRowNames()).toEqual(ALL_NAMES);
});

test('No matches offers to clear both the search and the filters', async () => {
  await pressControl('radio', /^Expired/);
  await typeText('Search domains', 'soon');
  expect(queryHeading('No matches')).toBeOnTheScreen();

  await pressButton('Clear filters');

  expect(getRowNames()).toEqual(ALL_NAMES);
  expect(screen.getByLabelText('Search domains')).toHaveDisplayValue('');
});

test.each([
  ['Expiry date', 'Descending', ['bücher.de', 'soon.com', 'old.com']],
  ['Name', 'Ascending', ['bücher.de', 'old.com', 'soon.com']],
  ['Registrar', 'Ascending', ['soon.com', 'old.com', 'bücher.de']],
])('sorting by %s, %s, gives %j', async (field, direction, expectedNames) => {
  await pressButton('Sort');
  await pressControl('radio', field);
  await pressControl('radio', direction);

  expect(getRowNames()).toEqual(expectedNames);
});

test('the summary line gives the next renewal of the whole portfolio', () => {
  expect(
    screen.getByText('3 domains · next renewal in 10 days'),
  ).toBeOnTheScreen();
});

test('the summary line gives the count and cost of the matches', async () => {
  await typeText('Search domains', 'client');

  expect(screen.getByText('2 of 3 domains · 30.30 USD')).toBeOnTheScreen();
});

test('the menu exports only the domains that are shown', async () => {
  await typeText('Search domains', 'client');

  await pressButton('More actions');
  await pressButton('Export this list');
  await pressButton('JSON');

  expect(JSON.parse(services.files.sharedFiles[0].text).domains).toMatchObject([
    { name: 'old.com' },
    { name: 'soon.com' },
  ]);
});

test('the menu disables Select and Export when nothing matches', async () => {
  await typeText('Search domains', 'absent');

  await pressButton('More actions');

  expect(getButton('Select')).toBeDisabled();
  expect(getButton('Export this list')).toBeDisabled();
});
