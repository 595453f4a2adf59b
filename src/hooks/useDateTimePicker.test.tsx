import { createDomain } from '../../dev/sampleData/createDomain';
import { launchApp } from '../../test/helpers/renderApp';
import {
  createTestServices,
  installFakeClock,
} from '../../test/helpers/testServices';
import {
  getButton,
  pressButton,
  runRowAction,
} from '../../test/helpers/userActions';

installFakeClock();

const launchWithDialog = async pickedValue => {
  const openDialog = jest.fn().mockResolvedValue(pickedValue);
  await launchApp({
    ...createTestServices({ domains: [createDomain()] }),
    dateTimePicker: { presentation: 'dialog', openDialog },
  });
  return openDialog;
};

test('the Android date dialog opens at local noon and sets the field', async () => {
  const openDialog = await launchWithDialog(new Date(2028, 2, 1, 23, 30));
  await runRowAction('example.com', 'Edit');

  await pressButton(/^Expiry date,/);

  expect(openDialog).toHaveBeenCalledWith('date', new Date(2027, 1, 18, 12));
  expect(getButton('Expiry date, 1 Mar 2028')).toBeOnTheScreen();
});

test('dismissing the Android dialog keeps the value', async () => {
  await launchWithDialog(null);
  await runRowAction('example.com', 'Edit');

  await pressButton(/^Expiry date,/);

  expect(getButton('Expiry date, 18 Feb 2027')).toBeOnTheScreen();
});

test('the Android time dialog sets the time of day', async () => {
  const openDialog = await launchWithDialog(new Date(2027, 0, 9, 18, 30));
  await pressButton('Settings');

  await pressButton('Time of day, 09:00');

  expect(openDialog).toHaveBeenCalledWith('time', new Date(2027, 0, 9, 9));
  expect(getButton('Time of day, 18:30')).toBeOnTheScreen();
});
