import isPlainObject from 'lodash/isPlainObject';
import type { ImportOptions, JsonImportResult } from '../../types/import';
import { FORMAT_VERSION } from '../export/jsonExport';
import { MAX_FILE_BYTE_COUNT } from '../limits';
import { checkJsonLimits } from './jsonLimits';
import {
  FILE_SIZE_REFUSAL,
  hasDecodingErrors,
  refuseAsUnrecognised,
} from './refusals';
import { validateRecords } from './validateRecords';
import type { SourceRecord } from './validateRecords';

type JsonObject = Record<string, unknown>;

/** The user-facing reason for refusing `text`, which is not a JSON object. */
const describeOtherFormat = (text: string): string => {
  const start = text.slice(0, 2000);
  if (start === '') {
    return 'This file is empty.';
  }
  if (hasDecodingErrors(start)) {
    return 'This is not a UTF-8 text file. Save a backup as UTF-8, or save a spreadsheet as CSV UTF-8 and use Add from spreadsheet.';
  }
  return /^[^[<]/.test(start) && /[,;\t]/.test(start)
    ? 'This looks like a spreadsheet, not a Dotkeep backup. Use Add from spreadsheet instead.'
    : 'This is not a Dotkeep backup. Choose a file made with Export JSON.';
};

const parseJsonObject = (text: string): JsonObject | null => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

const toSourceRecord = (value: unknown, index: number): SourceRecord =>
  isPlainObject(value)
    ? { position: index + 1, values: value as JsonObject }
    : { position: index + 1, values: {}, error: ' is not a domain' };

export const parseJsonImport = (
  text: string,
  options: ImportOptions,
): JsonImportResult => {
  if (text.length > MAX_FILE_BYTE_COUNT) {
    return FILE_SIZE_REFUSAL;
  }
  // Trimming also removes a byte order mark, which JSON.parse rejects.
  const json = text.trim();
  if (!json.startsWith('{') || json.includes('\0')) {
    return refuseAsUnrecognised(describeOtherFormat(json));
  }
  const limitRefusal = checkJsonLimits(json);
  if (limitRefusal) {
    return limitRefusal;
  }
  const file = parseJsonObject(json);
  if (!file) {
    return refuseAsUnrecognised(
      'This file is not valid JSON. It may be damaged or incomplete.',
    );
  }
  const { formatVersion, domains } = file;
  if (formatVersion !== FORMAT_VERSION) {
    return refuseAsUnrecognised(
      typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION
        ? `This backup has format version ${formatVersion}. Update Dotkeep to open it.`
        : `This is not a Dotkeep backup: it does not have format version ${FORMAT_VERSION}.`,
    );
  }
  return Array.isArray(domains)
    ? validateRecords(domains.map(toSourceRecord), 'Record', options)
    : refuseAsUnrecognised('This file has no list of domains.');
};
