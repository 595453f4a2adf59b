import times from 'lodash/times';
import type {
  CsvColumn,
  CsvRow,
  CsvTable,
  RefusedImport,
} from '../../../types/import';
import {
  BYTE_ORDER_MARK,
  FIELDS,
  isExportHeader,
  unescapeFormula,
} from '../../export/csvFormat';
import { MAX_DOMAIN_COUNT, MAX_FILE_BYTE_COUNT } from '../../limits';
import { formatExcerpt } from '../formatExcerpt';
import {
  CSV_ENCODING_REFUSAL,
  DOMAIN_COUNT_REFUSAL,
  FILE_SIZE_REFUSAL,
  hasDecodingErrors,
  refuseAsUnrecognised,
} from '../refusals';
import { detectDialect, PASTED_LINE_DELIMITER } from './detectDialect';
import { joinSplitDates, splitPastedLine } from './pastedLine';
import { findHeaderRow, hasNameAndDate, isRecordRow } from './rowKinds';
import { splitRows } from './splitRows';

const DISPLAYED_SAMPLE_COUNT = 3;
const NOTES_INDEX = FIELDS.indexOf('notes');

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
const PLACEHOLDER =
  /^(?:[-–—?]+|#?n\/a|na|null|unknown|\[object object\]|0000-00-00.*)$/i;
// Exporters write ="text" to stop a spreadsheet from converting the value.
const TEXT_FORMULA = /^="(.*)"$/;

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

const cleanCell = (cell: string): string => {
  const text = cell.trim();
  return PLACEHOLDER.test(text)
    ? ''
    : unescapeFormula(text.replace(TEXT_FORMULA, '$1'));
};

/** In Dotkeep's export, "N/A" and the spaces around a note are the user's own text. */
const cleanExportCell = (cell: string, index: number): string =>
  unescapeFormula(index === NOTES_INDEX ? cell : cell.trim());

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
  const clean =
    headerRow && isExportHeader(headerRow.cells) ? cleanExportCell : cleanCell;
  const isRecord = ({ rowNumber, cells }: CsvRow): boolean => {
    if (header?.every((label, index) => label === cells[index])) {
      return false;
    }
    // Sorting a sheet can move records above its header.
    const isAboveHeader = headerRow && rowNumber < headerRow.rowNumber;
    return isAboveHeader ? hasNameAndDate(cells) : isRecordRow(cells);
  };
  const rows = allRows
    .map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: (cells.length > (header?.length ?? 0)
        ? joinSplitDates(cells)
        : cells
      ).map(clean),
    }))
    .filter(isRecord);

  if (rows.length === 0) {
    return NO_ROWS_REFUSAL;
  }
  return rows.length > MAX_DOMAIN_COUNT
    ? DOMAIN_COUNT_REFUSAL
    : { kind: 'table', header, rows, columns: describeColumns(header, rows) };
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
    dialect.delimiter === PASTED_LINE_DELIMITER
      ? rows.map(row => ({ ...row, cells: splitPastedLine(row.cells[0]) }))
      : rows,
  );
};
