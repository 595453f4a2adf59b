import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';
import type { CsvRow } from '../../../types/import';
import { joinSplitDates, splitPastedLine } from './pastedLine';
import { findHeaderRow, hasNameAndDate, SAMPLE_ROW_COUNT } from './rowKinds';
import { MAX_COLUMN_COUNT } from './splitRows';
import type { Dialect } from './splitRows';
import { isHostname } from './textCells';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 100_000;

/** Does not occur in text, so each line becomes one cell for `splitPastedLine`. */
export const PASTED_LINE_DELIMITER = '\0';

// With CRLF, "\n" leaves a CR that trimming removes, so mixed line endings also work.
const detectNewline = (sample: string): Dialect['newline'] =>
  /\r{0,2}\n|\r/.exec(sample)?.[0] === '\r' ? '\r' : '\n';

const parseSample = (sample: string, dialect: Dialect): CsvRow[] =>
  Papa.parse<string[]>(sample, {
    ...dialect,
    preview: SAMPLE_ROW_COUNT,
  }).data.map((cells, index) => ({
    rowNumber: index + 1,
    cells:
      dialect.delimiter === PASTED_LINE_DELIMITER
        ? splitPastedLine(cells[0])
        : joinSplitDates(cells.slice(0, MAX_COLUMN_COUNT)),
  }));

const hasName = (cells: string[]): boolean => cells.some(isHostname);

const countRows = (
  rows: CsvRow[],
  predicate: (cells: string[]) => boolean,
): number => rows.filter(({ cells }) => predicate(cells)).length;

/**
 * Chooses the delimiter that yields the most rows with a name and a date. Papa
 * Parse's own detection compares cell counts, which title rows and decimal commas skew.
 */
export const detectDialect = (text: string): Dialect => {
  const sample = text.slice(0, SAMPLE_LENGTH).trimStart();
  const newline = detectNewline(sample);
  const [best] = sortBy(
    DELIMITERS.map(delimiter => ({
      delimiter,
      rows: parseSample(sample, { delimiter, newline }),
    })),
    [
      ({ rows }) => -countRows(rows, hasNameAndDate),
      ({ rows }) => -countRows(rows, hasName),
      ({ rows }) => -sumBy(rows, ({ cells }) => cells.length),
    ],
  );
  // Fast mode treats quotation marks as text.
  const lineDialect = {
    delimiter: PASTED_LINE_DELIMITER,
    newline,
    fastMode: true,
  };
  const lines = parseSample(sample, lineDialect);
  const isPastedList =
    !findHeaderRow(best.rows) &&
    (countRows(lines, hasNameAndDate) > countRows(best.rows, hasNameAndDate) ||
      (countRows(lines, hasName) > 0 && countRows(best.rows, hasName) === 0));
  return isPastedList ? lineDialect : { delimiter: best.delimiter, newline };
};
