import { randomUUID } from 'crypto';
import fc from 'fast-check';
import times from 'lodash/times';
import exportFile from '../../../test/fixtures/export-v1.json';
import { parseDomainName } from '../domainName';
import { storedDomainSchema } from '../domainSchema';
import { formatCsvExport } from '../export/csvExport';
import { formatJsonExport } from '../export/jsonExport';
import { MAX_DOMAIN_COUNT, MAX_FILE_BYTE_COUNT } from '../limits';
import { parseCsvImport } from './csvImport';
import { parseJsonImport } from './jsonImport';

const OPTIONS = {
  defaultCurrency: 'GBP',
  now: new Date('2027-01-09T12:00:00Z'),
  createId: randomUUID,
};
const JSON_START = '{"formatVersion":1,"domains":[';
const CSV_START = 'Domain,Expiry,Cost\na.example,2027-03-04,';

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...',;\t|" \r\n\\[]{}:\ufeff'),
    fc.constantFrom(
      JSON_START,
      CSV_START,
      'bücher.example',
      'xn--',
      '06/03/27',
      'Mar 4',
      '2027',
      '1.234',
      '¥',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  ),
  size: 'medium',
});

const fillFile = fragment =>
  fragment.repeat((MAX_FILE_BYTE_COUNT - 100) / fragment.length);
const createDomains = count =>
  times(count, index => ({
    ...exportFile.domains[0],
    name: `d${index}.example`,
  }));

const expectWellFormedResult = ({ kind, valid = [] }) => {
  expect(kind).toMatch(/^(parsed|refused|question|missingColumn)$/);
  expect(valid.map(domain => storedDomainSchema.parse(domain))).toEqual(valid);
};

test('parses arbitrary text to an ASCII hostname or null', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(parseDomainName(text)?.asciiName ?? '').toMatch(
        /^[a-z\d.-]{0,253}$/,
      );
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test('validates arbitrary JSON values in the fields of a record', () => {
  const [record] = exportFile.domains;
  const valueArbitrary = fc.oneof(
    fc.jsonValue(),
    fc.constant({ toString: 1, length: 1e9 }),
  );
  fc.assert(
    fc.property(
      fc.dictionary(fc.constantFrom(...Object.keys(record)), valueArbitrary, {
        maxKeys: 2,
      }),
      fields => {
        const text = formatJsonExport([{ ...record, ...fields }], OPTIONS.now);
        expectWellFormedResult(parseJsonImport(text, OPTIONS));
      },
    ),
    { seed: 5, numRuns: 1000 },
  );
});

describe.each([
  ['JSON', parseJsonImport, formatJsonExport],
  ['CSV', parseCsvImport, formatCsvExport],
])('the %s importer', (_, parseImport, formatExport) => {
  test('returns a result for arbitrary text', () => {
    fc.assert(
      fc.property(textArbitrary, text =>
        expectWellFormedResult(parseImport(text, OPTIONS)),
      ),
      { seed: 6, numRuns: 1000 },
    );
  });

  test('returns a result for an export truncated at any index', () => {
    const text = formatExport(exportFile.domains, OPTIONS.now);
    times(text.length, index =>
      expectWellFormedResult(parseImport(text.slice(0, index), OPTIONS)),
    );
  });

  test('reads the maximum number of domains', () => {
    const text = formatExport(createDomains(MAX_DOMAIN_COUNT), OPTIONS.now);
    expect(parseImport(text, OPTIONS).valid).toHaveLength(MAX_DOMAIN_COUNT);
  });

  test('refuses one domain more than the maximum', () => {
    const text = formatExport(createDomains(MAX_DOMAIN_COUNT + 1), OPTIONS.now);
    expect(parseImport(text, OPTIONS).reason).toContain('20,000 domains');
  });

  test('refuses text over the file size limit', () => {
    expect(
      parseImport('x'.repeat(MAX_FILE_BYTE_COUNT + 1), OPTIONS).reason,
    ).toContain('40 MB');
  });
});

test.each([
  ['empty records', '', '{},', '20,000 domains'],
  ['nested arrays', '', '[', 'nested too deeply'],
  ['nested objects', '', '{"a":"}","b":', 'nested too deeply'],
  ['keys', '{', '"a":0,', 'more values'],
  ['one string', '"', 'x', '100,000 characters'],
  ['escaped quotes', '"', '\\"', '100,000 characters'],
  ['tags', '{"tags":[', '0,', 'more values'],
])('refuses 40 MB of %s in JSON', (_, prefix, fragment, cause) => {
  expect(
    parseJsonImport(JSON_START + prefix + fillFile(fragment), OPTIONS).reason,
  ).toContain(cause);
});

test('does not count the brackets in a JSON string as nesting', () => {
  const domain = { ...exportFile.domains[0], notes: '[{'.repeat(1000) };
  const text = formatJsonExport([domain], OPTIONS.now);
  expect(parseJsonImport(text, OPTIONS).valid).toEqual([domain]);
});

test.each([
  ['commas', ',', '500,000 characters'],
  ['one cell', 'x', '500,000 characters'],
  ['quotes', '"', '500,000 characters'],
  ['line breaks', '\n', '200,000 rows'],
  ['empty cells', `\n${','.repeat(400)}`, '3 million cells'],
  ['rows', '\na.example,2027-03-04', '20,000 domains'],
])('refuses 40 MB of %s in CSV', (_, fragment, cause) => {
  expect(
    parseCsvImport(`${CSV_START}${fillFile(fragment)}x`, OPTIONS).reason,
  ).toContain(cause);
});
