import { randomUUID } from 'crypto';
import { readdirSync, readFileSync } from 'fs';
import path from 'path';
import fc from 'fast-check';
import omit from 'lodash/omit';
import Papa from 'papaparse';
import { portfolioArbitrary } from '../../../test/helpers/domainArbitrary';
import { formatCsvExport } from '../export/csvExport';
import { parseCsvImport } from './csvImport';

const OPTIONS = {
  defaultCurrency: 'GBP',
  now: new Date('2027-01-09T12:00:00Z'),
  createId: randomUUID,
};
const FIXTURE_DIRECTORY = path.join(
  __dirname,
  '../../../test/fixtures/registrar-csv',
);

const readFixture = fileName =>
  readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
const parseText = (text, choices) =>
  parseCsvImport(text, { ...OPTIONS, ...choices });
const getFields = domain => omit(domain, 'id', 'createdAt', 'updatedAt');

describe.each(
  readdirSync(FIXTURE_DIRECTORY).filter(name => name.endsWith('.csv')),
)('%s', fileName => {
  const text = readFixture(fileName);
  const rows = Papa.parse(text, { delimiter: ',' }).data;
  const expected = JSON.parse(
    readFixture(fileName.replace('.csv', '.expected.json')),
  );

  test.each([
    ['as exported', text],
    ['with semicolons', Papa.unparse(rows, { delimiter: ';' })],
    ['with tabs', Papa.unparse(rows, { delimiter: '\t' })],
    ['with CR line endings', Papa.unparse(rows, { newline: '\r' })],
    [
      'with padded, quoted cells',
      Papa.unparse(rows, { delimiter: ' , ', quotes: true }),
    ],
    [
      'with an upper-case header',
      text.replace(/^.*expir.*$/im, header => header.toUpperCase()),
    ],
    [
      'with title, empty and total rows',
      Papa.unparse([
        ['My domains'],
        ['Exported', '2027-01-09'],
        [],
        ...rows,
        ['', ''],
        ['Total', '6'],
      ]),
    ],
  ])('gives the expected records %s', (_, variant) => {
    expect(parseText(variant)).toMatchObject({ valid: expected, invalid: [] });
  });
});

test('restores the fields of arbitrary exported domains', () => {
  fc.assert(
    fc.property(portfolioArbitrary, domains => {
      const { valid } = parseText(formatCsvExport(domains));
      expect(valid.map(getFields)).toEqual(domains.map(getFields));
    }),
    { seed: 2, numRuns: 300 },
  );
});

test('restores an export that spans several parser chunks', () => {
  const domains = fc
    .sample(portfolioArbitrary, { seed: 3, numRuns: 100 })
    .flat()
    .map((domain, index) => ({
      ...domain,
      name: `d${index}.example`,
      notes: domain.notes.padEnd(3000, '",\r\n'),
    }));
  expect(parseText(formatCsvExport(domains)).valid.map(getFields)).toEqual(
    domains.map(getFields),
  );
});

test.each([
  'example.com 2027-03-04',
  'example.com, 4 March 2027',
  'example.com Mar 4, 2027',
  'example.com, Mar 4, 2027',
  'example.com: expires 4th of March 2027',
  '1. https://www.example.com/ - 2027/03/04',
  '4 March 2027 example.com',
  'example.com 2020-03-04 Mar 4, 2027 Porkbun 12.99',
  'Domain name    Expiry date\nexample.com    2027-03-04',
  'Domain, Expiry\nexample.com, Mar 4, 2027',
  '\ufeffDomain;Expires\r\nEXAMPLE.COM;2027-03-04\r\n',
  'example.com (expires 4 Mar 2027)',
  'example.com 4 Mar 27 $12',
  'Domain       Expires     Deleted on\nexample.com  2027-03-04  2027-05-04',
  'SLD,TLD,Expiration date\nexample,com,2027-03-04',
  'Name,Extension,Expires\nexample,.com,2027-03-04\nTotal,1,',
  'sep=;\nexample.com;2027-03-04',
  'Domain,Expiry\n="example.com",="2027-03-04",',
])('reads one record from %j', text => {
  expect(parseText(text)).toMatchObject({
    valid: [{ name: 'example.com', expiryDate: '2027-03-04' }],
    invalid: [],
  });
});

test('lists a pasted line that holds two records as invalid', () => {
  const text =
    'a.example 2027-03-04\nb.example 2027-03-05 c.example 2028-03-06';
  expect(parseText(text).invalid).toMatchObject([{ name: 'b.example' }]);
});

test.each(['March 2027 $12', 'March 4 $27', '4 March - 15 EUR'])(
  'does not complete the pasted date %j with the price',
  text => {
    const { invalid } = parseText(`a.example 2027-03-04\nb.example ${text}`);
    expect(invalid).toMatchObject([{ name: 'b.example' }]);
  },
);

test('asks for the expiry date if no pasted line has a whole date', () => {
  expect(parseText('a.example 4 March')).toMatchObject({
    kind: 'missingColumn',
    field: 'expiryDate',
  });
});

test.each([
  ['Auto-renew', 'DEFAULT'],
  ['Cost', 'TBD'],
  ['Cost', ' $ -   '],
  ['Registration date', 'None'],
  ['Registration date', '1970-01-01'],
  ['Registration date', '0001-01-01T00:00:00Z'],
])('reads %s %j as empty', (header, cell) => {
  const { providedFields } = parseText(
    `Domain,Expiry,${header}\na.example,2027-03-04,${cell}`,
  );
  expect(providedFields).toEqual([['name', 'expiryDate']]);
});

test.each(['NOTPRESENT', "Won't renew", 'None'])(
  'reads the switch %j as off',
  cell => {
    const { valid } = parseText(
      `Domain,Expiry,Plan to renew\na.example,2027-03-04,${cell}`,
    );
    expect(valid).toMatchObject([{ willRenew: false }]);
  },
);

test('reads the rows under a repeated header', () => {
  const { valid } = parseText(
    'Domain,Expiry\na.example,2027-03-04\nDomain,Expiry\nb.example,2027-03-05',
  );
  expect(valid).toHaveLength(2);
});

test('reads pasted lines that use different separators', () => {
  const { valid } = parseText(
    'a.example 2027-03-04\nb.example, 5 March 2027\nc.example\tMar 6, 2027',
  );
  expect(valid.map(domain => domain.expiryDate)).toEqual([
    '2027-03-04',
    '2027-03-05',
    '2027-03-06',
  ]);
});

test.each([
  ['b.example,soon,1,on,', 'Row 4: Expiry date “soon” is not recognised'],
  [
    'b.example,2027-02-30,1,on,',
    'Row 4: Expiry date “2027-02-30” is not recognised',
  ],
  ['b.example,2027-03-04,2k,on,', 'Row 4: Cost “2k” is not recognised'],
  ['b.example,2027-03-04,-1,on,', 'Row 4: Cost must be 0 or more'],
  [
    'b.example,2027-03-04,1,maybe,',
    'Row 4: Auto-renew “maybe” is not recognised',
  ],
  ['b.example', 'Row 4 has no expiry date'],
  [',2027-03-04', 'Row 4 has no domain name'],
  ['my site.example,2027-03-04', 'Row 4 has an invalid domain name'],
  ['b.example/.net,2027-03-04', 'Row 4 has more than one domain name'],
  ['A.example,2028-03-04', 'Row 4 has the same domain name as row 2'],
  ['b.example,2027-03-04,1,0,on,', 'Row 4 has more cells than the header'],
])('lists %j as invalid with its row number', (line, reason) => {
  const text = `Domain,Expiry,Cost,Auto-renew,Notes\na.example,2027-03-04,1,on,\n\n${line}`;
  expect(parseText(text)).toMatchObject({
    valid: [{ name: 'a.example' }],
    invalid: [{ reason: expect.stringContaining(reason) }],
  });
});

test.each([
  ['a, b', ['a', 'b']],
  ["['a', 'b']", ['a', 'b']],
  ['a, b;c', ['a, b', 'c']],
  ['a\\;b', ['a;b']],
])('splits the tags %j', (cell, tags) => {
  expect(
    parseText(`Domain,Expiry,Tags\na.example,2027-03-04,"${cell}"`).valid[0]
      .tags,
  ).toEqual(tags);
});

test('stores nothing from unmapped columns', () => {
  const { valid } = parseText(
    'Domain,Expiry,Auth code,Registrar password,Contact notes\na.example,2027-03-04,secret,secret,secret',
  );
  expect(valid).toHaveLength(1);
  expect(JSON.stringify(valid)).not.toContain('secret');
});

test('treats the names of Object.prototype members as ordinary text', () => {
  const { valid } = parseText(
    'Domain,Expiry,Registrar,Tags,__proto__\nconstructor.example,2027-03-04,__proto__,constructor|__proto__,x',
  );
  expect(valid).toMatchObject([
    {
      name: 'constructor.example',
      registrar: '__proto__',
      tags: ['constructor', '__proto__'],
    },
  ]);
});

describe('the column step', () => {
  const TEXT =
    'Domain,Expiry,,Registrar\na.example,2027-03-04,2029-01-01,Gandi\nb.example,2027-03-05,2029-01-02,';

  test('receives labels and sample values', () => {
    expect(parseText(TEXT).columns.slice(2)).toEqual([
      { label: 'Column 3', samples: ['2029-01-01', '2029-01-02'] },
      { label: 'Registrar', samples: ['Gandi'] },
    ]);
  });

  test('replaces detection with its mapping', () => {
    const { valid } = parseText(TEXT, { mapping: { name: 0, expiryDate: 2 } });
    expect(valid[0]).toMatchObject({
      expiryDate: '2029-01-01',
      registrar: null,
    });
  });

  test('sets the registrar only of rows that have none', () => {
    const { valid } = parseText(TEXT, { defaultRegistrar: 'Hover' });
    expect(valid.map(domain => domain.registrar)).toEqual(['Gandi', 'Hover']);
  });

  test('is told which required column is missing', () => {
    expect(parseText('Domain,Created\na.example,2020-03-04')).toMatchObject({
      kind: 'missingColumn',
      field: 'expiryDate',
      mapping: { name: 0, registrationDate: 1 },
    });
  });
});

test.each([
  ['a workbook', 'PK\u0003\u0004\u0014', 'save it as CSV UTF-8'],
  ['UTF-16', [...'a.example,2027-03-04'].join('\0'), 'save it as CSV UTF-8'],
  [
    'a legacy code page',
    'b\ufffdcher.example,2027-03-04',
    'save it as CSV UTF-8',
  ],
  [
    'a second table below the first',
    'Domain,Expiry,Updated\na.example,2027-03-04,2026-03-04\nDomain,Updated,Expiry\nb.example,2026-03-05,2027-03-05',
    'A second table starts in row 3',
  ],
  [
    'a second table beside the first',
    'Domain,Expiry,,Domain,Expiry\na.example,2027-03-04,,b.example,2027-03-05',
    'A second table starts in column 4',
  ],
  ['a JSON backup', '{"formatVersion":1}', 'Import JSON'],
  ['empty text', '\n', 'No domains found'],
  ['a header without rows', 'Domain,Expiry\n', 'No domains found'],
  [
    'an unclosed quote',
    'Domain,Expiry,Notes\na.example,2027-03-04,"x\nb.example,2027-03-04,',
    'Row 2 has a missing or extra quotation mark',
  ],
])('does not recognise %s', (_, text, cause) => {
  expect(parseText(text)).toEqual({
    kind: 'refused',
    title: 'File not recognised',
    reason: expect.stringContaining(cause),
  });
});
