import { useState } from 'react';
import { useImportOptions } from '../../../hooks/useImportOptions';
import { useProgressDialog } from '../../../hooks/useProgressDialog';
import { parseCsvRecords } from '../../../rules/import/csvImport';
import type {
  CsvChoices,
  CsvImportOptions,
  CsvTable,
  CsvTableResult,
} from '../../../types/import';

interface ParseState {
  options: CsvImportOptions;
  result: CsvTableResult;
}

interface ColumnChoices extends ParseState {
  /** Reads the table again with `choices` added to the options. */
  applyChoices(choices: CsvChoices): Promise<CsvTableResult>;
}

export const useColumnChoices = (table: CsvTable): ColumnChoices => {
  const createOptions = useImportOptions();
  const runWithProgress = useProgressDialog();
  const parseTable = (options: CsvImportOptions): ParseState => ({
    options,
    result: parseCsvRecords(table, options),
  });
  const [parseState, setParseState] = useState(() =>
    parseTable(createOptions()),
  );

  const applyChoices = async (choices: CsvChoices): Promise<CsvTableResult> => {
    const nextState = await runWithProgress(
      'Reading the rows…',
      table.rows.length,
      () => parseTable({ ...parseState.options, ...choices }),
    );
    setParseState(nextState);
    return nextState.result;
  };

  return { ...parseState, applyChoices };
};
