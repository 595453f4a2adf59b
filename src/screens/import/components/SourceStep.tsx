import type { FC } from 'react';
import { TextField } from '../../../components/forms/TextField';
import { BottomBar } from '../../../components/layout/BottomBar';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { AppText } from '../../../components/ui/AppText';
import { AsyncButton } from '../../../components/ui/AsyncButton';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { useImportSource } from '../../../hooks/useImportSource';
import { useProgressDialog } from '../../../hooks/useProgressDialog';
import { parseCsvTable } from '../../../rules/import/csv/csvTable';
import { CSV_ENCODING_REFUSAL } from '../../../rules/import/refusals';
import type { CsvTable } from '../../../types/import';
import { waitForPaint } from '../../../utils/waitForPaint';

export interface Spreadsheet {
  sourceName: string;
  table: CsvTable;
}

interface Props {
  pastedText: string;
  onChangePastedText: (text: string) => void;
  onRead: (spreadsheet: Spreadsheet) => void;
}

export const SourceStep: FC<Props> = ({
  pastedText,
  onChangePastedText,
  onRead,
}) => {
  const { pickFile, displayRefusal } = useImportSource();
  const runWithProgress = useProgressDialog();

  const readText = (
    text: string,
    sourceName: string,
    refusalTitle?: string,
  ): void => {
    const table = parseCsvTable(text);
    if (table.kind === 'refused') {
      displayRefusal({ ...table, title: refusalTitle ?? table.title });
    } else {
      onRead({ sourceName, table });
    }
  };

  const readFile = async (): Promise<void> => {
    const file = await pickFile(CSV_ENCODING_REFUSAL);
    if (file) {
      readText(file.text, file.fileName);
    }
  };

  const readPastedText = async (): Promise<void> => {
    await waitForPaint();
    readText(pastedText, 'Pasted rows', 'Couldn’t read these rows');
  };

  return (
    <>
      <ScrollContent>
        <Card title="From a file">
          <AppText color="textSecondary">
            Export your domain list from your registrar or spreadsheet as a CSV
            or TSV file. Dotkeep finds the columns.
          </AppText>
          <AsyncButton
            label="Choose file"
            icon="document-text-outline"
            onPress={() =>
              runWithProgress('Reading the file…', Infinity, readFile)
            }
          />
        </Card>
        <Card title="Or paste rows">
          <TextField
            label="Rows"
            hint="A name and a date on each line is enough."
            placeholder="example.com 2028-03-14"
            value={pastedText}
            onChangeText={onChangePastedText}
            autoCapitalize="none"
            autoCorrect={false}
            multiline
          />
        </Card>
        <Banner
          icon="lock-closed"
          accent="primary"
          message="The file is read on this phone. Columns that you don’t import, such as auth codes and contacts, are never stored."
        />
      </ScrollContent>
      <BottomBar>
        <AsyncButton
          label="Use pasted rows"
          disabled={pastedText.trim() === ''}
          onPress={readPastedText}
        />
      </BottomBar>
    </>
  );
};
