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

/** The formats that read every readable cell; all of `formats` if the column mixes them. */
export const narrowFormats = <Format extends string>(
  cells: Partial<Record<Format, unknown>>[],
  formats: Format[],
): Format[] => {
  const readableCells = cells.filter(cell =>
    formats.some(format => cell[format] !== undefined),
  );
  const consistentFormats = formats.filter(format =>
    readableCells.every(cell => cell[format] !== undefined),
  );
  return consistentFormats.length > 0 ? consistentFormats : formats;
};

/** Each cell holds a candidate value by format. Asks if `formats` disagree about a cell. */
export const resolveColumn = <Format extends string, Value>(
  cells: Partial<Record<Format, Value>>[],
  formats: Format[],
  createQuestion: (
    rowIndex: number,
    alternatives: Alternative<Format, Value>[],
  ) => CsvQuestion,
): ValuesOrQuestion<Value | undefined> => {
  const values = cells.map(cell =>
    formats.reduce<Value | undefined>(
      (value, format) => value ?? cell[format],
      undefined,
    ),
  );
  const ambiguousIndex = cells.findIndex((cell, index) =>
    formats.some(
      format => cell[format] !== undefined && cell[format] !== values[index],
    ),
  );
  if (ambiguousIndex === -1) {
    return { values };
  }
  const alternatives = formats.flatMap(format => {
    const value: Value | undefined = cells[ambiguousIndex][format];
    return value === undefined ? [] : [{ format, value }];
  });
  return { question: createQuestion(ambiguousIndex, alternatives) };
};
