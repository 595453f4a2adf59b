import nameCases from '../../test/fixtures/domain-names.json';
import { getAsciiName, getUnicodeName, parseDomainName } from './domainName';

const createName = (...labelLengths) =>
  labelLengths.map(length => 'a'.repeat(length)).join('.');

describe('parseDomainName', () => {
  test.each(nameCases.filter(({ storedName }) => storedName))(
    'accepts: $note',
    ({ input, storedName, asciiName }) => {
      expect(parseDomainName(input)).toEqual({ name: storedName, asciiName });
    },
  );

  test.each(nameCases.filter(({ storedName }) => !storedName))(
    'rejects: $note',
    ({ input }) => {
      expect(parseDomainName(input)).toBeNull();
    },
  );

  test('accepts 253 characters in labels of up to 63', () => {
    expect(parseDomainName(createName(63, 63, 63, 61)).name).toHaveLength(253);
  });

  test('rejects a name of 254 characters', () => {
    expect(parseDomainName(createName(63, 63, 63, 62))).toBeNull();
  });

  test('rejects a label of 64 characters', () => {
    expect(parseDomainName(createName(64, 3))).toBeNull();
  });

  test('rejects a label whose punycode form exceeds 63 characters', () => {
    expect(parseDomainName(`${'ü'.repeat(60)}.de`)).toBeNull();
  });

  test('rejects malformed punycode', () => {
    expect(parseDomainName('xn--a.com')).toBeNull();
  });
});

test('converts a stored Unicode name to punycode', () => {
  expect(getAsciiName('bücher.de')).toBe('xn--bcher-kva.de');
});

test('converts a stored punycode name to Unicode', () => {
  expect(getUnicodeName('xn--bcher-kva.de')).toBe('bücher.de');
});
