import type { Domain, DomainFields } from './domain';

export type ImportField = keyof DomainFields;

export interface ImportOptions {
  /** The currency of records that state none. */
  defaultCurrency: string;
  now: Date;
  createId: () => string;
}

export interface InvalidRecord {
  /** The name as written, truncated; "No name" when the record has none. */
  name: string;
  /** User-facing; names the record or row number and the cause. */
  reason: string;
}

/** The whole file is unusable. Both texts are user-facing. */
export interface RefusedImport {
  kind: 'refused';
  title: string;
  reason: string;
}

export interface ParsedImport {
  kind: 'parsed';
  valid: Domain[];
  invalid: InvalidRecord[];
  /** For each record of `valid`, the fields that came from the file and not from a default. */
  providedFields: ImportField[][];
}

export type JsonImportResult = ParsedImport | RefusedImport;

export interface CsvRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  kind: 'table';
  /** Null when the file has no header row. */
  header: string[] | null;
  /** Excludes title, total and empty rows. */
  rows: CsvRow[];
  columns: CsvColumn[];
}

export interface CsvColumn {
  /** The header text, or "Column 3" when there is none. */
  label: string;
  /** The first few non-empty values, truncated. */
  samples: string[];
}

/** The zero-based column index of each imported field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export type DecimalSeparator = '.' | ',';

/** What the user can set in the column step. */
export interface CsvChoices {
  /** Replaces column detection. */
  mapping?: ColumnMapping;
  /** By column index. */
  dateOrder?: Record<number, DateOrder>;
  /** By column index. */
  decimalSeparator?: Record<number, DecimalSeparator>;
  /** The currencies chosen for shared symbols such as "kr". */
  symbolCurrencies?: string[];
  /** The registrar of rows that state none. */
  defaultRegistrar?: string;
  defaultCurrency?: string;
}

export type CsvImportOptions = ImportOptions & CsvChoices;

export interface CsvQuestion {
  /** User-facing; quotes an example from the file. */
  text: string;
  /**
   * Two answers, or one for each currency that shares a symbol. To apply one,
   * spread its `choices` over the options and parse again.
   */
  answers: { label: string; choices: CsvChoices }[];
}

export type CsvOutcome =
  | ParsedImport
  | { kind: 'question'; question: CsvQuestion }
  | { kind: 'missingColumn'; field: 'name' | 'expiryDate'; reason: string };

export type CsvTableResult = CsvOutcome & {
  columns: CsvColumn[];
  mapping: ColumnMapping;
};

export type CsvImportResult = CsvTableResult | RefusedImport;

export type OverwritePolicy = 'replace' | 'update';

export type DuplicatePolicy = 'skip' | OverwritePolicy;

interface NewEntry {
  kind: 'new';
  domain: Domain;
}

export interface DuplicateEntry {
  kind: 'duplicate';
  domain: Domain;
  existing: Domain;
  providedFields: ImportField[];
}

interface InvalidEntry extends InvalidRecord {
  kind: 'invalid';
}

export type ImportEntry = NewEntry | DuplicateEntry | InvalidEntry;

export interface ImportPreview {
  newEntries: NewEntry[];
  duplicateEntries: DuplicateEntry[];
  invalidEntries: InvalidEntry[];
}

export interface ImportCounts {
  importedCount: number;
  /** Duplicates under the `replace` or `update` policy. */
  replacedCount: number;
  skippedCount: number;
  invalidCount: number;
}
