import { screen } from '@testing-library/react-native';
import { createResult } from '../../../test/helpers/records';
import { advanceTime, renderDomains } from '../../../test/helpers/renderApp';
import { installFakeClock } from '../../../test/helpers/testServices';
import {
  getButton,
  getRowNames,
  pressButton,
  pressControl,
  pullToRefresh,
} from '../../../test/helpers/userActions';
import * as donutModule from '../../components/charts/Donut';
import { selectStatusSummary } from '../../state/selectors/statusSelectors';
import * as rowTextModule from './components/list/DomainRowText';

installFakeClock();
afterEach(() => jest.restoreAllMocks());

const RESPONSES = {
  'https://a.com': { status: 200, delayMs: 5000 },
  'https://b.com': { status: 200, delayMs: 3000 },
  'https://c.com': { status: 200, delayMs: 1000 },
};

const renderThreeDomains = async (storedStatus = 'Unknown') => {
  const domains = ['a', 'b', 'c'].map(id => ({ id, name: `${id}.com` }));
  const status = domains.map(({ id }) =>
    createResult({ domainId: id, status: storedStatus, responseMs: null }),
  );
  const services = await renderDomains(domains, { status });
  services.network.getResponse = ({ url }) => RESPONSES[url] ?? {};
  return services;
};

test('a run from the menu shows its progress until it ends', async () => {
  await renderThreeDomains();

  await pressButton('More actions');
  await pressButton('Check all now');
  expect(screen.getByText('Checking 1 of 3')).toBeOnTheScreen();
  expect(screen.getAllByText('Checking…')).toHaveLength(3);

  await advanceTime(1000);
  expect(screen.getByText('Checking 2 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: 1,
    max: 3,
  });

  await advanceTime(4000);
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

test('Stop keeps finished results and leaves the other rows unchanged', async () => {
  await renderThreeDomains('Offline');
  await pullToRefresh();
  await advanceTime(1500);

  await pressButton('Stop');
  await advanceTime(5000);

  expect(screen.getByText('Online · 1,000 ms')).toBeOnTheScreen();
  expect(screen.getAllByText('Offline')).toHaveLength(2);
  expect(screen.queryByText(/^Checking/)).not.toBeOnTheScreen();
});

test('losing the connection marks the unfinished rows Unknown, with a toast', async () => {
  const { network } = await renderThreeDomains('Offline');
  await pullToRefresh();
  await advanceTime(1500);

  network.isOnline = false;
  await advanceTime(5000);

  expect(screen.getAllByText('Unknown')).toHaveLength(2);
  expect(
    screen.getByText('No connection, status not checked'),
  ).toBeOnTheScreen();
});

test('a failed write of the results is reported', async () => {
  const { storage } = await renderDomains();
  storage.faults.failNext('setMany');

  await pullToRefresh();
  await advanceTime();

  expect(screen.getByText('Couldn’t save the check results')).toBeOnTheScreen();
});

test('rows sorted by status move only when the run has ended', async () => {
  await renderThreeDomains();
  await pressButton('Sort');
  await pressControl('radio', 'Status');
  await pressButton('Close');

  await pullToRefresh();
  await advanceTime(4000);
  expect(getRowNames()).toEqual(['a.com', 'b.com', 'c.com']);

  await advanceTime(2000);
  expect(getRowNames()).toEqual(['c.com', 'a.com', 'b.com']);
});

describe('render counts', () => {
  test('a status result re-renders one row', async () => {
    const renderRowText = jest.spyOn(rowTextModule, 'DomainRowText');
    await renderThreeDomains();
    await pullToRefresh();
    renderRowText.mockClear();

    await advanceTime(1500);

    expect(renderRowText.mock.calls.map(([{ domain }]) => domain.name)).toEqual(
      ['c.com'],
    );
  });

  test('the hidden list renders no row during a run', async () => {
    const renderRowText = jest.spyOn(rowTextModule, 'DomainRowText');
    await renderThreeDomains();
    await pressButton('Statistics');
    renderRowText.mockClear();

    await pullToRefresh();
    await advanceTime(6000);

    expect(getButton('Slow, 2 domains')).toBeOnTheScreen();
    expect(renderRowText).not.toHaveBeenCalled();
  });

  test('the hidden Statistics tab neither recomputes nor renders during a run', async () => {
    const renderDonut = jest.spyOn(donutModule, 'Donut');
    await renderThreeDomains();
    await pressButton('Statistics');
    await pressButton('Domains');
    expect(renderDonut).toHaveBeenCalled();
    renderDonut.mockClear();
    selectStatusSummary.resetRecomputations();

    await pullToRefresh();
    await advanceTime(6000);

    expect(selectStatusSummary.recomputations()).toBe(0);
    expect(renderDonut).not.toHaveBeenCalled();
  });
});
