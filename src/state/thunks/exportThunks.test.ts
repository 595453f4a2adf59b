import { launchWithData } from '../../../test/helpers/launchWithData';
import { createDomains } from '../../../test/helpers/records';
import {
  installFakeClock,
  NOW,
  readStoredValue,
} from '../../../test/helpers/testServices';
import { exportDomains } from './exportThunks';

const DOMAINS = createDomains(2, () => ({ expiryDate: '2027-05-01' }));
const SUBSET = DOMAINS.slice(1);

installFakeClock();

let app;

beforeEach(async () => {
  app = await launchWithData({ domains: DOMAINS });
});

const readBackupTime = () => readStoredValue(app, 'settings').lastBackupAt;

test.each([
  ['json', 'application/json'],
  ['csv', 'text/csv'],
  ['ics', 'text/calendar'],
])('shares a dated .%s file as %s', async (format, mimeType) => {
  await app.dispatch(exportDomains(format));

  expect(app.files.sharedFiles).toEqual([
    {
      fileName: `domains-2027-01-09.${format}`,
      mimeType,
      text: expect.stringContaining(DOMAINS[1].name),
    },
  ]);
});

test('exports only the given subset', async () => {
  await app.dispatch(exportDomains('json', SUBSET));

  expect(JSON.parse(app.files.sharedFiles[0].text).domains).toEqual(SUBSET);
});

test('records a full JSON export as a backup', async () => {
  await app.dispatch(exportDomains('json'));

  expect(readBackupTime()).toBe(NOW.toISOString());
});

test.each([
  ['CSV', 'shared', exportDomains('csv')],
  ['a subset', 'shared', exportDomains('json', SUBSET)],
  ['a cancelled share', 'cancelled', exportDomains('json')],
])('does not record %s as a backup', async (_, shareResult, thunk) => {
  app.files.shareResult = shareResult;

  await app.dispatch(thunk);

  expect(readBackupTime()).toBeNull();
});

test('rejects when the file cannot be shared', async () => {
  app.files.faults.failNext('shareTextFile');

  await expect(app.dispatch(exportDomains('json'))).rejects.toThrow(
    'shareTextFile',
  );
  expect(readBackupTime()).toBeNull();
});

test('succeeds when only the backup time cannot be stored', async () => {
  app.storage.faults.failNext('setMany');

  await expect(app.dispatch(exportDomains('json'))).resolves.toBeUndefined();
});

test('names a subset differently from a full backup', async () => {
  await app.dispatch(exportDomains('json', SUBSET));

  expect(app.files.sharedFiles[0].fileName).toBe(
    'domains-2027-01-09-selection.json',
  );
});
