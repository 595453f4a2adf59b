import type {
  ColumnMapping,
  CsvImportOptions,
  CsvImportResult,
  CsvOutcome,
  CsvTable,
  CsvTableResult,
} from '../../types/import';
import { parseCsvTable } from './csv/csvTable';
import { detectColumns } from './csv/detectColumns';
import { readRecords } from './csv/readRecords';
import { validateRecords } from './validateRecords';

const REQUIRED_COLUMNS = [
  { field: 'name', reason: 'Choose the column that holds the domain names.' },
  {
    field: 'expiryDate',
    reason:
      'Each domain needs an expiry date. Choose the column that holds it.',
  },
] as const;

const getOutcome = (
  table: CsvTable,
  mapping: ColumnMapping,
  options: CsvImportOptions,
): CsvOutcome => {
  const missingColumn = REQUIRED_COLUMNS.find(
    ({ field }) => mapping[field] === undefined,
  );
  if (missingColumn) {
    return { kind: 'missingColumn', ...missingColumn };
  }
  const result = readRecords(table, mapping, options);
  return result.question
    ? { kind: 'question', question: result.question }
    : validateRecords(result.values, 'Row', options);
};

/** The second half of `parseCsvImport`, to run again whenever `options` change. */
export const parseCsvRecords = (
  table: CsvTable,
  options: CsvImportOptions,
): CsvTableResult => {
  const mapping = options.mapping ?? detectColumns(table);
  return {
    ...getOutcome(table, mapping, options),
    columns: table.columns,
    mapping,
  };
};

/** Reads a CSV or TSV file, or pasted lines. */
export const parseCsvImport = (
  text: string,
  options: CsvImportOptions,
): CsvImportResult => {
  const table = parseCsvTable(text);
  return table.kind === 'refused' ? table : parseCsvRecords(table, options);
};
