import isPlainObject from 'lodash/isPlainObject';
import type {
  ImportOptions,
  JsonImportResult,
  RefusedImport,
} from '../../types/import';
import { parseJson } from '../../utils/parseJson';
import { FORMAT_VERSION } from '../export/jsonExport';
import { MAX_FILE_BYTE_COUNT } from '../limits';
import { checkJsonLimits } from './jsonLimits';
import {
  FILE_SIZE_REFUSAL,
  hasDecodingErrors,
  JSON_ENCODING_REFUSAL,
  refuseAsUnrecognised,
} from './refusals';
import { validateRecords } from './validateRecords';
import type { SourceRecord } from './validateRecords';

type JsonObject = Record<string, unknown>;

const SYNTAX_REFUSAL = refuseAsUnrecognised(
  'This file is not valid JSON. It may be damaged or incomplete.',
);

/** Names what `text` is, given that it does not start as a JSON object. */
const refuseOtherFormat = (text: string): RefusedImport => {
  const start = text.slice(0, 2000);
  if (start === '') {
    return refuseAsUnrecognised('This file is empty.');
  }
  if (hasDecodingErrors(start)) {
    return JSON_ENCODING_REFUSAL;
  }
  if (start.includes('"formatVersion"')) {
    return SYNTAX_REFUSAL;
  }
  const isDelimitedText = /^[^[<]/.test(start) && /[,;\t]/.test(start);
  return refuseAsUnrecognised(
    isDelimitedText
      ? 'This looks like a spreadsheet, not a Dotkeep backup. Use Add from spreadsheet instead.'
      : 'This is not a Dotkeep backup. Choose a file made with Export JSON.',
  );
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
  const isUtf16 = json.startsWith('{\0');
  if (!json.startsWith('{') || isUtf16) {
    return refuseOtherFormat(json);
  }
  const limitRefusal = checkJsonLimits(json);
  if (limitRefusal) {
    return limitRefusal;
  }
  const file = parseJson(json) as JsonObject | undefined;
  if (!file) {
    return SYNTAX_REFUSAL;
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
