import { randomUUID } from 'crypto';
import exportFile from '../../../test/fixtures/export-v1.json';
import { formatJsonExport } from '../export/jsonExport';
import { parseCsvImport } from './csvImport';
import { listImportChanges } from './importChanges';
import { classifyImport, mergeImport } from './importPlan';
import { parseJsonImport } from './jsonImport';

const OPTIONS = {
  defaultCurrency: 'GBP',
  now: new Date('2027-01-09T12:00:00Z'),
  createId: randomUUID,
};
const PORTFOLIO = exportFile.domains;
const [EXISTING, INTERNATIONAL] = PORTFOLIO;

const parseBackup = (...domains) =>
  parseJsonImport(formatJsonExport(domains, OPTIONS.now), OPTIONS);
const parseRow = (header, row) =>
  parseCsvImport(`Domain,${header}\nexample.com,${row}`, {
    ...OPTIONS,
    defaultRegistrar: 'Hover',
  });
const mergeIntoPortfolio = (parsed, policy) =>
  mergeImport(PORTFOLIO, parsed, policy, OPTIONS);
const listChanges = (parsed, policy) =>
  listImportChanges(
    classifyImport(PORTFOLIO, parsed).duplicateEntries[0],
    policy,
  );

const MIXED_BACKUP = parseBackup(
  { ...EXISTING, id: randomUUID(), renewalCost: 20, tags: [] },
  { name: 'new.example', expiryDate: '2027-05-01' },
  { name: 'invalid.example' },
);

describe('classifyImport', () => {
  test('separates new, duplicate and invalid records', () => {
    expect(classifyImport(PORTFOLIO, MIXED_BACKUP)).toMatchObject({
      newEntries: [{ domain: { name: 'new.example' } }],
      duplicateEntries: [{ existing: EXISTING, domain: { renewalCost: 20 } }],
      invalidEntries: [{ name: 'invalid.example' }],
    });
  });

  test('matches a punycode name to its Unicode spelling', () => {
    const parsed = parseBackup({
      ...INTERNATIONAL,
      name: 'xn--bcher-kva.example',
    });
    expect(classifyImport(PORTFOLIO, parsed).duplicateEntries).toMatchObject([
      { existing: INTERNATIONAL },
    ]);
  });
});

describe('mergeImport', () => {
  test.each([
    ['skip', { replacedCount: 0, skippedCount: 1 }],
    ['replace', { replacedCount: 1, skippedCount: 0 }],
    ['update', { replacedCount: 1, skippedCount: 0 }],
  ])('counts the records under the %s policy', (policy, expected) => {
    expect(mergeIntoPortfolio(MIXED_BACKUP, policy).counts).toEqual({
      importedCount: 1,
      invalidCount: 1,
      ...expected,
    });
  });

  test('leaves a skipped duplicate untouched', () => {
    expect(mergeIntoPortfolio(MIXED_BACKUP, 'skip').domains[0]).toBe(EXISTING);
  });

  test('replaces every field except the id', () => {
    expect(mergeIntoPortfolio(MIXED_BACKUP, 'replace').domains[0]).toEqual({
      ...EXISTING,
      renewalCost: 20,
      tags: [],
    });
  });

  test.each(['replace', 'update'])(
    'keeps the identity of an equal record under the %s policy',
    policy => {
      expect(mergeIntoPortfolio(parseBackup(EXISTING), policy).domains[0]).toBe(
        EXISTING,
      );
    },
  );

  test('gives a new id to a record whose id belongs to another name', () => {
    const { domains } = mergeIntoPortfolio(
      parseBackup({ ...EXISTING, name: 'new.example' }),
      'skip',
    );
    expect(new Set(domains.map(({ id }) => id)).size).toBe(
      PORTFOLIO.length + 1,
    );
  });
});

describe('the update policy', () => {
  const updateExisting = (header, row) =>
    mergeIntoPortfolio(parseRow(header, row), 'update').domains[0];

  test('fills a missing registrar with the default', () => {
    const { domains } = mergeImport(
      [{ ...EXISTING, registrar: null }],
      parseRow('Expiry', EXISTING.expiryDate),
      'update',
      OPTIONS,
    );

    expect(domains[0].registrar).toBe('Hover');
  });

  test('counts an unchanged duplicate as skipped', () => {
    const { counts } = mergeIntoPortfolio(
      parseRow('Expiry', EXISTING.expiryDate),
      'update',
    );

    expect(counts).toMatchObject({ replacedCount: 0, skippedCount: 1 });
  });

  test('changes only the fields that the row provides', () => {
    expect(
      updateExisting('Expiry,Cost,Registrar,Privacy', '2028-03-04,20,,'),
    ).toEqual({
      ...EXISTING,
      expiryDate: '2028-03-04',
      renewalCost: 20,
      updatedAt: '2027-01-09T12:00:00.000Z',
    });
  });

  test('keeps the tags, notes and category', () => {
    expect(
      updateExisting('Expiry,Tags,Notes,Category', '2027-03-04,a,b,Blog'),
    ).toBe(EXISTING);
  });

  test('takes the currency that comes with a cost', () => {
    expect(updateExisting('Expiry,Cost', '2027-03-04,€20').currency).toBe(
      'EUR',
    );
  });

  test('does not relabel the stored cost when the row has only a currency', () => {
    expect(updateExisting('Expiry,Cost,Currency', '2027-03-04,,EUR')).toBe(
      EXISTING,
    );
  });

  test('clears a stored registration date that is after the new expiry date', () => {
    expect(updateExisting('Expiry', '2010-03-04').registrationDate).toBeNull();
  });
});

describe('listImportChanges', () => {
  test.each([
    [{ renewalCost: 20 }, 'Cost 12.99 USD → 20.00 USD'],
    [{ renewalCost: 20, currency: 'EUR' }, 'Cost 12.99 USD → 20.00 EUR'],
    [{ currency: 'EUR' }, 'Currency USD → EUR'],
    [{ registrationDate: null }, 'Registration date 4 Mar 2015 → none'],
    [{ autoRenew: false }, 'Auto-renew on → off'],
    [{ tags: [] }, 'Tags client, shop; outlet → none'],
    [{ notes: `${EXISTING.notes} ` }, 'Notes changed'],
    [{ updatedAt: '2020-01-01T00:00:00Z' }, 'No differences'],
  ])('describes %j as "%s"', (fields, expected) => {
    expect(
      listChanges(parseBackup({ ...EXISTING, ...fields }), 'replace'),
    ).toEqual([expected]);
  });

  test('omits the fields that an update keeps', () => {
    expect(
      listChanges(parseRow('Expiry,Notes', '2028-03-04,x'), 'update'),
    ).toEqual(['Expiry date 4 Mar 2027 → 4 Mar 2028']);
  });
});
