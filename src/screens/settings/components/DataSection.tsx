import type { FC } from 'react';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { useExport } from '../../../hooks/useExport';
import { useJsonImport } from '../../../hooks/useJsonImport';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useAppSelector } from '../../../state/hooks';
import { selectHasDomains } from '../../../state/selectors/domainSelectors';
import { formatDate } from '../../../utils/formatDate';

export const DataSection: FC = () => {
  const navigation = useRootNavigation();
  const exportFile = useExport();
  const importJson = useJsonImport();
  const hasDomains = useAppSelector(selectHasDomains);
  const lastBackupAt = useAppSelector(state => state.settings.lastBackupAt);
  const lastBackupText = lastBackupAt
    ? `last exported ${formatDate(lastBackupAt)}`
    : 'never exported';

  return (
    <Card title="Data">
      <RowGroup>
        <ListRow
          icon="share-outline"
          accent="indigo"
          title="Export JSON"
          subtitle={`Your only backup · ${lastBackupText}`}
          hasChevron
          disabled={!hasDomains}
          onPress={() => exportFile('json')}
        />
        <ListRow
          icon="grid-outline"
          accent="indigo"
          title="Export CSV"
          subtitle="For spreadsheets"
          hasChevron
          disabled={!hasDomains}
          onPress={() => exportFile('csv')}
        />
        <ListRow
          icon="calendar-outline"
          accent="indigo"
          title="Export calendar"
          subtitle="Renewal alerts in your calendar app"
          hasChevron
          disabled={!hasDomains}
          onPress={() => exportFile('ics')}
        />
        <ListRow
          icon="download-outline"
          accent="indigo"
          title="Import JSON"
          subtitle="Restore a backup"
          hasChevron
          onPress={importJson}
        />
        <ListRow
          icon="document-text-outline"
          accent="indigo"
          title="Add from spreadsheet"
          subtitle="A registrar’s CSV file, or pasted rows"
          hasChevron
          onPress={() => navigation.navigate('SpreadsheetImport')}
        />
      </RowGroup>
    </Card>
  );
};
