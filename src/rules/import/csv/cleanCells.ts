import type { CsvRow } from '../../../types/import';
import { FIELDS } from '../../domainFields';
import { isExportHeader, unescapeFormula } from '../../export/csvFormat';
import { getHeaderKey, matchHeader } from './matchHeader';
import { joinSplitDates } from './pastedLine';
import { isHostname } from './textCells';

const NOTES_INDEX = FIELDS.indexOf('notes');
const PLACEHOLDER =
  /^(?:[$€£]? *[-–—?]+(?: *€)?|#?n\/a|na|null|undefined|unknown|\(blank\)|\[object object\])$/i;
// What databases and programming languages print for a date that is not set.
const ZERO_DATE =
  /^(?:0000-00-00|(?:0001|1970)-01-01|0?1[/.]0?1[/.](?:0001|1970))/;
// Exporters write ="text" to stop a spreadsheet from converting the value.
const TEXT_FORMULA = /^="(.*)"$/;
const TLD_HEADER = /^(?:tld|ext|extension|suffix|endung)$/;

export const cleanCell = (cell: string): string => {
  const text = cell.trim();
  return PLACEHOLDER.test(text) || ZERO_DATE.test(text)
    ? ''
    : unescapeFormula(text.replace(TEXT_FORMULA, '$1'));
};

/** In Dotkeep's export, "N/A" and the spaces around a note are the user's own text. */
const cleanExportCell = (cell: string, index: number): string =>
  unescapeFormula(index === NOTES_INDEX ? cell : cell.trim());

/** Returns the function that cleans each row under `header`, which may be empty. */
export const createRowCleaner = (
  header: string[],
): ((cells: string[]) => string[]) => {
  const clean = isExportHeader(header) ? cleanExportCell : cleanCell;
  return cells =>
    (cells.length > header.length ? joinSplitDates(cells) : cells).map(clean);
};

/** Completes the names of a table that has "example" and "com" in adjacent columns. */
export const joinSplitNames = (header: string[], rows: CsvRow[]): CsvRow[] => {
  const keys = header.map(getHeaderKey);
  const nameIndex = keys.findIndex(
    (key, index) =>
      TLD_HEADER.test(keys[index + 1] ?? '') && matchHeader(key, 'name'),
  );
  if (
    nameIndex === -1 ||
    rows.some(({ cells }) => isHostname(cells[nameIndex] ?? ''))
  ) {
    return rows;
  }
  return rows.map(row => {
    const [label, tld = ''] = row.cells.slice(nameIndex);
    const name = `${label}.${tld.replace(/^\./, '')}`;
    const cells = row.cells.map((cell, index) =>
      index === nameIndex ? name : cell,
    );
    return isHostname(name) ? { ...row, cells } : row;
  });
};
