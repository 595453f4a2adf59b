import Papa from 'papaparse';
import type { CsvRow, RefusedImport } from '../../../types/import';
import { formatInteger } from '../../../utils/formatNumber';
import { MAX_DOMAIN_COUNT } from '../../limits';
import {
  DOMAIN_COUNT_REFUSAL,
  MAX_VALUE_LENGTH,
  refuseAsTooLarge,
  refuseAsUnrecognised,
  VALUE_LENGTH_REFUSAL,
} from '../refusals';

export type Dialect = Pick<
  Papa.ParseConfig,
  'delimiter' | 'newline' | 'fastMode'
>;

// Parsing in chunks bounds what Papa Parse allocates before the limits are checked.
const CHUNK_LENGTH = 500_000;
export const MAX_COLUMN_COUNT = 500;
const MAX_CELL_COUNT = 3_000_000;
const MAX_ROW_COUNT = 200_000;
// Leaves a margin for title, caption and total rows.
const MAX_FILLED_ROW_COUNT = MAX_DOMAIN_COUNT + 1000;

const ROW_LENGTH_REFUSAL = refuseAsTooLarge(
  `One row has more than ${formatInteger(CHUNK_LENGTH)} characters, or a quotation mark that is never closed.`,
);
const TABLE_SIZE_REFUSAL = refuseAsTooLarge(
  `Dotkeep reads up to ${MAX_COLUMN_COUNT} columns, ${formatInteger(MAX_ROW_COUNT)} rows and ${MAX_CELL_COUNT / 1e6} million cells, counting empty ones.`,
);

/** Splits `text` into its non-empty rows. The cells are not trimmed. */
export const splitRows = (
  text: string,
  dialect: Dialect,
): CsvRow[] | RefusedImport => {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  let cellCount = 0;
  let refusal: RefusedImport | undefined;

  const addRow = (cells: string[]): RefusedImport | undefined => {
    rowNumber++;
    cellCount += cells.length;
    if (
      cells.length > MAX_COLUMN_COUNT ||
      cellCount > MAX_CELL_COUNT ||
      rowNumber > MAX_ROW_COUNT
    ) {
      return TABLE_SIZE_REFUSAL;
    }
    if (cells.some(cell => cell.length > MAX_VALUE_LENGTH)) {
      return VALUE_LENGTH_REFUSAL;
    }
    if (cells.some(cell => cell.trim())) {
      rows.push({ rowNumber, cells });
    }
    return rows.length > MAX_FILLED_ROW_COUNT
      ? DOMAIN_COUNT_REFUSAL
      : undefined;
  };

  const addChunk = ({
    data,
    errors,
  }: Papa.ParseResult<string[]>): RefusedImport | undefined => {
    // An error in the chunk's incomplete last row recurs in the next chunk if it is real.
    const errorRowIndex = errors[0]?.row ?? data.length;
    // An unbalanced quote can merge many rows into one cell, so no row is trusted.
    if (errorRowIndex < data.length) {
      return refuseAsUnrecognised(
        `Row ${rowNumber + errorRowIndex + 1} has a missing or extra quotation mark. Correct it and try again.`,
      );
    }
    for (const cells of data) {
      const rowRefusal = addRow(cells);
      if (rowRefusal) {
        return rowRefusal;
      }
    }
    return data.length === 0 ? ROW_LENGTH_REFUSAL : undefined;
  };

  const config = {
    ...dialect,
    chunkSize: CHUNK_LENGTH,
    chunk: (chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
      refusal = addChunk(chunk);
      if (refusal) {
        parser.abort();
      }
    },
  };
  Papa.parse<string[]>(text, config);
  return refusal ?? rows;
};
