import { screen } from '@testing-library/react-native';
import {
  installAndroidPlatform,
  pressAndroidBack,
} from '../../../test/helpers/androidPlatform';
import { renderDomains } from '../../../test/helpers/renderApp';
import {
  installFakeClock,
  readStoredValue,
} from '../../../test/helpers/testServices';
import {
  getButton,
  getRowNames,
  pressButton,
  pressControl,
  queryHeading,
  tapFirstReminder,
  typeText,
} from '../../../test/helpers/userActions';

installFakeClock();
installAndroidPlatform();

const EXISTING_FIELDS = {
  registrar: 'Gandi',
  category: 'Blog',
  tags: ['client'],
  notes: 'Paid by card',
};

let services;
beforeEach(async () => {
  services = await renderDomains([EXISTING_FIELDS]);
  await pressButton('More actions');
  await pressButton('Add from spreadsheet');
});

const chooseFile = (...lines) => {
  services.files.pickResult = {
    kind: 'picked',
    fileName: 'domains.csv',
    text: lines.join('\n'),
  };
  return pressButton('Choose file');
};

const pasteRows = async text => {
  await typeText('Rows', text);
  await pressButton('Use pasted rows');
};

/** Resolves with the records that the import added. */
const finishImport = async () => {
  await pressButton('Continue');
  await pressButton('Import');
  return readStoredValue(services, 'domains').slice(1);
};

test('a file shows its detected columns with sample values', async () => {
  await chooseFile(
    'Domain,Expires,Auth code',
    'a.com,2027-06-01,x1',
    'b.com,2027-07-01,x2',
  );

  expect(screen.getByText('Found 2 domains')).toBeOnTheScreen();
  expect(screen.getByText('2 of 3 imported')).toBeOnTheScreen();
  expect(getButton('Domain name')).toHaveTextContent(
    /From “Domain” a\.com · b\.com/,
  );
});

test('pasted rows are imported, and the screen closes without a prompt', async () => {
  await pasteRows('a.com 2027-06-01\nb.com 2 July 2027');

  await finishImport();

  expect(queryHeading('Domains')).toBeOnTheScreen();
  expect(getRowNames()).toEqual(['example.com', 'a.com', 'b.com']);
});

test('a file that is not UTF-8 is refused with how to save it', async () => {
  services.files.pickResult = { kind: 'notUtf8' };

  await pressButton('Choose file');

  expect(screen.getByText(/save it as CSV UTF-8/)).toBeOnTheScreen();
});

test('the preview gives the number of an unreadable row', async () => {
  await chooseFile('Domain,Expires', 'a.com,2027-06-01', 'b.com,soon');
  expect(screen.getByText(/^1 row can’t be read/)).toBeOnTheScreen();

  await pressButton('Continue');

  expect(screen.getByText(/^Row 3/)).toBeOnTheScreen();
});

describe('a date that could be day first or month first', () => {
  beforeEach(() => chooseFile('Domain,Expires', 'a.com,06/03/2027'));

  test('must be answered before continuing', () => {
    expect(screen.getByText(/Which date is 06\/03\/2027/)).toBeOnTheScreen();
    expect(getButton('Continue')).toBeDisabled();
  });

  test.each([
    ['6 March 2027', '2027-03-06'],
    ['3 June 2027', '2027-06-03'],
  ])('answered as %s is stored as %s', async (answer, expiryDate) => {
    await pressButton(answer);

    expect(await finishImport()).toMatchObject([{ expiryDate }]);
  });
});

test.each([
  ['date order', 'a.com,06/03/2027,10', '6 March 2027'],
  ['currency', 'a.com,2027-06-01,120 kr', /SEK/],
])('the answer about the %s can be changed', async (_title, row, answer) => {
  await chooseFile('Domain,Expires,Price', row);
  await pressButton(answer);

  await pressButton('Change my answer');

  expect(queryHeading('One question')).toBeOnTheScreen();
});

describe('correcting the columns', () => {
  beforeEach(() =>
    chooseFile(
      'Domain,Expires,Extra 1,Extra 2',
      'a.com,2027-06-01,2028-06-01,For the shop',
    ),
  );

  test('a field can be read from another column', async () => {
    await pressButton('Expiry date');
    await pressControl('radio', 'Extra 1');

    expect(await finishImport()).toMatchObject([
      { expiryDate: '2028-06-01', notes: '' },
    ]);
  });

  test('an unmapped column can be imported', async () => {
    await pressButton('Import another field');
    await pressButton('Notes');
    await pressControl('radio', 'Extra 2');

    expect(await finishImport()).toMatchObject([{ notes: 'For the shop' }]);
  });

  test('a required field without a column disables Continue', async () => {
    await pressButton('Expiry date');
    await pressControl('radio', 'Don’t import');

    expect(getButton('Continue')).toBeDisabled();
  });
});

test('the chosen registrar and currency apply only to rows that have none', async () => {
  await chooseFile(
    'Domain,Expires,Registrar,Currency',
    'a.com,2027-06-01,,',
    'b.com,2027-06-01,Hover,GBP',
  );

  await pressButton('Use Gandi');
  await pressButton('Currency, USD');
  await pressControl('radio', 'EUR');

  expect(await finishImport()).toMatchObject([
    { registrar: 'Gandi', currency: 'EUR' },
    { registrar: 'Hover', currency: 'GBP' },
  ]);
});

test('the preview lists the changes to a duplicate', async () => {
  await chooseFile('Domain,Expires', 'example.com,2028-02-18');
  await pressButton('Continue');
  expect(
    screen.getByText('Expiry date 18 Feb 2027 → 18 Feb 2028'),
  ).toBeOnTheScreen();
});

test('Update changes only the fields that the file provides', async () => {
  await chooseFile('Domain,Expires', 'example.com,2028-02-18');
  await pressButton('Continue');

  await pressControl('radio', 'Update');
  await pressButton('Import');

  expect(
    screen.getByText('Imported 0, updated 1, skipped 0, invalid 0'),
  ).toBeOnTheScreen();
  expect(readStoredValue(services, 'domains')).toMatchObject([
    { ...EXISTING_FIELDS, expiryDate: '2028-02-18' },
  ]);
});

describe('Android back', () => {
  beforeEach(() => pasteRows('a.com 2027-06-01'));

  test('returns to the pasted rows, then asks before discarding them', async () => {
    await pressAndroidBack();
    expect(screen.getByLabelText('Rows')).toHaveDisplayValue(
      'a.com 2027-06-01',
    );

    await pressAndroidBack();
    expect(queryHeading('Discard changes?')).toBeOnTheScreen();
  });

  test('closes a detail screen that a notification opened above the columns', async () => {
    await tapFirstReminder(services);

    await pressAndroidBack();

    expect(queryHeading('Check the columns')).toBeOnTheScreen();
  });
});
