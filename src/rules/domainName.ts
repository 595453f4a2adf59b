import memoize from 'lodash/memoize';
import { toASCII, toUnicode } from 'tr46';

interface DomainName {
  /** The spelling that the user typed, normalised. */
  name: string;
  /** The punycode form, used for comparison and for requests. */
  asciiName: string;
}

const MAX_NAME_LENGTH = 253;
// Bounds the cost of IDNA processing, with a margin for characters that it removes.
const MAX_UNMAPPED_LENGTH = 4 * MAX_NAME_LENGTH;
const IDNA_OPTIONS = { checkBidi: true, checkJoiners: true };

// Zero-width spaces and directional marks arrive with pasted text and survive trim().
const INVISIBLE_CHARACTERS =
  /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const SCHEME_AND_USER_INFO = /^https?:\/\/(?:[^/?#]*@)?/i;
const PORT_OR_PATH_START = /(?::\d{1,5})?(?:[/?#]|$)/;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
// The lookahead rejects an all-digit last label, and with it IPv4 addresses.
const HOSTNAME =
  /^(?:[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?\.)+(?!\d+$)[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?$/;
// The lookahead keeps "www" where it is the registered label, as in www.com.
const WWW_PREFIX = /^(?:www\.)+(?=[^.]+\.)/;

// tr46 is slow, so each name is converted once, and only if it needs conversion.
const convertToAscii = memoize((host: string): string | null =>
  toASCII(host, IDNA_OPTIONS),
);

const extractHost = (input: string): string => {
  const address = input
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(SCHEME_AND_USER_INFO, '');
  return address.slice(0, address.search(PORT_OR_PATH_START));
};

const normalizeHost = (host: string): string => {
  const mappedHost = NON_ASCII_CHARACTER.test(host)
    ? toUnicode(host).domain
    : host.toLowerCase();
  return mappedHost.replace(/\.$/, '').replace(WWW_PREFIX, '');
};

/** Reads a typed name or a pasted URL. Returns null if it is not a valid hostname. */
export const parseDomainName = (input: string): DomainName | null => {
  const host = extractHost(input);
  if (host.length > MAX_UNMAPPED_LENGTH) {
    return null;
  }
  const name = normalizeHost(host);
  const isInternational =
    NON_ASCII_CHARACTER.test(name) || name.includes('xn--');
  const asciiName = isInternational ? convertToAscii(name) : name;
  if (
    asciiName === null ||
    asciiName.length > MAX_NAME_LENGTH ||
    !HOSTNAME.test(asciiName)
  ) {
    return null;
  }
  return { name, asciiName };
};

/** The punycode form of a `name` that `parseDomainName` returned. */
export const getAsciiName = (name: string): string =>
  NON_ASCII_CHARACTER.test(name) ? (convertToAscii(name) ?? name) : name;

/** The Unicode form of a `name` that `parseDomainName` returned. */
export const getUnicodeName = (name: string): string =>
  name.includes('xn--') ? toUnicode(name).domain : name;
