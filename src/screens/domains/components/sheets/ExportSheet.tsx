import type { FC } from 'react';
import { MenuSheet } from '../../../../components/modals/MenuSheet';
import { useExport } from '../../../../hooks/useExport';
import type { Domain } from '../../../../types/domain';
import { describeDomains } from '../../describeDomains';

interface Props {
  domains: Domain[];
}

export const ExportSheet: FC<Props> = ({ domains }) => {
  const exportFile = useExport();
  return (
    <MenuSheet
      title="Export"
      subtitle={describeDomains(domains)}
      items={[
        {
          title: 'JSON',
          subtitle: 'To import into Dotkeep',
          icon: 'share-outline',
          accent: 'indigo',
          onPress: () => exportFile('json', domains),
        },
        {
          title: 'CSV',
          subtitle: 'For spreadsheets',
          icon: 'grid-outline',
          accent: 'indigo',
          onPress: () => exportFile('csv', domains),
        },
        {
          title: 'Calendar',
          subtitle: 'Upcoming renewals, with alerts',
          icon: 'calendar-outline',
          accent: 'indigo',
          onPress: () => exportFile('ics', domains),
        },
      ]}
    />
  );
};
