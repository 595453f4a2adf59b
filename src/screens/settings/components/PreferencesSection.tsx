import type { FC } from 'react';
import { CurrencySheet } from '../../../components/modals/CurrencySheet';
import { useOverlays } from '../../../components/modals/overlayContext';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { useAppSelector } from '../../../state/hooks';
import { useChangeSettings } from '../hooks/useChangeSettings';

export const PreferencesSection: FC = () => {
  const { openOverlay } = useOverlays();
  const changeSettings = useChangeSettings();
  const currency = useAppSelector(state => state.settings.defaultCurrency);
  const chooseCurrency = (): void => {
    openOverlay(
      <CurrencySheet
        value={currency}
        onSelect={defaultCurrency => changeSettings({ defaultCurrency })}
      />,
    );
  };

  return (
    <Card title="Preferences">
      <RowGroup>
        <ListRow
          icon="cash-outline"
          accent="cyan"
          title="Default currency"
          value={currency}
          hasChevron
          onPress={chooseCurrency}
        />
      </RowGroup>
    </Card>
  );
};
