import once from 'lodash/once';
import * as z from 'zod';
import type { DomainFields } from '../../types/domain';
import type {
  ImportField,
  ImportOptions,
  ParsedImport,
} from '../../types/import';
import { isRequiredField, FIELD_LABELS, FIELDS } from '../domainFields';
import { getAsciiName } from '../domainName';
import { domainFieldsSchema, MAX_TAG_COUNT } from '../domainSchema';
import { formatExcerpt } from './formatExcerpt';

export interface SourceRecord {
  /** The one-based record or row number. */
  position: number;
  values: Record<string, unknown>;
  /** A reading error, as the end of a sentence that starts "Row 7". */
  error?: string;
}

type ValidationOptions = ImportOptions & { defaultRegistrar?: string };

type FieldsResult =
  { fields: DomainFields; providedFields: ImportField[] } | { error: string };

// Ids become object keys, so text such as "__proto__" must not pass.
const ID_PATTERN = z.regexes.guid;
const TIMESTAMP_PATTERN = z.regexes.datetime({ offset: true });

// The compiled schema is about three times faster. Compiled on first use, not at launch.
const getCompiledSchema = once(() => z.compile(domainFieldsSchema));

const getIfMatching = (value: unknown, pattern: RegExp): string | null =>
  typeof value === 'string' && pattern.test(value) ? value : null;

const formatIssue = (
  { path: [field], message }: z.core.$ZodIssue,
  providedFields: ImportField[],
): string => {
  // The schema's messages for the required fields are prompts for the form.
  if (isRequiredField(field)) {
    const determiner = providedFields.includes(field) ? 'an invalid' : 'no';
    return ` has ${determiner} ${FIELD_LABELS[field].toLowerCase()}`;
  }
  return `: ${message}`;
};

const validateFields = (
  { values, error }: SourceRecord,
  options: ValidationOptions,
): FieldsResult => {
  if (error) {
    return { error };
  }
  // The schema validates every tag before it counts them, which is slow for a huge list.
  if (Array.isArray(values.tags) && values.tags.length > MAX_TAG_COUNT) {
    return { error: ` has more than ${MAX_TAG_COUNT} tags` };
  }
  const providedFields: ImportField[] = [];
  const input: Record<string, unknown> = {
    currency: options.defaultCurrency,
    registrar: options.defaultRegistrar,
  };
  for (const field of FIELDS) {
    const value = values[field] ?? '';
    if (value !== '') {
      input[field] = value;
      providedFields.push(field);
    }
  }
  const result = getCompiledSchema().safeParse(input);
  return result.success
    ? { fields: result.data, providedFields }
    : { error: formatIssue(result.error.issues[0], providedFields) };
};

/** Splits `records` into valid and invalid ones. Valid names and ids are unique. */
export const validateRecords = (
  records: SourceRecord[],
  noun: 'Record' | 'Row',
  options: ValidationOptions,
): ParsedImport => {
  const parsed: ParsedImport = {
    kind: 'parsed',
    valid: [],
    invalid: [],
    providedFields: [],
  };
  const positionsByName = new Map<string, number>();
  const usedIds = new Set<string>();
  const importedAt = options.now.toISOString();

  const addInvalid = (
    { position, values }: SourceRecord,
    error: string,
  ): void => {
    const name = typeof values.name === 'string' ? values.name : '';
    parsed.invalid.push({
      name: formatExcerpt(name) || 'No name',
      reason: `${noun} ${position}${error}`,
    });
  };

  for (const record of records) {
    const result = validateFields(record, options);
    if ('error' in result) {
      addInvalid(record, result.error);
      continue;
    }
    const asciiName = getAsciiName(result.fields.name);
    const firstPosition = positionsByName.get(asciiName);
    if (firstPosition) {
      const first = `${noun.toLowerCase()} ${firstPosition}`;
      addInvalid(record, ` has the same domain name as ${first}`);
      continue;
    }
    positionsByName.set(asciiName, record.position);

    const { createdAt, updatedAt } = record.values;
    const fileId = getIfMatching(record.values.id, ID_PATTERN);
    const id = fileId && !usedIds.has(fileId) ? fileId : options.createId();
    usedIds.add(id);
    parsed.valid.push({
      id,
      ...result.fields,
      createdAt: getIfMatching(createdAt, TIMESTAMP_PATTERN) ?? importedAt,
      updatedAt: getIfMatching(updatedAt, TIMESTAMP_PATTERN) ?? importedAt,
    });
    parsed.providedFields.push(result.providedFields);
  }
  return parsed;
};
