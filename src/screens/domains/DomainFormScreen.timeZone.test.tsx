/**
 * @jest-environment ./test/helpers/timeZoneEnvironment.js
 * @time-zone America/Los_Angeles
 */
import { renderApp } from '../../../test/helpers/renderApp';
import {
  installFakeClock,
  readStoredValue,
} from '../../../test/helpers/testServices';
import {
  addDomain,
  getButton,
  pressButton,
  runRowAction,
} from '../../../test/helpers/userActions';

installFakeClock();

let services;
beforeEach(async () => {
  services = await renderApp();
  await addDomain({ name: 'example.com', expiryDate: '2027-03-01' });
});

test('west of UTC, a date survives saving, reopening and saving again', async () => {
  expect(new Date().getTimezoneOffset()).toBe(480);

  await runRowAction('example.com', 'Edit');
  await pressButton('Expiry date, 1 Mar 2027');
  await pressButton('Done');
  await pressButton('Save');

  expect(readStoredValue(services, 'domains')).toMatchObject([
    { expiryDate: '2027-03-01' },
  ]);
});

test('west of UTC, the first day of a month is counted in that month', async () => {
  await pressButton('Statistics');

  expect(getButton('March 2027, 1 domain')).toBeOnTheScreen();
});
