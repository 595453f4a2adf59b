import without from 'lodash/without';
import type { FC } from 'react';
import { View } from 'react-native';
import { useOverlays } from '../../../components/modals/overlayContext';
import { AppText } from '../../../components/ui/AppText';
import { Chip } from '../../../components/ui/Chip';
import { useAppSelector } from '../../../state/hooks';
import { layout } from '../../../theme/layout';
import { formatCount } from '../../../utils/formatNumber';
import { useChangeSettings } from '../hooks/useChangeSettings';
import { LeadDaySheet } from './LeadDaySheet';

export const LeadDaysEditor: FC = () => {
  const { openOverlay } = useOverlays();
  const changeSettings = useChangeSettings();
  const leadDays = useAppSelector(state => state.settings.leadDays);
  return (
    <View>
      <AppText variant="secondary" color="textSecondary">
        Days before expiry
      </AppText>
      <View style={layout.chipRow}>
        {leadDays.map(dayCount => (
          <Chip
            key={dayCount}
            label={`Remove the reminder ${formatCount(dayCount, 'day')} before`}
            text={String(dayCount)}
            trailingIcon="close"
            onPress={() =>
              changeSettings(settings => ({
                leadDays: without(settings.leadDays, dayCount),
              }))
            }
          />
        ))}
        <Chip
          label="Add a reminder"
          text="Add"
          isHighlighted
          onPress={() => openOverlay(<LeadDaySheet />)}
        />
      </View>
    </View>
  );
};
