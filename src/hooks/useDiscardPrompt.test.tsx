import { screen } from '@testing-library/react-native';
import {
  installAndroidPlatform,
  pressAndroidBack,
} from '../../test/helpers/androidPlatform';
import { renderDomains } from '../../test/helpers/renderApp';
import {
  installFakeClock,
  readStoredValue,
} from '../../test/helpers/testServices';
import {
  pickDate,
  pressButton,
  queryHeading,
  runRowAction,
  setSwitch,
  typeText,
} from '../../test/helpers/userActions';

installFakeClock();
installAndroidPlatform();

let services;
beforeEach(async () => {
  services = await renderDomains();
  await runRowAction('example.com', 'Edit');
});

describe.each([
  ['Cancel', () => pressButton('Cancel')],
  ['Android back', pressAndroidBack],
])('%s', (_title, leaveForm) => {
  test('closes an unchanged form without a prompt', async () => {
    await leaveForm();

    expect(queryHeading('Domains')).toBeOnTheScreen();
  });

  test('then Keep editing retains the input', async () => {
    await typeText('Notes', 'Draft');

    await leaveForm();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Draft');
  });

  test('then Discard closes the form and stores nothing', async () => {
    await typeText('Notes', 'Draft');

    await leaveForm();
    await pressButton('Discard');

    expect(queryHeading('Domains')).toBeOnTheScreen();
    expect(readStoredValue(services, 'domains')).toMatchObject([{ notes: '' }]);
  });
});

test.each([
  ['an unconfirmed tag', () => typeText('Tags', 'draft')],
  ['a switch', () => setSwitch('Auto-renew', true)],
  ['a date', () => pickDate('Expiry date', '2028-01-01')],
])('%s counts as a change', async (_title, changeField) => {
  await changeField();

  await pressButton('Cancel');

  expect(queryHeading('Discard changes?')).toBeOnTheScreen();
});

test('the prompt still appears after a failed write', async () => {
  await typeText('Notes', 'Draft');
  services.storage.faults.failNext('setMany');
  await pressButton('Save');

  await pressButton('Cancel');

  expect(queryHeading('Discard changes?')).toBeOnTheScreen();
});
