import { randomUUID } from 'crypto';
import fc from 'fast-check';
import exportFile from '../../../test/fixtures/export-v1.json';
import { portfolioArbitrary } from '../../../test/helpers/domainArbitrary';
import { formatJsonExport } from '../export/jsonExport';
import { parseJsonImport } from './jsonImport';

const OPTIONS = {
  defaultCurrency: 'GBP',
  now: new Date('2027-01-09T12:00:00Z'),
  createId: randomUUID,
};
const RECORD = { name: 'example.com', expiryDate: '2027-03-04' };
const BACKUP = JSON.stringify(exportFile, null, 2);

const parseRecords = (...domains) =>
  parseJsonImport(JSON.stringify({ formatVersion: 1, domains }), OPTIONS);

test.each([
  ['as exported', BACKUP],
  ['with a byte order mark', `\ufeff${BACKUP}`],
  ['with CRLF line endings', BACKUP.replaceAll('\n', '\r\n')],
  ['minified', JSON.stringify(exportFile)],
  [
    'with unknown keys',
    JSON.stringify({
      ...exportFile,
      app: { build: 7 },
      domains: exportFile.domains.map(domain => ({ ...domain, authCode: 'x' })),
    }),
  ],
])('reads every field of a version 1 backup %s', (_, text) => {
  expect(parseJsonImport(text, OPTIONS).valid).toEqual(exportFile.domains);
});

test('restores arbitrary exported domains', () => {
  fc.assert(
    fc.property(portfolioArbitrary, domains => {
      const text = formatJsonExport(domains, OPTIONS.now);
      expect(parseJsonImport(text, OPTIONS).valid).toEqual(domains);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test.each([
  ['missing', RECORD],
  [
    'null',
    {
      ...Object.fromEntries(
        Object.keys(exportFile.domains[0]).map(key => [key, null]),
      ),
      ...RECORD,
    },
  ],
])('gives %s optional fields their defaults', (_, record) => {
  expect(parseRecords(record).valid).toEqual([
    {
      ...RECORD,
      id: expect.any(String),
      registrar: null,
      registrationDate: null,
      renewalCost: null,
      currency: 'GBP',
      category: 'General',
      tags: [],
      notes: '',
      autoRenew: false,
      whoisPrivacy: false,
      willRenew: true,
      statusCheckEnabled: true,
      createdAt: '2027-01-09T12:00:00.000Z',
      updatedAt: '2027-01-09T12:00:00.000Z',
    },
  ]);
});

test.each(['__proto__', 'constructor', '', 7])('replaces the id %p', id => {
  expect(parseRecords({ ...RECORD, id }).valid[0].id).toMatch(/^[\da-f-]{36}$/);
});

test('replaces an id that an earlier record has', () => {
  const id = randomUUID();
  const { valid } = parseRecords(
    { ...RECORD, id },
    { ...RECORD, name: 'example.org', id },
  );
  expect(valid.map(domain => domain.id === id)).toEqual([true, false]);
});

test('replaces an invalid timestamp with the current time', () => {
  const { valid } = parseRecords({
    ...RECORD,
    createdAt: '2027-02-30T00:00:00Z',
  });
  expect(valid[0].createdAt).toBe('2027-01-09T12:00:00.000Z');
});

test('does not inherit fields from a "__proto__" key', () => {
  const record = JSON.parse(
    '{"name":"example.com","__proto__":{"expiryDate":"2027-03-04"}}',
  );
  expect(parseRecords(record).invalid[0].reason).toBe(
    'Record 1 has no expiry date',
  );
});

describe('an invalid record', () => {
  test.each([
    [{ expiryDate: null }, 'Record 1 has no expiry date'],
    [{ expiryDate: '' }, 'Record 1 has no expiry date'],
    [{ expiryDate: 0 }, 'Record 1 has an invalid expiry date'],
    [{ expiryDate: '2027-02-30' }, 'Record 1 has an invalid expiry date'],
    [{ name: undefined }, 'Record 1 has no domain name'],
    [{ name: 'my_site.com' }, 'Record 1 has an invalid domain name'],
    [{ renewalCost: -1 }, 'Record 1: Cost must be 0 or more'],
    [{ currency: 'dollars' }, 'Record 1: Currency must be a three-letter code'],
    [{ tags: ['client', 7] }, 'Record 1: Each tag must be text'],
    [
      { registrationDate: '2028-01-01' },
      'Record 1: Registration must be on or before the expiry date',
    ],
  ])('with %j has the reason "%s"', (fields, reason) => {
    expect(parseRecords({ ...RECORD, ...fields })).toMatchObject({
      valid: [],
      invalid: [{ reason }],
    });
  });

  test.each([null, 7, 'example.com', [[]]])(
    '%j does not affect the next record',
    value => {
      expect(parseRecords(value, RECORD)).toMatchObject({
        valid: [RECORD],
        invalid: [{ name: 'No name', reason: 'Record 1 is not a domain' }],
      });
    },
  );

  test('is the later of two spellings of one name', () => {
    const { invalid } = parseRecords(
      { ...RECORD, name: 'bücher.de' },
      { ...RECORD, name: 'xn--bcher-kva.de' },
    );
    expect(invalid).toEqual([
      {
        name: 'xn--bcher-kva.de',
        reason: 'Record 2 has the same domain name as record 1',
      },
    ]);
  });

  test('is one with too many tags', () => {
    const tags = Array.from({ length: 101 }, (_, index) => `tag${index}`);
    expect(parseRecords({ ...RECORD, tags }).invalid[0].reason).toBe(
      'Record 1 has more than 100 tags',
    );
  });

  test('has its name truncated', () => {
    expect(
      parseRecords({ name: 'a'.repeat(9000) }).invalid[0].name,
    ).toHaveLength(60);
  });
});

test.each([
  ['empty text', ' \n', 'empty'],
  [
    'a CSV file',
    'Domain,Expiry\nexample.com,2027-03-04',
    'Add from spreadsheet',
  ],
  ['UTF-16', [...BACKUP].join('\0'), 'UTF-8'],
  ['a truncated backup', BACKUP.slice(0, 300), 'incomplete'],
  ['a bare array', JSON.stringify([RECORD]), 'not a Dotkeep backup'],
  ['other JSON', '{"name":"app"}', 'format version 1'],
  ['a later version', '{"formatVersion":2,"domains":[]}', 'Update Dotkeep'],
  ['a backup without a list', '{"formatVersion":1}', 'no list of domains'],
])('does not recognise %s', (_, text, cause) => {
  expect(parseJsonImport(text, OPTIONS)).toEqual({
    kind: 'refused',
    title: 'File not recognised',
    reason: expect.stringContaining(cause),
  });
});
