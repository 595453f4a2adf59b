import memoize from 'lodash/memoize';
import type {
  ColumnMapping,
  CsvImportOptions,
  CsvTable,
  ImportField,
} from '../../../types/import';
import { FIELD_LABELS, FIELDS } from '../../domainFields';
import { isExportHeader, splitTags } from '../../export/csvFormat';
import { formatExcerpt } from '../formatExcerpt';
import type { SourceRecord } from '../validateRecords';
import type { SourceColumn, ValuesOrQuestion } from './columnFormat';
import { readCostColumns } from './costColumns';
import { parseCurrencyCell } from './currencySymbols';
import { getPossibleDateOrders, readDateColumn } from './dateColumn';
import {
  parseBooleanCell,
  parseCategoryCell,
  hasSeveralNames,
} from './textCells';

const UNMAPPED_INDEX = -1;
const ARRAY_LITERAL = /^\[(?:['"].*)?\]$/;
// Checked after parsing, because these are values in a switch, a tag or a note.
const NO_VALUE_WORD = /^(?:none|default|included|not set|tb[acd]|na[nt])$/i;

const splitForeignTags = (cell: string): string[] => {
  if (ARRAY_LITERAL.test(cell)) {
    return cell.replace(/[[\]'"]/g, '').split(',');
  }
  return cell.includes(';') ? splitTags(cell) : cell.split(/[,|\n]+/);
};

const describeUnreadableCell = (field: ImportField, cell: string): string => {
  const cause =
    field === 'currency' && parseCurrencyCell(cell)
      ? 'differs from the currency in the cost'
      : 'is not recognised';
  return `: ${FIELD_LABELS[field]} “${formatExcerpt(cell)}” ${cause}`;
};

/** An undefined value stands for an empty or an unreadable cell. */
const readColumns = (
  table: CsvTable,
  mapping: ColumnMapping,
  options: CsvImportOptions,
): Record<ImportField, ValuesOrQuestion<unknown>> => {
  const getColumn = (field: ImportField): SourceColumn => {
    const index = mapping[field] ?? UNMAPPED_INDEX;
    return {
      index,
      label: table.columns[index]?.label ?? '',
      cells:
        index === UNMAPPED_INDEX
          ? []
          : table.rows.map(({ cells }) => cells[index] ?? ''),
    };
  };
  const readCells = (
    field: ImportField,
    parseCell: (cell: string) => unknown,
  ): { values: unknown[] } => ({
    values: getColumn(field).cells.map(cell =>
      cell ? parseCell(cell) : undefined,
    ),
  });
  const parseSwitch = memoize(parseBooleanCell);
  const expiryColumn = getColumn('expiryDate');
  const dateOrders = getPossibleDateOrders(expiryColumn.cells, options.now);
  return {
    name: readCells('name', String),
    expiryDate: readDateColumn(expiryColumn, dateOrders, options),
    registrationDate: readDateColumn(
      getColumn('registrationDate'),
      dateOrders,
      options,
    ),
    ...readCostColumns(
      getColumn('renewalCost'),
      getColumn('currency').cells,
      options,
    ),
    registrar: readCells('registrar', String),
    category: readCells('category', parseCategoryCell),
    tags: readCells(
      'tags',
      isExportHeader(table.header) ? splitTags : splitForeignTags,
    ),
    notes: readCells('notes', String),
    autoRenew: readCells('autoRenew', parseSwitch),
    whoisPrivacy: readCells('whoisPrivacy', parseSwitch),
    willRenew: readCells('willRenew', parseSwitch),
    statusCheckEnabled: readCells('statusCheckEnabled', parseSwitch),
  };
};

/** Returns a check for a row whose cells were shifted by an unquoted delimiter. */
const createShiftCheck = ({
  columns,
  rows,
}: CsvTable): ((cells: string[]) => boolean) => {
  const columnCount = columns.length;
  // If the last column can be empty, an empty extra cell may have been shifted out of it.
  const isLastColumnOptional = rows.some(
    ({ cells }) => cells.length === columnCount && !cells[columnCount - 1],
  );
  return cells =>
    cells.length > columnCount &&
    (isLastColumnOptional || cells.slice(columnCount).some(Boolean));
};

/** Converts the mapped cells of each row to field values. Other cells are not copied. */
export const readRecords = (
  table: CsvTable,
  mapping: ColumnMapping,
  options: CsvImportOptions,
): ValuesOrQuestion<SourceRecord> => {
  const columns = readColumns(table, mapping, options);
  const question = Object.values(columns).find(
    column => column.question,
  )?.question;
  if (question) {
    return { question };
  }
  const fields = FIELDS.filter(field => columns[field].values?.length);
  const isShifted = createShiftCheck(table);

  const records = table.rows.map(({ rowNumber, cells }, rowIndex) => {
    const record: SourceRecord = { position: rowNumber, values: {} };
    if (isShifted(cells)) {
      record.error =
        ' has more cells than the header. Put quotation marks around any value that contains the separator.';
    }
    if (hasSeveralNames(cells[mapping.name ?? UNMAPPED_INDEX] ?? '')) {
      record.error = ' has more than one domain name';
    }
    for (const field of fields) {
      const value = columns[field].values?.[rowIndex];
      const cell = cells[mapping[field] ?? UNMAPPED_INDEX];
      if (value === undefined && cell && !NO_VALUE_WORD.test(cell)) {
        record.error ??= describeUnreadableCell(field, cell);
      }
      record.values[field] = value;
    }
    return record;
  });
  return { values: records };
};
