import times from 'lodash/times';
import type {
  CsvColumn,
  CsvRow,
  CsvTable,
  RefusedImport,
} from '../../../types/import';
import { BYTE_ORDER_MARK, isExportHeader } from '../../export/csvFormat';
import { MAX_DOMAIN_COUNT, MAX_FILE_BYTE_COUNT } from '../../limits';
import { formatExcerpt } from '../formatExcerpt';
import {
  CSV_ENCODING_REFUSAL,
  DOMAIN_COUNT_REFUSAL,
  FILE_SIZE_REFUSAL,
  hasDecodingErrors,
  refuseAsUnrecognised,
} from '../refusals';
import { cleanCell, createRowCleaner, joinSplitNames } from './cleanCells';
import { detectDialect, PASTED_LINE_DELIMITER } from './detectDialect';
import { splitPastedLine } from './pastedLine';
import { findHeaderRow, hasNameAndDate, isRecordRow } from './rowKinds';
import { checkAdjacentTables, checkStackedTables } from './secondTable';
import { splitRows } from './splitRows';

const DISPLAYED_SAMPLE_COUNT = 3;
const MAX_ALIGNED_COLUMN_COUNT = 30;

// ZIP (xlsx, ods, Numbers), PDF, RTF, and HTML or XML saved with an .xls extension.
const DOCUMENT_SIGNATURES = [
  'pk\u0003\u0004',
  '%pdf',
  '{\\rtf',
  '<?xml',
  '<!doctype',
  '<html',
  '<table',
];
const JSON_START = /^(?:\[\s*)?\{\s*"/;
const PADDED_QUOTE = /[,;\t] +"/;
const QUOTED_TEXT_OR_PADDING = /("[^"]*")|(^|[,;\t]) +(?=")/gm;
const COLUMN_GAP = /\s{2,}|\t/;

const NO_ROWS_REFUSAL = refuseAsUnrecognised(
  'No domains found. Each row needs a domain name and an expiry date.',
);

const checkFileType = (text: string): RefusedImport | null => {
  const start = text.slice(0, 1000).trimStart().toLowerCase();
  // Notes in an unmodified export can hold any character, U+FFFD included.
  const isExport =
    text.startsWith(BYTE_ORDER_MARK) && isExportHeader(start.split('\n', 1));
  if (
    DOCUMENT_SIGNATURES.some(signature => start.startsWith(signature)) ||
    (!isExport && hasDecodingErrors(text))
  ) {
    return CSV_ENCODING_REFUSAL;
  }
  return JSON_START.test(start)
    ? refuseAsUnrecognised(
        'This is a JSON file. To restore a Dotkeep backup, use Import JSON.',
      )
    : null;
};

/** Papa Parse recognises a quoted cell only if the quote directly follows the delimiter. */
const removeQuotePadding = (text: string): string =>
  PADDED_QUOTE.test(text) ? text.replace(QUOTED_TEXT_OR_PADDING, '$1$2') : text;

/** The first `count` non-empty cells of a column. */
export const getColumnSamples = (
  rows: CsvRow[],
  columnIndex: number,
  count: number,
): string[] => {
  const samples: string[] = [];
  for (let index = 0; index < rows.length && samples.length < count; index++) {
    const cell = rows[index].cells[columnIndex];
    if (cell) {
      samples.push(cell);
    }
  }
  return samples;
};

const describeColumns = (
  header: string[] | null,
  rows: CsvRow[],
): CsvColumn[] => {
  const columnCount =
    header?.length ??
    rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return times(columnCount, index => ({
    label: formatExcerpt(header?.[index] ?? '') || `Column ${index + 1}`,
    samples: getColumnSamples(rows, index, DISPLAYED_SAMPLE_COUNT).map(
      formatExcerpt,
    ),
  }));
};

const createTable = (allRows: CsvRow[]): CsvTable | RefusedImport => {
  const headerRow = findHeaderRow(allRows);
  const header = headerRow?.cells.map(cleanCell) ?? null;
  const cleanRow = createRowCleaner(headerRow?.cells ?? []);
  const isHeader = ({ cells }: CsvRow): boolean =>
    header !== null && header.every((label, index) => label === cells[index]);
  // Sorting a sheet can move records above its header.
  const isRecord = ({ rowNumber, cells }: CsvRow): boolean =>
    headerRow && rowNumber < headerRow.rowNumber
      ? hasNameAndDate(cells)
      : isRecordRow(cells);
  const bodyRows = allRows
    .map(({ rowNumber, cells }) => ({ rowNumber, cells: cleanRow(cells) }))
    .filter(row => !isHeader(row));
  const rows = joinSplitNames(header ?? [], bodyRows).filter(isRecord);

  if (rows.length === 0) {
    return NO_ROWS_REFUSAL;
  }
  if (rows.length > MAX_DOMAIN_COUNT) {
    return DOMAIN_COUNT_REFUSAL;
  }
  const refusal =
    checkStackedTables(allRows) ?? checkAdjacentTables(header ?? [], rows);
  const columns = describeColumns(header, rows);
  return refusal ?? { kind: 'table', header, rows, columns };
};

/** Reads `lines` as a table aligned with spaces if they form one, and otherwise as prose. */
const splitPastedLines = (lines: CsvRow[]): CsvRow[] => {
  const splitLines = (splitLine: (line: string) => string[]): CsvRow[] =>
    lines.map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: splitLine(cells[0]),
    }));
  const rows = splitLines(line =>
    line.trim().split(COLUMN_GAP, MAX_ALIGNED_COLUMN_COUNT),
  );
  const header = rows[0]?.cells ?? [];
  const isAligned =
    findHeaderRow(rows.slice(0, 1)) &&
    rows.every(({ cells }) => cells.length === header.length);
  return isAligned ? rows : splitLines(splitPastedLine);
};

/** The first half of `parseCsvImport`; its result does not depend on any option. */
export const parseCsvTable = (fileText: string): CsvTable | RefusedImport => {
  const refusal =
    fileText.length > MAX_FILE_BYTE_COUNT
      ? FILE_SIZE_REFUSAL
      : checkFileType(fileText);
  if (refusal) {
    return refusal;
  }
  const text = removeQuotePadding(fileText.trimEnd());
  if (text === '') {
    return NO_ROWS_REFUSAL;
  }
  const dialect = detectDialect(text);
  const rows = splitRows(text, dialect);
  if (!Array.isArray(rows)) {
    return rows;
  }
  return createTable(
    dialect.delimiter === PASTED_LINE_DELIMITER ? splitPastedLines(rows) : rows,
  );
};
