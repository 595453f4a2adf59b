import punycode from 'punycode/';
import { toUnicode } from 'tr46';
import { isAscii } from '../utils/isAscii';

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
const BARE_HOST = /^[\w.-]+$/;
// The lookahead rejects an all-digit last label, and with it IPv4 addresses.
const HOSTNAME =
  /^(?:[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?\.)+(?!\d+$)[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?$/;
// The lookahead keeps "www" where it is the registered label, as in www.com.
const WWW_PREFIX = /^(?:www\.)+(?=[^.]+\.)/;

const extractHost = (input: string): string => {
  if (BARE_HOST.test(input)) {
    return input;
  }
  const address = input
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(SCHEME_AND_USER_INFO, '');
  return address.slice(0, address.search(PORT_OR_PATH_START));
};

/** Applies IDNA mapping and validation. tr46 is slow, so plain ASCII bypasses it. */
const mapHost = (host: string): string | null => {
  const isAsciiHost = isAscii(host);
  const lowerCaseHost = host.toLowerCase();
  if (isAsciiHost && !lowerCaseHost.includes('xn--')) {
    return lowerCaseHost;
  }
  const { domain, error } = toUnicode(host, IDNA_OPTIONS);
  if (error) {
    return null;
  }
  return isAsciiHost ? lowerCaseHost : domain;
};

/** The punycode form of a normalised `name`. */
export const getAsciiName = (name: string): string =>
  isAscii(name) ? name : punycode.toASCII(name);

/** The Unicode form of a normalised `name`. */
export const getUnicodeName = (name: string): string =>
  name.includes('xn--') ? punycode.toUnicode(name) : name;

/** Reads a typed name or a pasted URL. Returns null if it is not a valid hostname. */
export const parseDomainName = (input: string): DomainName | null => {
  const host = extractHost(input);
  const mappedHost = host.length > MAX_UNMAPPED_LENGTH ? null : mapHost(host);
  if (mappedHost === null) {
    return null;
  }
  const name = mappedHost.replace(/\.$/, '').replace(WWW_PREFIX, '');
  const asciiName = getAsciiName(name);
  const isValid =
    asciiName.length <= MAX_NAME_LENGTH && HOSTNAME.test(asciiName);
  return isValid ? { name, asciiName } : null;
};
