import nameCases from '../../test/fixtures/domain-names.json';
import { getAsciiName, getUnicodeName, parseDomainName } from './domainName';

const createName = (...labelLengths) =>
  labelLengths.map(length => 'a'.repeat(length)).join('.');

describe('parseDomainName', () => {
  it.each(nameCases.filter(({ storedName }) => storedName))(
    'accepts: $note',
    ({ input, storedName, asciiName }) => {
      expect(parseDomainName(input)).toEqual({ name: storedName, asciiName });
    },
  );

  it.each(nameCases.filter(({ storedName }) => !storedName))(
    'rejects: $note',
    ({ input }) => {
      expect(parseDomainName(input)).toBeNull();
    },
  );

  it('accepts 253 characters in labels of up to 63', () => {
    expect(parseDomainName(createName(63, 63, 63, 61)).name).toHaveLength(253);
  });

  it('rejects a name of 254 characters', () => {
    expect(parseDomainName(createName(63, 63, 63, 62))).toBeNull();
  });

  it('rejects a label of 64 characters', () => {
    expect(parseDomainName(createName(64, 3))).toBeNull();
  });

  it('rejects a label whose punycode form exceeds 63 characters', () => {
    expect(parseDomainName(`${'ü'.repeat(60)}.de`)).toBeNull();
  });

  it('rejects malformed punycode', () => {
    expect(parseDomainName('xn--a.com')).toBeNull();
  });
});

it('converts a stored Unicode name to punycode', () => {
  expect(getAsciiName('bücher.de')).toBe('xn--bcher-kva.de');
});

it('converts a stored punycode name to Unicode', () => {
  expect(getUnicodeName('xn--bcher-kva.de')).toBe('bücher.de');
});
