import type { ReactElement } from 'react';
import { Banner } from '../components/ui/Banner';
import { useAppSelector } from '../state/hooks';
import { selectReminderProblem } from '../state/selectors/reminderSelectors';
import { useOpenSystemSettings } from './useOpenSystemSettings';
import { useReschedule } from './useReschedule';

/** A banner that says why reminders cannot be delivered, or null if they can. */
export const useReminderBanner = (): ReactElement | null => {
  const problem = useAppSelector(selectReminderProblem);
  const openSystemSettings = useOpenSystemSettings();
  const rescheduleReminders = useReschedule();

  switch (problem) {
    case 'denied':
      return (
        <Banner
          icon="notifications-off"
          accent="warning"
          title="Notifications are off"
          message="Dotkeep can’t warn you before a domain expires."
          action={{
            label: 'Open system settings',
            onPress: openSystemSettings,
          }}
        />
      );
    case 'noLeadDays':
      return (
        <Banner
          icon="notifications-off"
          accent="warning"
          title="No reminder days are set"
          message="Dotkeep can’t warn you until you add one under Settings > Reminders."
        />
      );
    case 'failed':
      return (
        <Banner
          icon="warning"
          accent="warning"
          title="Some reminders may be missing"
          message="Dotkeep couldn’t finish scheduling them."
          action={{ label: 'Try again', onPress: rescheduleReminders }}
        />
      );
    case null:
      return null;
  }
};
