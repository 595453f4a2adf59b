import maxBy from 'lodash/maxBy';
import type {
  ColumnMapping,
  CsvTable,
  ImportField,
} from '../../../types/import';
import { REQUIRED_FIELDS } from '../../domainFields';
import { isFormattedCost } from './costCell';
import { getColumnSamples } from './csvTable';
import { getAnyDate, isWrittenDate, parseDateCell } from './dateCell';
import { findByHeader, hasMajority, isDate } from './findByHeader';
import type { Column } from './findByHeader';
import { HEADER_TERMS } from './headerSynonyms';
import { getHeaderKey, isExcludedHeader, matchHeader } from './matchHeader';
import { isHostname } from './textCells';

const SAMPLE_COUNT = 50;
const NAME_SERVER = /^d?ns[\d-]*\.[^.]+\.|\.ns\./i;
const RECURRING_HEADER =
  /renew|annual|yearly|peryear|verlanger|renouvel|renova|rinnovo/;
// As in "Renewal", "Annual renewal (USD)" and "$/yr".
const BARE_RECURRING_HEADER =
  /^(?:renew(?:al)?|annual|year(?:ly)?|yr|per|est|verlangerung|renouvellement)+(?:[a-z]{3})?$/;
const MARKETPLACE_HEADER = /offer|floor/;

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
  const mapColumn = (field: ImportField, column: Column | undefined): void => {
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
  for (const field of REQUIRED_FIELDS) {
    if (mapping[field] === undefined) {
      mapColumn(field, findByContent(unmappedColumns, field));
    }
  }
  return mapping;
};
