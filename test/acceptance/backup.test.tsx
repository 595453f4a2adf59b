import { screen } from '@testing-library/react-native';
import { createDomain } from '../../dev/sampleData/createDomain';
import { createSamplePortfolio } from '../../dev/sampleData/samplePortfolio';
import { formatBackup } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { installFakeClock, readStoredValue } from '../helpers/testServices';
import {
  pickJsonFile,
  pressButton,
  pressControl,
} from '../helpers/userActions';

installFakeClock();

test('10. a JSON export restores identical records after deleting all data', async () => {
  const domains = createSamplePortfolio().slice(0, 3);
  const services = await renderApp({ domains });
  await pressButton('Settings');
  await pressButton('Export JSON');
  const [exportedFile] = services.files.sharedFiles;
  await pressButton('Delete all data');
  await pressButton('Continue');
  await pressButton('Delete everything');
  expect(readStoredValue(services, 'domains')).toEqual([]);

  await pickJsonFile(services, exportedFile.text);
  expect(screen.getByLabelText('3 new')).toBeOnTheScreen();
  await pressButton('Import');

  expect(readStoredValue(services, 'domains')).toEqual(domains);
});

test('11. Skip keeps a duplicate and Replace overwrites it', async () => {
  const services = await renderApp({
    domains: [createDomain({ renewalCost: 10 })],
  });
  const text = formatBackup(createDomain({ renewalCost: 20 }));
  await pressButton('Settings');

  await pickJsonFile(services, text);
  await pressControl('radio', 'Skip');
  await pressButton('Import');
  expect(readStoredValue(services, 'domains')).toMatchObject([
    { renewalCost: 10 },
  ]);
  expect(
    screen.getByText('Imported 0, replaced 0, skipped 1, invalid 0'),
  ).toBeOnTheScreen();

  await pickJsonFile(services, text);
  await pressControl('radio', 'Replace');
  await pressButton('Import');
  expect(readStoredValue(services, 'domains')).toMatchObject([
    { renewalCost: 20 },
  ]);
  expect(
    screen.getByText('Imported 0, replaced 1, skipped 0, invalid 0'),
  ).toBeOnTheScreen();
});
