import { launchWithData } from '../../../test/helpers/launchWithData';
import {
  createDomains,
  createFields,
  listIds,
  listNames,
} from '../../../test/helpers/records';
import {
  installFakeClock,
  NOW,
  readStoredValue,
} from '../../../test/helpers/testServices';
import { createRenewalEdit } from '../../rules/domainEdits';
import {
  deleteDomains,
  editDomains,
  saveDomain,
  undoEdit,
} from './domainThunks';

const DOMAINS = createDomains(3, () => ({ expiryDate: '2027-12-31' }));
const IDS = listIds(DOMAINS);
const TIMESTAMP = NOW.toISOString();
const DUPLICATE_REFUSAL = { kind: 'refused', reason: 'duplicateName' };

installFakeClock();

let app;

beforeEach(async () => {
  app = await launchWithData({ domains: DOMAINS });
});

const saveName = (name, domainId) =>
  app.dispatch(saveDomain(createFields({ name }), domainId));
const renewAll = () => app.dispatch(editDomains(IDS, createRenewalEdit(1)));
const readDomains = () => readStoredValue(app, 'domains');

describe('saveDomain', () => {
  test('adds a record with a new id and timestamps', async () => {
    await saveName('new.test');

    expect(readDomains()).toEqual([
      ...DOMAINS,
      {
        ...createFields({ name: 'new.test' }),
        id: expect.any(String),
        createdAt: TIMESTAMP,
        updatedAt: TIMESTAMP,
      },
    ]);
  });

  test('keeps the id and creation time of an edited record', async () => {
    await saveName(DOMAINS[0].name, IDS[0]);

    expect(readDomains()[0]).toEqual({
      ...DOMAINS[0],
      expiryDate: createFields().expiryDate,
      updatedAt: TIMESTAMP,
    });
  });

  test('refuses the punycode spelling of an existing name', async () => {
    await saveName('bücher.de');

    expect(await saveName('xn--bcher-kva.de')).toEqual(DUPLICATE_REFUSAL);
  });

  test('refuses a rename to an existing name', async () => {
    expect(await saveName(DOMAINS[1].name, IDS[0])).toEqual(DUPLICATE_REFUSAL);
    expect(readDomains()).toEqual(DOMAINS);
  });

  test('refuses to edit a deleted domain', async () => {
    app.dispatch(deleteDomains([IDS[0]]));

    expect(await saveName('new.test', IDS[0])).toEqual({
      kind: 'refused',
      reason: 'notFound',
    });
  });

  test('stores each distinct name of concurrent saves once', async () => {
    await Promise.all(
      ['a.test', 'a.test', 'b.test'].map(name => saveName(name)),
    );

    expect(listNames(readDomains()).slice(3)).toEqual(['a.test', 'b.test']);
  });

  test('stores a save that is queued behind a failing one', async () => {
    app.storage.faults.failNext('setMany');

    await Promise.allSettled([saveName('a.test'), saveName('b.test')]);

    expect(listNames(readDomains()).slice(3)).toEqual(['b.test']);
  });
});

describe.each([
  ['a save', () => saveName('new.test')],
  ['a bulk edit', renewAll],
  ['a bulk deletion', () => app.dispatch(deleteDomains(IDS))],
])('%s', (_, applyChange) => {
  test('makes one write and one sync', async () => {
    await applyChange();

    expect(app.countWrites('domains')).toBe(1);
    expect(app.countSyncs()).toBe(1);
  });

  test('changes nothing when the write fails', async () => {
    app.storage.faults.failNext('setMany');

    await expect(applyChange()).rejects.toThrow('setMany');
    expect(app.getState().domains).toEqual(DOMAINS);
    expect(app.notifier.calls).toEqual([]);
  });
});

test('deletes only the given domains', async () => {
  await app.dispatch(deleteDomains([IDS[0], IDS[2], 'unknown']));

  expect(readDomains()).toEqual([DOMAINS[1]]);
});

describe('editDomains', () => {
  test('renews only the given domain, counting from its old expiry', async () => {
    jest.setSystemTime(new Date(2027, 10, 1));

    await app.dispatch(editDomains([IDS[0]], createRenewalEdit(1, 15)));

    expect(readDomains()).toEqual([
      {
        ...DOMAINS[0],
        expiryDate: '2028-12-31',
        renewalCost: 15,
        updatedAt: new Date().toISOString(),
      },
      ...DOMAINS.slice(1),
    ]);
  });

  test('keeps the timestamp of a record that already has the values', async () => {
    await app.dispatch(editDomains(IDS, () => ({ tags: [] })));

    expect(readDomains()).toEqual(DOMAINS);
  });
});

describe('undoEdit', () => {
  test('restores the records and their reminders', async () => {
    const previousNotifications = app.notifier.listPending();
    const { details: undoLog } = await renewAll();

    await app.dispatch(undoEdit(undoLog));

    expect(readDomains()).toEqual(DOMAINS);
    expect(app.notifier.listPending()).toEqual(previousNotifications);
  });

  test('keeps edits and deletions that were made later', async () => {
    const { details: undoLog } = await renewAll();
    const { details: renamed } = await saveName('renamed.test', IDS[0]);
    await app.dispatch(deleteDomains([IDS[1]]));

    await app.dispatch(undoEdit(undoLog));

    expect(readDomains()).toEqual([renamed, DOMAINS[2]]);
  });
});
