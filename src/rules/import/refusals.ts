import type { RefusedImport } from '../../types/import';
import { formatInteger } from '../../utils/formatNumber';
import { LIMIT_MESSAGES } from '../limits';

export const refuseAsUnrecognised = (reason: string): RefusedImport => ({
  kind: 'refused',
  title: 'File not recognised',
  reason,
});

export const refuseAsTooLarge = (reason: string): RefusedImport => ({
  kind: 'refused',
  title: 'File too large',
  reason,
});

export const FILE_SIZE_REFUSAL = refuseAsTooLarge(LIMIT_MESSAGES.fileSize);

export const DOMAIN_COUNT_REFUSAL: RefusedImport = {
  kind: 'refused',
  title: 'Too many domains',
  reason: LIMIT_MESSAGES.domainCount,
};

// Far above any valid value, so that an overlong note invalidates only its record.
export const MAX_VALUE_LENGTH = 100_000;

export const VALUE_LENGTH_REFUSAL = refuseAsTooLarge(
  `One value in this file has more than ${formatInteger(MAX_VALUE_LENGTH)} characters.`,
);

export const CSV_ENCODING_REFUSAL = refuseAsUnrecognised(
  'This is not a UTF-8 CSV file. Open it in your spreadsheet app, save it as CSV UTF-8 and try again.',
);

export const JSON_ENCODING_REFUSAL = refuseAsUnrecognised(
  'This is not a UTF-8 text file. Save a backup as UTF-8, or save a spreadsheet as CSV UTF-8 and use Add from spreadsheet.',
);

/** True for UTF-16, a legacy code page or binary data that was decoded as UTF-8. */
export const hasDecodingErrors = (text: string): boolean =>
  text.includes('\0') || text.includes('\ufffd');
