import { createDomain } from '../../../dev/sampleData/createDomain';
import { createImportOptions } from '../../../dev/sampleData/importOptions';
import { launchWithData } from '../../../test/helpers/launchWithData';
import { createFields, listNames } from '../../../test/helpers/records';
import {
  installFakeClock,
  readStoredValue,
} from '../../../test/helpers/testServices';
import { parseJsonImport } from '../../rules/import/jsonImport';
import { saveDomain } from './domainThunks';
import { importDomains } from './importThunks';

const EXISTING = createDomain({
  name: 'bücher.de',
  expiryDate: '2027-05-01',
  notes: 'original',
});
const FILE_TEXT = JSON.stringify({
  formatVersion: 1,
  domains: [
    { name: 'xn--bcher-kva.de', expiryDate: '2028-05-01' },
    { name: 'new.test', expiryDate: '2027-09-01' },
    { name: 'invalid.test', expiryDate: '2027-02-30' },
  ],
});

installFakeClock();

let app;
let parsed;

beforeEach(async () => {
  app = await launchWithData({
    domains: [EXISTING],
    settings: { defaultCurrency: 'EUR' },
  });
  parsed = parseJsonImport(
    FILE_TEXT,
    createImportOptions(app.getState().settings.defaultCurrency),
  );
});

const importFile = policy => app.dispatch(importDomains(parsed, policy));

test('counts another spelling of a stored name as a duplicate', async () => {
  expect((await importFile('skip')).details).toEqual({
    importedCount: 1,
    replacedCount: 0,
    skippedCount: 1,
    invalidCount: 1,
  });
});

test.each([
  ['skip', { expiryDate: '2027-05-01', notes: 'original' }],
  ['replace', { expiryDate: '2028-05-01', notes: '' }],
  ['update', { expiryDate: '2028-05-01', notes: 'original' }],
])('the policy %s stores a duplicate as %j', async (policy, expectedFields) => {
  await importFile(policy);

  expect(readStoredValue(app, 'domains')[0]).toMatchObject({
    id: EXISTING.id,
    ...expectedFields,
  });
});

test('gives a record without a currency the default from the settings', async () => {
  await importFile('skip');

  expect(app.getState().domains[1].currency).toBe('EUR');
});

test('schedules the imported domains with one write and one sync', async () => {
  await importFile('replace');

  expect(app.notifier.pending.size).toBe(8);
  expect([app.countWrites('domains'), app.countSyncs()]).toEqual([1, 1]);
});

test('imports nothing when the write fails', async () => {
  app.storage.faults.failNext('setMany');

  await expect(importFile('replace')).rejects.toThrow('setMany');
  expect((await app.relaunchStore()).domains).toEqual([EXISTING]);
});

test('does not duplicate a name that was added after the file was parsed', async () => {
  app.dispatch(saveDomain(createFields({ name: 'new.test' })));

  await importFile('skip');

  expect(listNames(app.getState().domains)).toEqual(['bücher.de', 'new.test']);
});
