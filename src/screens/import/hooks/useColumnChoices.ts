import { useState } from 'react';
import { useProgressDialog } from '../../../hooks/useProgressDialog';
import { importCsvTable } from '../../../rules/import/csvImport';
import { useAppDispatch } from '../../../state/hooks';
import { getImportOptions } from '../../../state/thunks/importThunks';
import type {
  CsvChoices,
  CsvImportOptions,
  CsvTable,
  CsvTableResult,
} from '../../../types/import';

interface Reading {
  options: CsvImportOptions;
  result: CsvTableResult;
}

interface ColumnChoices extends Reading {
  /** Reads the table again with `choices` added to the options. */
  applyChoices(choices: CsvChoices): Promise<CsvTableResult>;
}

export const useColumnChoices = (table: CsvTable): ColumnChoices => {
  const dispatch = useAppDispatch();
  const runWithProgress = useProgressDialog();
  const readTable = (options: CsvImportOptions): Reading => ({
    options,
    result: importCsvTable(table, options),
  });
  const [reading, setReading] = useState(() =>
    readTable(dispatch(getImportOptions())),
  );

  const applyChoices = async (choices: CsvChoices): Promise<CsvTableResult> => {
    const nextReading = await runWithProgress(
      'Reading the rows…',
      table.rows.length,
      () => readTable({ ...reading.options, ...choices }),
    );
    setReading(nextReading);
    return nextReading.result;
  };

  return { ...reading, applyChoices };
};
