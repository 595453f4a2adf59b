import type { CsvQuestion } from '../../../types/import';

export interface SourceColumn {
  index: number;
  label: string;
  /** One cell for each row; none if the field is not mapped. */
  cells: string[];
}

/** One value for each row, unless the user must first answer `question`. */
export type ValuesOrQuestion<Value> =
  | { values: Value[]; question?: undefined }
  | { values?: undefined; question: CsvQuestion };

interface Alternative<Format, Value> {
  format: Format;
  value: Value;
}

/**
 * Reads a column whose cells each have a candidate value for some of `formats`.
 * Asks if the formats that the column allows disagree about any cell.
 */
export const resolveColumn = <Format extends string, Value>(
  cells: Partial<Record<Format, Value>>[],
  formats: Format[],
  createQuestion: (
    rowIndex: number,
    alternatives: Alternative<Format, Value>[],
  ) => CsvQuestion,
): ValuesOrQuestion<Value | undefined> => {
  const readableCells = cells.filter(cell =>
    formats.some(format => cell[format] !== undefined),
  );
  const consistentFormats = formats.filter(format =>
    readableCells.every(cell => cell[format] !== undefined),
  );
  // A column of mixed formats is readable as long as each cell has one meaning.
  const allowedFormats =
    consistentFormats.length > 0 ? consistentFormats : formats;

  const values = cells.map(cell =>
    allowedFormats.reduce<Value | undefined>(
      (value, format) => value ?? cell[format],
      undefined,
    ),
  );
  const ambiguousIndex = cells.findIndex((cell, index) =>
    allowedFormats.some(
      format => cell[format] !== undefined && cell[format] !== values[index],
    ),
  );
  if (ambiguousIndex === -1) {
    return { values };
  }
  const alternatives = allowedFormats.flatMap(format => {
    const value: Value | undefined = cells[ambiguousIndex][format];
    return value === undefined ? [] : [{ format, value }];
  });
  return { question: createQuestion(ambiguousIndex, alternatives) };
};
