import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createDomain } from '../../dev/sampleData/createDomain';
import {
  advanceTime,
  launchApp,
  renderDomains,
} from '../../test/helpers/renderApp';
import {
  createTestServices,
  installFakeClock,
} from '../../test/helpers/testServices';
import {
  getButton,
  getRowNames,
  pressButton,
  queryHeading,
} from '../../test/helpers/userActions';
import * as rowTextModule from '../screens/domains/components/list/DomainRowText';

installFakeClock();

test('the loading screen shows until storage has been read', async () => {
  render(<App services={createTestServices()} />);
  expect(
    screen.getByRole('progressbar', { name: 'Loading your domains' }),
  ).toBeOnTheScreen();
  expect(queryHeading('No domains yet')).not.toBeOnTheScreen();

  await advanceTime();

  expect(queryHeading('No domains yet')).toBeOnTheScreen();
});

test('a failed read shows an error, and Try again loads the domains', async () => {
  const services = createTestServices({ domains: [createDomain()] });
  services.storage.faults.failNext('getItem');
  await launchApp(services);
  expect(queryHeading('Couldn’t open your domains')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(getRowNames()).toEqual(['example.com']);
});

describe('invalid stored data', () => {
  const STORED_TEXT = '[{"name": "example.com", "expiry';

  let services;
  beforeEach(async () => {
    services = createTestServices();
    services.storage.values.set('domains', STORED_TEXT);
    await launchApp(services);
  });

  test('is reported and left unchanged', () => {
    expect(queryHeading('Your data is damaged')).toBeOnTheScreen();
    expect([...services.storage.values]).toEqual([['domains', STORED_TEXT]]);
  });

  test('must be offered for sharing before starting over', async () => {
    expect(screen.queryByText('Start over')).not.toBeOnTheScreen();

    await pressButton('Save a copy');

    expect(services.files.sharedFiles).toMatchObject([{ text: STORED_TEXT }]);
    expect(getButton('Start over')).toBeOnTheScreen();
  });

  describe('after starting over', () => {
    beforeEach(async () => {
      await pressButton('Save a copy');
      await pressButton('Start over');
      await pressButton('Delete and start over');
    });

    test('is replaced by an empty portfolio', () => {
      expect(queryHeading('No domains yet')).toBeOnTheScreen();
    });

    test('keeps its shared copy, which an Android share target may not have read yet', () => {
      expect(services.files.sharedFiles).toHaveLength(1);
    });
  });
});

describe('a render error', () => {
  let services;
  let renderRowText;
  beforeEach(async () => {
    // React logs an error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    renderRowText = jest
      .spyOn(rowTextModule, 'DomainRowText')
      .mockImplementation(() => {
        throw new Error('Injected render failure');
      });
    services = await renderDomains();
  });
  afterEach(() => jest.restoreAllMocks());

  test('shows a recovery screen, and Try again returns to the list', async () => {
    expect(queryHeading('Something went wrong')).toBeOnTheScreen();
    renderRowText.mockRestore();

    await pressButton('Try again');

    expect(getRowNames()).toEqual(['example.com']);
  });

  test('still allows a backup', async () => {
    await pressButton('Export JSON');

    expect(services.files.sharedFiles[0].text).toContain('example.com');
  });
});
