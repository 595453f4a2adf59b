import sortBy from 'lodash/sortBy';
import type { CsvTable, ImportField } from '../../../types/import';
import { isRequiredField } from '../../domainFields';
import { isCost } from './costCell';
import { getColumnSamples } from './csvTable';
import { parseCurrencyCell } from './currencySymbols';
import { getAnyDate, isWrittenDate, parseDateCell } from './dateCell';
import { matchHeader } from './matchHeader';
import type { HeaderMatch } from './matchHeader';
import { isHostname, parseBooleanCell, parseCategoryCell } from './textCells';

export interface Column {
  index: number;
  headerKey: string;
  /** The first non-empty cells. */
  samples: string[];
}

type CellPredicate = (cell: string) => boolean;

export const isDate: CellPredicate = cell =>
  getAnyDate(parseDateCell(cell)) !== undefined;
const isBoolean: CellPredicate = cell => parseBooleanCell(cell) !== undefined;

// Free-text fields have no predicate, so only an exact header maps them.
const CELL_PREDICATES: Partial<Record<ImportField, CellPredicate>> = {
  name: isHostname,
  expiryDate: isDate,
  registrationDate: isDate,
  renewalCost: isCost,
  currency: cell => parseCurrencyCell(cell) !== undefined,
  autoRenew: isBoolean,
  whoisPrivacy: isBoolean,
  willRenew: isBoolean,
  statusCheckEnabled: isBoolean,
};

export const hasMajority = (
  { samples }: Column,
  predicate: CellPredicate,
): boolean =>
  samples.filter(predicate).length * 2 >= Math.max(samples.length, 1);

const isUnreadable = ({ samples }: Column, predicate: CellPredicate): boolean =>
  samples.length > 1 && !samples.some(predicate);

const hasFieldType = (
  column: Column,
  field: ImportField,
  { rows }: CsvTable,
): boolean => {
  if (field === 'category') {
    // Registrars have their own categories, some of which equal one of ours.
    const values = new Set(getColumnSamples(rows, column.index, rows.length));
    return [...values].every(parseCategoryCell);
  }
  const predicate = CELL_PREDICATES[field];
  return predicate !== undefined && hasMajority(column, predicate);
};

/** A Unicode name column may be filled only for international names. */
const lacksValues = (
  { index, headerKey, samples }: Column,
  { rows }: CsvTable,
): boolean =>
  /unicode|utf8/.test(headerKey)
    ? rows.some(({ cells }) => !cells[index])
    : samples.length === 0;

/** Whether to map a column that lacks the field's type, so that its cells are reported. */
const isHeaderSufficient = (
  column: Column,
  field: ImportField,
  { kind }: HeaderMatch,
): boolean => {
  switch (field) {
    case 'expiryDate':
      return kind !== 'hint';
    case 'registrar':
      // "Registered at" can also be a date.
      return kind === 'exact' && !hasMajority(column, isWrittenDate);
    // These would invalidate every row over a value that the user can do without.
    case 'registrationDate':
      return kind === 'exact' && !isUnreadable(column, isDate);
    case 'autoRenew':
    case 'whoisPrivacy':
      return kind === 'exact' && !isUnreadable(column, isBoolean);
    default:
      return kind === 'exact';
  }
};

export const findByHeader = (
  columns: Column[],
  field: ImportField,
  table: CsvTable,
): Column | undefined => {
  const candidates = columns.flatMap(column => {
    const match = matchHeader(column.headerKey, field);
    if (!match) {
      return [];
    }
    const hasType = hasFieldType(column, field, table);
    return hasType || isHeaderSufficient(column, field, match)
      ? [{ column, hasType, ...match }]
      : [];
  });
  const isRequired = isRequiredField(field);
  return sortBy(candidates, [
    ({ hasType }) => isRequired && !hasType,
    ({ column }) => lacksValues(column, table),
    ({ rank }) => rank,
    // A timestamp's day in UTC can differ from the written day.
    ({ column }) => !hasMajority(column, isWrittenDate),
    // A leading word can name something else, as in "VPS expiry".
    ({ offset }) => offset,
    ({ column }) => column.headerKey.length,
  ])[0]?.column;
};
