import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import {
  advanceTime,
  relaunchApp,
  renderApp,
  renderDomains,
} from '../../../test/helpers/renderApp';
import {
  installFakeClock,
  readStoredValue,
} from '../../../test/helpers/testServices';
import {
  getButton,
  pressButton,
  pressControl,
  queryHeading,
  setSwitch,
} from '../../../test/helpers/userActions';

installFakeClock();

test('without domains, the exports and the check are disabled', async () => {
  await renderApp();

  await pressButton('Settings');

  for (const name of [
    'Export JSON',
    'Export CSV',
    'Export calendar',
    'Check all now',
  ]) {
    expect(getButton(name)).toBeDisabled();
  }
});

describe('with a domain', () => {
  let services;
  beforeEach(async () => {
    services = await renderDomains();
    await pressButton('Settings');
  });

  test('the privacy statement and the version are shown', () => {
    expect(screen.getByText('All data stays on this device')).toBeOnTheScreen();
    expect(screen.getByText(/follows its redirects/)).toBeOnTheScreen();
    expect(screen.getByText(version)).toBeOnTheScreen();
  });

  test.each([
    ['Auto-check on launch', false],
    ['Show response time', true],
  ])(
    '"%s" defaults to %s, and a change survives a relaunch',
    async (label, defaultValue) => {
      expect(screen.getByLabelText(label)).toHaveProp('value', defaultValue);

      await setSwitch(label, !defaultValue);
      await relaunchApp(services);
      await pressButton('Settings');

      expect(screen.getByLabelText(label)).toHaveProp('value', !defaultValue);
    },
  );

  test('a failed write shows a toast and keeps the setting', async () => {
    services.storage.faults.failNext('setMany');

    await setSwitch('Auto-check on launch', true);

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Auto-check on launch')).not.toBeChecked();
  });

  test('the default currency applies to a new domain', async () => {
    await pressButton('Default currency, USD');
    await pressControl('radio', 'EUR');

    await pressButton('Domains');
    await pressButton('Add domain');

    expect(getButton('Currency, EUR')).toBeOnTheScreen();
  });

  test('Check all now shows its progress, then a toast', async () => {
    services.network.getResponse = () => ({ status: 200, delayMs: 1000 });

    await pressButton('Check all now');
    expect(screen.getByText('Checking 1 of 1')).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByText('All websites checked')).toBeOnTheScreen();
  });

  test('Add from spreadsheet opens its screen', async () => {
    await pressButton('Add from spreadsheet');

    expect(getButton('Choose file')).toBeOnTheScreen();
  });

  describe('export', () => {
    test.each([
      ['Export JSON', 'domains-2027-01-09.json'],
      ['Export CSV', 'domains-2027-01-09.csv'],
      ['Export calendar', 'domains-2027-01-09.ics'],
    ])('%s shares %s', async (name, fileName) => {
      await pressButton(name);

      expect(services.files.sharedFiles).toMatchObject([
        { fileName, text: expect.stringContaining('example.com') },
      ]);
    });

    test.each([
      ['shared', 'Your only backup · last exported 9 Jan 2027'],
      ['cancelled', 'Your only backup · never exported'],
    ])(
      'after a %s backup, the row says "%s"',
      async (shareResult, expectedText) => {
        services.files.shareResult = shareResult;

        await pressButton('Export JSON');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
      },
    );

    test('a failure is reported', async () => {
      services.files.faults.failNext('shareTextFile');

      await pressButton('Export CSV');

      expect(screen.getByText('Couldn’t export')).toBeOnTheScreen();
    });
  });

  describe('Delete all data', () => {
    beforeEach(async () => {
      await pressButton('Delete all data');
      await pressButton('Continue');
    });

    test('deletes nothing if the second prompt is cancelled', async () => {
      await pressButton('Cancel');

      expect(readStoredValue(services, 'domains')).toMatchObject([
        { name: 'example.com' },
      ]);
    });

    test('removes the domains and reminders after the second prompt', async () => {
      await pressButton('Delete everything');
      expect(getButton('Scheduled reminders, 0')).toBeOnTheScreen();

      await pressButton('Domains');

      expect(queryHeading('No domains yet')).toBeOnTheScreen();
    });

    test.each([
      ['storage', 'setMany', 'Couldn’t save'],
      ['notifier', 'cancelAll', /Some data may remain/],
    ])(
      'reports a %s failure',
      async (serviceName, operation, expectedToast) => {
        services[serviceName].faults.failNext(operation);

        await pressButton('Delete everything');

        expect(screen.getByText(expectedToast)).toBeOnTheScreen();
      },
    );
  });
});
