import { formatInteger } from '../utils/formatNumber';

// Sized so that every export of a full portfolio can be imported again.
export const MAX_DOMAIN_COUNT = 20_000;
export const MAX_STORED_CHARACTER_COUNT = 12_000_000;
export const MAX_FILE_BYTE_COUNT = 40_000_000;

export const LIMIT_MESSAGES = {
  domainCount: `Dotkeep holds up to ${formatInteger(MAX_DOMAIN_COUNT)} domains.`,
  characterCount: `Dotkeep holds up to ${MAX_STORED_CHARACTER_COUNT / 1e6} million characters. Shorten some notes or remove domains.`,
  fileSize: `Dotkeep reads files of up to ${MAX_FILE_BYTE_COUNT / 1e6} MB.`,
};
