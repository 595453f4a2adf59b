import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { FC } from 'react';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import type { RootScreenProps } from '../../types/navigation';
import { useAndroidBack } from '../../utils/useAndroidBack';
import { ColumnsStep } from './components/ColumnsStep';
import { SourceStep } from './components/SourceStep';
import type { Spreadsheet } from './components/SourceStep';

export const SpreadsheetImportScreen: FC<
  RootScreenProps<'SpreadsheetImport'>
> = ({ navigation }) => {
  const isFocused = useIsFocused();
  const [pastedText, setPastedText] = useState('');
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet | null>(null);
  const closeScreen = useDiscardPrompt(pastedText.trim() !== '');
  const returnToSource = (): void => setSpreadsheet(null);

  useAndroidBack(isFocused && spreadsheet !== null, returnToSource);

  if (spreadsheet) {
    return (
      <Screen
        header={
          <StackHeader
            title="Check the columns"
            subtitle={spreadsheet.sourceName}
            onBack={returnToSource}
          />
        }
      >
        <ColumnsStep {...spreadsheet} onImported={closeScreen} />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <StackHeader title="Add from spreadsheet" onBack={navigation.goBack} />
      }
    >
      <SourceStep
        pastedText={pastedText}
        onChangePastedText={setPastedText}
        onRead={setSpreadsheet}
      />
    </Screen>
  );
};
