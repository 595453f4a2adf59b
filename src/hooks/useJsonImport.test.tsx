import { screen } from '@testing-library/react-native';
import { createDomain } from '../../dev/sampleData/createDomain';
import { formatBackup } from '../../test/helpers/records';
import { renderApp, renderDomains } from '../../test/helpers/renderApp';
import {
  installFakeClock,
  readStoredValue,
} from '../../test/helpers/testServices';
import {
  getButton,
  getRowNames,
  pickJsonFile,
  pressButton,
  pressControl,
  queryHeading,
} from '../../test/helpers/userActions';

installFakeClock();

const NEW_RECORD = { name: 'new.com', expiryDate: '2027-06-01' };

test('Import on the empty list shows the domains and schedules their reminders', async () => {
  const { files, notifier } = await renderApp();
  files.pickResult = {
    kind: 'picked',
    fileName: 'backup.json',
    text: formatBackup(NEW_RECORD),
  };

  await pressButton('Import');
  expect(queryHeading('Import preview')).toBeOnTheScreen();
  await pressButton('Import');

  expect(getRowNames()).toEqual(['new.com']);
  expect(notifier.pending.size).toBe(4);
});

describe('from Settings', () => {
  let services;
  beforeEach(async () => {
    services = await renderDomains([{ renewalCost: 10 }]);
    await pressButton('Settings');
  });

  test('cancelling the picker is silent', async () => {
    await pressButton('Import JSON');

    expect(queryHeading('Settings')).toBeOnTheScreen();
    expect(screen.queryByText(/Couldn’t|not recognised/)).not.toBeOnTheScreen();
  });

  test.each([
    ['tooLarge', 'File too large', /up to 40 MB/],
    ['notUtf8', 'File not recognised', /UTF-8/],
  ])(
    'the picker result %s shows "%s" with the cause',
    async (kind, title, cause) => {
      services.files.pickResult = { kind };

      await pressButton('Import JSON');

      expect(queryHeading(title)).toBeOnTheScreen();
      expect(screen.getByText(cause)).toBeOnTheScreen();
    },
  );

  test('a file that cannot be read is reported', async () => {
    services.files.faults.failNext('pickTextFile');

    await pressButton('Import JSON');

    expect(queryHeading('Couldn’t read the file')).toBeOnTheScreen();
  });

  test.each([
    ['truncated JSON', '{"formatVersion": 1, "dom', /not valid JSON/],
    [
      'a newer format',
      '{"formatVersion": 2, "domains": []}',
      /format version 2/,
    ],
    [
      'a CSV file',
      'Domain,Expires\nnew.com,2027-06-01',
      /Use Add from spreadsheet/,
    ],
  ])(
    '%s shows "File not recognised" with the cause',
    async (_title, text, cause) => {
      await pickJsonFile(services, text);

      expect(queryHeading('File not recognised')).toBeOnTheScreen();
      expect(screen.getByText(cause)).toBeOnTheScreen();
    },
  );

  test('a file with only invalid records cannot be imported', async () => {
    await pickJsonFile(services, formatBackup({ name: 'undated.com' }));

    expect(getButton('Import')).toBeDisabled();
  });

  describe('with a new, a duplicate and an invalid record', () => {
    beforeEach(() =>
      pickJsonFile(
        services,
        formatBackup(NEW_RECORD, createDomain({ renewalCost: 20 }), {
          name: 'invalid.com',
          expiryDate: '2027-02-30',
        }),
      ),
    );

    test('the preview counts and lists each', () => {
      for (const label of ['1 new', '1 duplicate', '1 invalid']) {
        expect(screen.getByLabelText(label)).toBeOnTheScreen();
      }
      expect(screen.getAllByText(/^(new|example|invalid)\.com$/)).toHaveLength(
        3,
      );
    });

    test('the preview gives the reason for the invalid record', () => {
      expect(screen.getByText(/^Record 3.*date/i)).toBeOnTheScreen();
    });

    test('the preview shows what Replace would change', () => {
      expect(screen.getByText('Cost 10.00 USD → 20.00 USD')).toBeOnTheScreen();
    });

    test('Import skips duplicates by default and reports the counts', async () => {
      await pressButton('Import');

      expect(
        screen.getByText('Imported 1, replaced 0, skipped 1, invalid 1'),
      ).toBeOnTheScreen();
      expect(readStoredValue(services, 'domains')).toMatchObject([
        { renewalCost: 10 },
        NEW_RECORD,
      ]);
    });

    test('a failed write stores nothing and keeps the preview', async () => {
      services.storage.faults.failNext('setMany');
      await pressControl('radio', 'Replace');

      await pressButton('Import');

      expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
      expect(screen.getByRole('radio', { name: 'Replace' })).toBeChecked();
      expect(readStoredValue(services, 'domains')).toMatchObject([
        { renewalCost: 10 },
      ]);
    });
  });
});
