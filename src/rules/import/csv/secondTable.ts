import uniqBy from 'lodash/uniqBy';
import type { CsvRow, RefusedImport } from '../../../types/import';
import { refuseAsUnrecognised } from '../refusals';
import { isNameHeader } from './matchHeader';
import { isDefiniteHeader } from './rowKinds';
import { isHostname, mayContainHostname } from './textCells';

const refuseSecondTable = (location: string): RefusedImport =>
  refuseAsUnrecognised(
    `A second table starts in ${location}. Put all domains under one header, or add each table separately.`,
  );

const getRowKey = ({ cells }: CsvRow): string =>
  cells.join('').replace(/\s/g, '').toLowerCase();

/** Rows under a different header would be read with the wrong columns. */
export const checkStackedTables = (rows: CsvRow[]): RefusedImport | null => {
  const hasName = rows.map(({ cells }) => cells.some(mayContainHostname));
  const rowsAboveRecords = rows.filter(
    (_, index) => !hasName[index] && hasName[index + 1],
  );
  const [, secondHeader] = uniqBy(rowsAboveRecords, getRowKey).filter(
    ({ cells }) => isDefiniteHeader(cells),
  );
  return secondHeader
    ? refuseSecondTable(`row ${secondHeader.rowNumber}`)
    : null;
};

/** The names in a repeated name column would be left out without a message. */
export const checkAdjacentTables = (
  header: string[],
  rows: CsvRow[],
): RefusedImport | null => {
  const firstIndex = header.findIndex(isNameHeader);
  const secondIndex = header.indexOf(header[firstIndex], firstIndex + 1);
  const hasOtherName = ({ cells }: CsvRow): boolean =>
    cells[secondIndex] !== cells[firstIndex] &&
    isHostname(cells[secondIndex] ?? '');
  return secondIndex !== -1 && rows.some(hasOtherName)
    ? refuseSecondTable(`column ${secondIndex + 1}`)
    : null;
};
