import maxBy from 'lodash/maxBy';
import type { CsvRow } from '../../../types/import';
import { REQUIRED_FIELDS } from '../../domainFields';
import { isWrittenDate } from './dateCell';
import { getHeaderKey, isNameHeader, matchHeader } from './matchHeader';
import { splitWords } from './normalizeText';
import { isHostname, mayContainHostname } from './textCells';

/** The number of leading rows that determine the delimiter and the header. */
export const SAMPLE_ROW_COUNT = 60;

const MAX_LABEL_LENGTH = 100;
const SUMMARY_WORDS = new Set(
  splitWords(`total totals subtotal sum count average exported generated page
    summe gesamt gesamtsumme totale totaal totalt suma razem toplam итого всего 合計 合计 总计 합계`),
);
const LETTER = /[a-z\u00c0-\u1fff\u3040-\ud7af]/i;

const getFilledCells = (cells: string[]): string[] =>
  cells.map(cell => cell.trim()).filter(Boolean);

export const hasNameAndDate = (cells: string[]): boolean =>
  cells.some(isHostname) && cells.some(isWrittenDate);

/** False only for a caption or a total. A doubtful row is kept and listed as invalid. */
export const isRecordRow = (cells: string[]): boolean => {
  if (cells.some(mayContainHostname)) {
    return true;
  }
  const filledCells = getFilledCells(cells);
  if (
    splitWords(filledCells[0]?.slice(0, MAX_LABEL_LENGTH) ?? '').some(word =>
      SUMMARY_WORDS.has(word),
    )
  ) {
    return false;
  }
  return (
    filledCells.some(isWrittenDate) ||
    (filledCells.length > 1 && LETTER.test(filledCells[0]))
  );
};

/** Zero unless `cells` name both required columns; exact synonyms score higher. */
const scoreKnownHeader = (cells: string[]): number => {
  const keys = cells.map(getHeaderKey);
  const [nameScore, expiryScore] = REQUIRED_FIELDS.map(field => {
    const kinds = keys.map(key => matchHeader(key, field)?.kind);
    return kinds.includes('exact') ? 2 : Number(kinds.some(Boolean));
  });
  // "domain.name" is a header; "mydomain.com" beside "Expired" is a record.
  const isRecord =
    cells.some(isHostname) && (nameScore < 2 || hasNameAndDate(cells));
  const filledCount = getFilledCells(cells).length;
  return isRecord || filledCount < 2
    ? 0
    : nameScore * expiryScore * filledCount;
};

/** Stricter than `findHeaderRow`: a caption that only mentions domains does not pass. */
export const isDefiniteHeader = (cells: string[]): boolean =>
  cells.some(isNameHeader) && scoreKnownHeader(cells) > 0;

/** In an unknown language, the header is the widest row of labels above the records. */
const findUnknownHeader = (rows: CsvRow[]): CsvRow | undefined => {
  const firstRecord =
    rows.find(({ cells }) => hasNameAndDate(cells)) ??
    rows.find(({ cells }) => cells.some(isHostname));
  if (!firstRecord) {
    return undefined;
  }
  const minCellCount = getFilledCells(firstRecord.cells).length;
  const candidates = rows
    .slice(0, rows.indexOf(firstRecord))
    .filter(
      ({ cells }) =>
        cells.length >= minCellCount &&
        getFilledCells(cells).length > 1 &&
        !cells.some(cell => mayContainHostname(cell) || isWrittenDate(cell)),
    );
  return maxBy(
    candidates.reverse(),
    ({ cells }) => getFilledCells(cells).length,
  );
};

export const findHeaderRow = (allRows: CsvRow[]): CsvRow | undefined => {
  const rows = allRows.slice(0, SAMPLE_ROW_COUNT);
  const bestRow = maxBy(rows, ({ cells }) => scoreKnownHeader(cells));
  return bestRow && scoreKnownHeader(bestRow.cells) > 0
    ? bestRow
    : findUnknownHeader(rows);
};
