import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, renderDomains } from '../../../test/helpers/renderApp';
import {
  installFakeClock,
  readStoredValue,
} from '../../../test/helpers/testServices';
import {
  getButton,
  pickDate,
  pressButton,
  pressControl,
  setSwitch,
  typeText,
} from '../../../test/helpers/userActions';
import * as fieldFrameModule from '../../components/forms/FieldFrame';

installFakeClock();

const renderFieldFrame = jest.spyOn(fieldFrameModule, 'FieldFrame');

let services;
beforeEach(async () => {
  services = await renderDomains(
    [
      { name: 'a.com', registrar: 'Porkbun', tags: ['client'] },
      { name: 'b.com', registrar: 'Gandi', tags: ['shop'] },
    ],
    { settings: { defaultCurrency: 'GBP' } },
  );
  await pressButton('Add domain');
  await typeText('Domain name', 'example.com');
  await pickDate('Expiry date', '2027-06-01');
});

const saveAndReadRecord = async () => {
  await pressButton('Save');
  return readStoredValue(services, 'domains')[2];
};

test('fields that are left unchanged get their defaults', async () => {
  expect(await saveAndReadRecord()).toMatchObject({
    registrar: null,
    registrationDate: null,
    renewalCost: null,
    currency: 'GBP',
    category: 'General',
    tags: [],
    autoRenew: false,
    willRenew: true,
    statusCheckEnabled: true,
  });
});

test('every field is stored', async () => {
  await typeText('Registrar', ' Hover ');
  await pickDate('Registration date', '2020-06-01');
  await typeText('Cost', '12,99');
  await pressButton('Currency, GBP');
  await pressControl('radio', 'EUR');
  await pressButton('Category, General');
  await pressControl('radio', 'For Sale');
  await typeText('Tags', 'Premium,');
  await typeText('Notes', 'Line 1\nLine 2');
  await setSwitch('Auto-renew', true);
  await setSwitch('WHOIS privacy', true);
  await setSwitch('Plan to renew', false);
  await setSwitch('Check website', false);

  expect(await saveAndReadRecord()).toMatchObject({
    name: 'example.com',
    registrar: 'Hover',
    registrationDate: '2020-06-01',
    expiryDate: '2027-06-01',
    renewalCost: 12.99,
    currency: 'EUR',
    category: 'For Sale',
    tags: ['premium'],
    notes: 'Line 1\nLine 2',
    autoRenew: true,
    whoisPrivacy: true,
    willRenew: false,
    statusCheckEnabled: false,
  });
});

test.each(['Domain name', 'Registrar', 'Cost', 'Tags', 'Notes'])(
  'a keystroke in %s re-renders no other field',
  async label => {
    renderFieldFrame.mockClear();

    await typeText(label, '1');

    const renderedLabels = renderFieldFrame.mock.calls.map(
      ([props]) => props.label,
    );
    expect(new Set(renderedLabels)).toEqual(new Set([label]));
  },
);

describe('errors', () => {
  test.each([
    ['Domain name', 'Enter a domain name', ' '],
    [
      'Domain name',
      'Enter a valid domain name, such as example.com',
      'example',
    ],
    ['Registrar', 'Registrar can have at most 200 characters', 'x'.repeat(201)],
    ['Cost', 'Cost must be 0 or more', '-1'],
    ['Cost', 'Cost must be a number', 'ten'],
    ['Tags', 'A tag can have at most 30 characters', 'x'.repeat(31)],
    ['Notes', 'Notes can have at most 5,000 characters', 'x'.repeat(5001)],
  ])('%s is rejected with "%s"', async (label, expectedError, text) => {
    await typeText(label, text);

    expect(await saveAndReadRecord()).toBeUndefined();
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('an error is announced', async () => {
    await typeText('Cost', '2000000000');

    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Cost can be at most 1,000,000,000',
    );
  });

  test('a registration date after the expiry date is an error until either date is corrected', async () => {
    const error = 'Registration must be on or before the expiry date';
    await pickDate('Registration date', '2027-06-02');
    await pressButton('Save');
    expect(screen.getByText(error)).toBeOnTheScreen();

    await pickDate('Expiry date', '2027-06-02');

    expect(screen.queryByText(error)).not.toBeOnTheScreen();
  });
});

describe('pickers', () => {
  test('a currency is found by its name', async () => {
    await pressButton('Currency, GBP');

    await typeText('Search currencies', 'yen');
    await pressControl('radio', 'JPY');

    expect(getButton('Currency, JPY')).toBeOnTheScreen();
  });

  test('Done confirms the suggested date', async () => {
    await pressButton('Registration date, Not set');
    await pressButton('Done');

    expect(getButton('Registration date, 9 Jan 2027')).toBeOnTheScreen();
  });

  test('the registration date can be cleared', async () => {
    await pickDate('Registration date', '2020-06-01');

    await pressButton('Clear registration date');

    expect(getButton('Registration date, Not set')).toBeOnTheScreen();
  });

  test('a used registrar is suggested while typing', async () => {
    await typeText('Registrar', 'pork');
    expect(screen.queryByText('Gandi')).not.toBeOnTheScreen();

    await pressButton('Use Porkbun');

    expect(screen.getByLabelText('Registrar')).toHaveDisplayValue('Porkbun');
  });
});

describe('tags', () => {
  test('a suggestion replaces the typed text', async () => {
    await typeText('Tags', 'cli');

    await pressButton('Use client');

    expect((await saveAndReadRecord()).tags).toEqual(['client']);
  });

  test('the return key turns the text into a chip', async () => {
    await typeText('Tags', ' Premium ');

    fireEvent(screen.getByLabelText('Tags'), 'submitEditing');
    await advanceTime();

    expect(getButton('Remove tag premium')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tags')).toHaveDisplayValue('');
  });

  test('pressing a chip removes its tag', async () => {
    await typeText('Tags', 'one, two,');

    await pressButton('Remove tag one');

    expect((await saveAndReadRecord()).tags).toEqual(['two']);
  });

  test('an unconfirmed tag is kept on Save', async () => {
    await typeText('Tags', 'one,');
    await typeText('Tags', 'Two');

    expect((await saveAndReadRecord()).tags).toEqual(['one', 'two']);
  });
});
