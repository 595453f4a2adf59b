import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import type {
  ColumnMapping,
  CsvTable,
  ImportField,
} from '../../../types/import';
import { isCost, isFormattedCost } from './costCell';
import { getColumnSamples } from './csvTable';
import { parseCurrencyCell } from './currencySymbols';
import { getAnyDate, isWrittenDate, parseDateCell } from './dateCell';
import { HEADER_TERMS } from './headerSynonyms';
import { getHeaderKey, isExcludedHeader, matchHeader } from './matchHeader';
import type { HeaderMatch } from './matchHeader';
import { isHostname, parseBooleanCell, parseCategoryCell } from './textCells';

interface Column {
  index: number;
  headerKey: string;
  /** The first non-empty cells. */
  samples: string[];
}

type CellPredicate = (cell: string) => boolean;

const SAMPLE_COUNT = 50;
const NAME_SERVER = /^d?ns[\d-]*\.[^.]+\.|\.ns\./i;
const RECURRING_HEADER =
  /renew|annual|yearly|peryear|verlanger|renouvel|renova|rinnovo/;
// As in "Renewal", "Annual renewal (USD)" and "$/yr".
const BARE_RECURRING_HEADER =
  /^(?:renew(?:al)?|annual|year(?:ly)?|yr|per|est|verlangerung|renouvellement)+(?:[a-z]{3})?$/;
const MARKETPLACE_HEADER = /offer|floor/;

const isDate: CellPredicate = cell =>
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

const hasMajority = ({ samples }: Column, predicate: CellPredicate): boolean =>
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

const findByHeader = (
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
  const isRequired = field === 'name' || field === 'expiryDate';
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

const isBareRecurringCost = (column: Column): boolean =>
  BARE_RECURRING_HEADER.test(column.headerKey) &&
  hasMajority(column, cell => isFormattedCost(cell) && !isDate(cell));

/** Prefers a recurring amount: a bare "Cost" or "Price" can be a purchase or sale price. */
const findCostColumn = (
  columns: Column[],
  table: CsvTable,
): Column | undefined => {
  const recurringColumns = columns.filter(({ headerKey }) =>
    RECURRING_HEADER.test(headerKey),
  );
  const isMarketplace = columns.some(({ headerKey }) =>
    MARKETPLACE_HEADER.test(headerKey),
  );
  const fallbackColumns = columns.filter(
    ({ headerKey }) => !(isMarketplace && headerKey.includes('price')),
  );
  return (
    findByHeader(recurringColumns, 'renewalCost', table) ??
    columns.find(isBareRecurringCost) ??
    findByHeader(fallbackColumns, 'renewalCost', table)
  );
};

/** Where each amount has its own currency column, the cost's directly follows it. */
const findCurrencyColumn = (
  columns: Column[],
  costIndex: number | undefined,
  table: CsvTable,
): Column | undefined => {
  const nextColumns = columns.filter(({ index }) => index - 1 === costIndex);
  return (
    findByHeader(nextColumns, 'currency', table) ??
    findByHeader(columns, 'currency', table)
  );
};

const getMedianDate = ({ samples }: Column): string | undefined => {
  const dates = samples.flatMap(cell => getAnyDate(parseDateCell(cell)) ?? []);
  return dates.sort()[Math.floor(dates.length / 2)];
};

const findByContent = (
  columns: Column[],
  field: 'name' | 'expiryDate',
): Column | undefined => {
  const candidates = columns.filter(
    ({ headerKey }) => !isExcludedHeader(headerKey, field),
  );
  if (field === 'expiryDate') {
    // A domain's other dates precede its expiry.
    return maxBy(
      candidates.filter(
        column =>
          hasMajority(column, isWrittenDate) &&
          !matchHeader(column.headerKey, 'registrationDate'),
      ),
      getMedianDate,
    );
  }
  // Registrars and name servers repeat from row to row; domain names do not.
  return maxBy(
    candidates.filter(column =>
      hasMajority(column, cell => isHostname(cell) && !NAME_SERVER.test(cell)),
    ),
    ({ samples }) => new Set(samples).size,
  );
};

/** Maps columns by header, then finds a missing name or expiry column by its cells. */
export const detectColumns = (table: CsvTable): ColumnMapping => {
  const mapping: ColumnMapping = {};
  let unmappedColumns: Column[] = table.columns.map((_, index) => ({
    index,
    headerKey: getHeaderKey(table.header?.[index] ?? ''),
    samples: getColumnSamples(table.rows, index, SAMPLE_COUNT),
  }));
  const mapColumn = (field: ImportField, column: Column | undefined) => {
    if (column) {
      mapping[field] = column.index;
      unmappedColumns = unmappedColumns.filter(other => other !== column);
    }
  };

  const findColumn = (field: ImportField): Column | undefined => {
    switch (field) {
      case 'renewalCost':
        return findCostColumn(unmappedColumns, table);
      case 'currency':
        return findCurrencyColumn(unmappedColumns, mapping.renewalCost, table);
      default:
        return findByHeader(unmappedColumns, field, table);
    }
  };

  for (const field of Object.keys(HEADER_TERMS) as ImportField[]) {
    mapColumn(field, findColumn(field));
  }
  for (const field of ['name', 'expiryDate'] as const) {
    if (mapping[field] === undefined) {
      mapColumn(field, findByContent(unmappedColumns, field));
    }
  }
  return mapping;
};
