import type { FC } from 'react';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { RowContent } from '../../../components/ui/RowContent';
import { RowGroup } from '../../../components/ui/RowGroup';
import { useOpenSystemSettings } from '../../../hooks/useOpenSystemSettings';

export const AndroidLimitsSheet: FC = () => {
  const openSystemSettings = useOpenSystemSettings();
  return (
    <BottomSheet
      title="Keep reminders working"
      footer={
        <Button label="Open system settings" onPress={openSystemSettings} />
      }
    >
      <AppText color="textSecondary">
        Android puts apps that you rarely open to sleep. Change these two
        settings on Dotkeep’s app info page.
      </AppText>
      <RowGroup>
        <RowContent
          icon="battery-half"
          title="Set battery use to “Unrestricted”"
          subtitle="Otherwise reminders can be delayed after 8 days without opening Dotkeep."
        />
        <RowContent
          icon="pause"
          title="Turn off “Pause app activity if unused”"
          subtitle="Otherwise reminders stop after a few months without opening Dotkeep."
        />
      </RowGroup>
      <AppText variant="secondary" color="textSecondary">
        Export calendar gives you a second set of alerts, which work even while
        Dotkeep sleeps.
      </AppText>
    </BottomSheet>
  );
};
